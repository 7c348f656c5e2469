import {
  RECORD_FORMS,
  canEditRecord,
  createRecordsFromForm,
  editRecord,
  getEditFields,
  getEditValues,
  getFormValues,
  insertFormItems,
  isFieldVisible,
  validateField,
} from '../../forms';
import {NAME_FIELD, NOTE_FIELD} from '../../forms/savedTagForms';
import {PLACEHOLDER, containsPlaceholder} from '../../ndef/placeholder';

/**
 * Where each field of one form gets its value.
 *
 * @typedef {object} Template
 * @property {string} [formKind] A key of RECORD_FORMS, or 'unknown'. A template
 *   without one has the name and note of a tag.
 * @property {import('../../forms/recordForms').FormValues} values The fixed
 *   values, which may contain placeholders.
 * @property {Object<string, number>} columnIndexes By field name. A field with
 *   a column takes that cell.
 * @property {import('../../ndef').TagRecord[]} [records] The records that it
 *   was made from. They keep whatever their form lacks.
 *
 * @typedef {object} Mapping
 * @property {Template[]} templates The records of a tag.
 * @property {Template} details Its name and note.
 * @property {?number} placeholderColumnIndex The column that fills each
 *   placeholder. With null, a row's `ordinal` does.
 */

const DETAIL_FIELDS = [NAME_FIELD, NOTE_FIELD];

export function getTemplateFields({formKind, records}) {
  if (!records) {
    return formKind ? RECORD_FORMS[formKind].fields : DETAIL_FIELDS;
  }
  return canEditRecord(records[0]) ? getEditFields(records[0], formKind) : [];
}

/** @returns {Template} */
export function createTemplate(formKind, {values, columnIndexes = {}} = {}) {
  const fields = getTemplateFields({formKind});
  return {formKind, values: getFormValues(fields, values), columnIndexes};
}

/** @returns {Template} */
export function createDetailsTemplate(sources) {
  return createTemplate(undefined, sources);
}

/**
 * Returns the template of one record, or of a mini program's two.
 *
 * @returns {Template}
 */
export function createTemplateFromRecords(formKind, records) {
  const values = canEditRecord(records[0]) ? getEditValues(records[0]) : {};
  return {formKind, values, columnIndexes: {}, records};
}

export function addTemplate(templates, template) {
  return insertFormItems(templates, template.formKind, [template]);
}

export function replaceTemplate(templates, oldTemplate, newTemplate) {
  return templates.map(template =>
    template === oldTemplate ? newTemplate : template,
  );
}

export function removeTemplate(templates, removedTemplate) {
  return templates.filter(template => template !== removedTemplate);
}

/** Returns the records of `template` for one tag's `values`. */
export function createTemplateRecords({formKind, records}, values) {
  if (!records) {
    return createRecordsFromForm(formKind, values);
  }
  const [record, ...otherRecords] = records;
  return canEditRecord(record)
    ? [editRecord(record, values).record, ...otherRecords]
    : records;
}

/** Returns `template` with `field` taking a `columnIndex`, or else a fixed `value`. */
export function setFieldSource(template, field, source) {
  const {columnIndex, value = field.defaultValue} = source;
  const columnIndexes = {...template.columnIndexes, [field.name]: columnIndex};
  if (columnIndex === undefined) {
    delete columnIndexes[field.name];
  }
  const values = {...template.values, [field.name]: value};
  return {...template, values, columnIndexes};
}

export function hasColumn({columnIndexes}, {name}) {
  return name in columnIndexes;
}

/** Returns the fields that some row can need. A field with a column counts as filled. */
export function listVisibleFields(template) {
  const values = {...template.values};
  for (const name of Object.keys(template.columnIndexes)) {
    values[name] = PLACEHOLDER;
  }
  return getTemplateFields(template).filter(field =>
    isFieldVisible(field, values),
  );
}

/** Returns whether `field` has neither a column nor a valid fixed value. */
export function isSourceMissing(template, field) {
  return (
    !hasColumn(template, field) &&
    Boolean(validateField(field, template.values))
  );
}

/** Returns what the user has to complete before a preview, or undefined. */
export function validateMapping({templates}) {
  if (templates.length === 0) {
    return '请先添加一条记录';
  }
  const [field] = templates.flatMap(template =>
    listVisibleFields(template).filter(candidate =>
      isSourceMissing(template, candidate),
    ),
  );
  return field && `请先给“${field.label}”选一列，或填写固定内容`;
}

export function usesPlaceholder(templates) {
  return templates.some(({values}) =>
    Object.values(values).some(containsPlaceholder),
  );
}

/** Returns the indexes of the columns that `templates` read, in ascending order. */
export function listUsedColumnIndexes(templates, placeholderColumnIndex) {
  const indexes = templates.flatMap(({columnIndexes}) =>
    Object.values(columnIndexes),
  );
  if (usesPlaceholder(templates) && placeholderColumnIndex !== null) {
    indexes.push(placeholderColumnIndex);
  }
  return [...new Set(indexes)].sort((left, right) => left - right);
}

/** Returns the columns of `source` that the records, name or note read. */
export function listUsedColumns({columns}, mapping) {
  const {templates, details, placeholderColumnIndex} = mapping;
  return listUsedColumnIndexes(
    [...templates, details],
    placeholderColumnIndex,
  ).map(index => columns[index]);
}

/** Returns whether every tag is meant to get the same records. */
export function isContentUniform({templates}) {
  return (
    !usesPlaceholder(templates) &&
    listUsedColumnIndexes(templates, null).length === 0
  );
}

/** Only a saved tag has a note, so otherwise a note cannot exclude a row. */
export function omitUnsavedNote(mapping, {shouldSave}) {
  return shouldSave
    ? mapping
    : {...mapping, details: setFieldSource(mapping.details, NOTE_FIELD, {})};
}
