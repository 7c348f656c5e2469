import {updateRecord} from '../ndef';
import {hasPlaceholder} from '../ndef/placeholder';
import {findFieldError, getRepairedValue, isFieldVisible} from './fields';
import {RECORD_FORMS, validateFormValues} from './recordForms';

const DROPPED_LABELS = {
  nameComponents: '姓和名的区分',
  orgComponents: '公司和部门的区分',
  addressComponents: '地址里省、市、街道和邮编的区分',
  uriPayload: '链接附带的数据',
};

export function canEditRecord({kind}) {
  return Object.hasOwn(RECORD_FORMS, kind);
}

/**
 * Returns the form values of an editable record, exactly as it holds them.
 *
 * @param {import('../ndef').TagRecord} record
 * @returns {import('./recordForms').FormValues}
 */
export function getEditValues({kind, data}) {
  return Object.fromEntries(
    RECORD_FORMS[kind].fields.map(({name, defaultValue}) => [
      name,
      data[name] ?? defaultValue,
    ]),
  );
}

/** Returns a `field` that takes its initial value as it is, even an invalid one. */
function acceptInitialValue(field, initialValues) {
  const {name, dependsOn = [], options, repair, validate} = field;
  const initialValue = initialValues[name];
  const isOption = options?.some(({value}) => value === initialValue);
  const isUnchanged = (value, values) =>
    value === initialValue &&
    dependsOn.every(
      otherName => values[otherName] === initialValues[otherName],
    );
  return {
    ...field,
    options:
      options && !isOption
        ? [...options, field.createOption(initialValue)]
        : options,
    repair: value =>
      value === initialValue || !repair ? value : repair(value),
    validate: (value, values, validationOptions) =>
      isUnchanged(value, values)
        ? undefined
        : validate?.(value, values, validationOptions),
  };
}

/**
 * Returns the fields of the form that edits `record`. They repair and validate
 * only changed values, because another writer's value may break their rules.
 */
export function getEditFields(record, formKind = record.kind) {
  const initialValues = getEditValues(record);
  return RECORD_FORMS[formKind].fields.map(field =>
    acceptInitialValue(field, initialValues),
  );
}

/** As `validateFormValues`, for the values that `editRecord` would change. */
export function validateEditValues(record, values, options) {
  const allValues = {...getEditValues(record), ...values};
  return findFieldError(getEditFields(record), allValues, options);
}

/** Returns whether `record` works with its placeholders written as they are. */
export function isValidWithoutBatch(record) {
  return (
    !hasPlaceholder([record]) ||
    !validateFormValues(record.kind, getEditValues(record), {isLiteral: true})
  );
}

function getChanges(record, values) {
  const initialValues = getEditValues(record);
  const allValues = {...initialValues, ...values};

  function getNewValue(field) {
    if (isFieldVisible(field, allValues)) {
      return getRepairedValue(field, allValues);
    }
    // A field that the edit hid is cleared. One that was never shown is kept.
    return isFieldVisible(field, initialValues)
      ? field.defaultValue
      : initialValues[field.name];
  }

  return Object.fromEntries(
    getEditFields(record)
      .map(field => [field.name, getNewValue(field)])
      .filter(([name, value]) => value !== initialValues[name]),
  );
}

/**
 * Applies form `values` to an editable record. With unchanged values it returns
 * `record` itself. Otherwise the record keeps its ID and whatever its form lacks.
 * Invalid `values` give a record that is good only for a size estimate.
 *
 * @param {import('../ndef').TagRecord} record
 * @param {import('./recordForms').FormValues} values A missing field is unchanged.
 * @returns {{record: import('../ndef').TagRecord, droppedLabels: string[]}}
 *   `droppedLabels` tells the user what the edited record no longer has.
 */
export function editRecord(record, values) {
  const result = updateRecord(record, getChanges(record, values));
  return {
    record: result.record,
    droppedLabels: result.droppedProperties.map(name => DROPPED_LABELS[name]),
  };
}
