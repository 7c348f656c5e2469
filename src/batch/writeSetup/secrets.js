// A name and a note are searched and exported, and a Wi-Fi password must be neither.
import {containsPlaceholder} from '../../ndef/placeholder';
import {getTemplateFields, setFieldSource} from './templates';

/** Returns `{field, columnIndex}` for each field that reads a column, directly or through `{n}`. */
function listColumnFields(template, {placeholderColumnIndex}) {
  return getTemplateFields(template)
    .map(field => ({
      field,
      columnIndex: containsPlaceholder(template.values[field.name])
        ? placeholderColumnIndex
        : template.columnIndexes[field.name],
    }))
    .filter(({columnIndex}) => Number.isInteger(columnIndex));
}

/** A column that also fills a public field, as in the SSID `Room{n}`, is not secret. */
function isSecretColumn(index, mapping) {
  const fields = mapping.templates
    .flatMap(template => listColumnFields(template, mapping))
    .filter(({columnIndex}) => columnIndex === index);
  return (
    fields.length > 0 && fields.every(({field}) => field.type === 'secret')
  );
}

/** Returns those of the name and note fields that read a secret column. */
function listLeakingFields(mapping) {
  return listColumnFields(mapping.details, mapping)
    .filter(({columnIndex}) => isSecretColumn(columnIndex, mapping))
    .map(({field}) => field);
}

/**
 * Returns `mapping` without a name or note that reads the column of a secret
 * field. One that already did in `previousMapping` is the user's choice, and stays.
 *
 * @param {import('./templates').Mapping} mapping
 * @param {import('./templates').Mapping} [previousMapping]
 */
export function omitSecretDetails(mapping, previousMapping) {
  const chosenFields = previousMapping
    ? listLeakingFields(previousMapping)
    : [];
  const details = listLeakingFields(mapping)
    .filter(field => !chosenFields.includes(field))
    .reduce(
      (template, field) => setFieldSource(template, field, {}),
      mapping.details,
    );
  return {...mapping, details};
}
