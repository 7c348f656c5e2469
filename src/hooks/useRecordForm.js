import {useMemo} from 'react';
import {useWatch} from 'react-hook-form';
import {
  RECORD_FORMS,
  createRecordsFromForm,
  editRecord,
  getEditFields,
  getEditValues,
  isTextField,
} from '../forms';
import useFieldsForm from './useFieldsForm';

function createResult(formKind, record, values) {
  if (!record) {
    const records = createRecordsFromForm(formKind, values);
    return {values, records, droppedLabels: []};
  }
  const result = editRecord(record, values);
  return {
    values,
    records: [result.record],
    droppedLabels: result.droppedLabels,
  };
}

/**
 * The state of a record editor, which `<RecordForm form={…} />` renders.
 * `values`, `records` and `droppedLabels` follow each keystroke, valid or not.
 * `handleSubmit(onValid)` returns a press handler that validates the form, then
 * calls `onValid({values, records, droppedLabels})`.
 *
 * @param {object} options
 * @param {import('../ndef').TagRecord} [options.record] The record to edit.
 * @param {string} [options.formKind] Required without `record`.
 * @param {boolean} [options.isLiteral] The records go on a tag as they are, so
 *   `{n}` is not offered and is not a placeholder.
 */
export default function useRecordForm({
  record,
  formKind = record.kind,
  isLiteral = false,
}) {
  const fields = useMemo(
    () =>
      record ? getEditFields(record, formKind) : RECORD_FORMS[formKind].fields,
    [record, formKind],
  );
  const {control, formState, handleSubmit, setValue} = useFieldsForm(
    fields,
    record && getEditValues(record),
  );
  const values = useWatch({control});

  return {
    ...createResult(formKind, record, values),
    control,
    fields,
    isLiteral,
    isDirty: formState.isDirty,
    isEmpty: fields.filter(isTextField).every(({name}) => !values[name].trim()),
    setValue: (name, value) => setValue(name, value, {shouldDirty: true}),
    handleSubmit: onValid =>
      handleSubmit(validValues =>
        onValid(createResult(formKind, record, validValues)),
      ),
  };
}
