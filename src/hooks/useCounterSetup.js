import {useMemo, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {
  createCounterFields,
  createTableSource,
  omitSecretDetails,
  readCounterValues,
  suggestCounterDetails,
  suggestGroupName,
  suggestPlaceholderColumnIndex,
  usesPlaceholder,
  validateRowCount,
} from '../batch/writeSetup';
import useFieldsForm from './useFieldsForm';

const NO_SOURCE = {columns: [], rows: []};

/**
 * Holds the records, the numbering and the names of a numbered batch. `source`
 * has no rows while the form is invalid, and `table` is the pasted list, if any.
 */
export default function useCounterSetup(initialTemplates) {
  const [editedTemplates, setEditedTemplates] = useState(null);
  const [editedDetails, setDetails] = useState(null);
  const [listChanges, setListChanges] = useState({});
  const [destination, setDestination] = useState(() => ({
    shouldSave: true,
    group: {name: suggestGroupName()},
  }));

  const templates = editedTemplates ?? initialTemplates;
  const isNumbered = usesPlaceholder(
    editedDetails ? [...templates, editedDetails] : templates,
  );
  const fields = createCounterFields(templates, isNumbered);
  const {control, formState, handleSubmit} = useFieldsForm(fields);
  const {numbering, start, count, list} = useWatch({control});
  const {table, source: counterSource} = useMemo(
    () =>
      readCounterValues(templates, isNumbered, {numbering, start, count, list}),
    [templates, isNumbered, numbering, start, count, list],
  );

  // A choice about a list applies while its first row is the same.
  const listKey = JSON.stringify(table?.rows[0].cells);
  const listChoices = listChanges.listKey === listKey ? listChanges : {};
  const hasHeader = listChoices.hasHeader ?? table?.hasHeader;
  const source = useMemo(
    () =>
      table
        ? createTableSource(table, hasHeader)
        : (counterSource ?? NO_SOURCE),
    [table, hasHeader, counterSource],
  );

  const chosenColumnIndex = listChoices.placeholderColumnIndex;
  const mapping = useMemo(() => {
    const placeholderColumnIndex =
      source.columns[chosenColumnIndex]?.index ??
      suggestPlaceholderColumnIndex(source, templates);
    const content = {templates, placeholderColumnIndex};
    return editedDetails
      ? {...content, details: editedDetails}
      : omitSecretDetails({
          ...content,
          details: suggestCounterDetails(source, placeholderColumnIndex),
        });
  }, [source, templates, editedDetails, chosenColumnIndex]);
  const listError = table && validateRowCount(source);

  function setTemplates(newTemplates) {
    setEditedTemplates(newTemplates);
    if (editedDetails) {
      const newMapping = {...mapping, templates: newTemplates};
      setDetails(omitSecretDetails(newMapping, mapping).details);
    }
  }

  return {
    control,
    fields,
    table,
    hasHeader,
    source,
    mapping,
    destination,
    listError,
    isComplete: templates.length > 0 && source.rows.length > 0 && !listError,
    isDirty: formState.isDirty || Boolean(editedTemplates ?? editedDetails),
    showFormErrors: handleSubmit(() => {}),
    setTemplates,
    setDetails,
    updateList: changes =>
      setListChanges({...listChoices, ...changes, listKey}),
    updateDestination: changes => setDestination({...destination, ...changes}),
  };
}
