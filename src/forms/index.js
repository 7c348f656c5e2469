import {createRecord} from '../ndef';
import androidApp from './kinds/androidApp';
import bluetooth from './kinds/bluetooth';
import contact from './kinds/contact';
import email from './kinds/email';
import facetime from './kinds/facetime';
import miniProgram from './kinds/miniProgram';
import phone from './kinds/phone';
import sms from './kinds/sms';
import text from './kinds/text';
import url from './kinds/url';
import wifi from './kinds/wifi';

/**
 * A form is `{fields}`; docs/records.md describes a field. It may also have
 * `completeData(data, values)`, which adds what its fields leave out, and, for
 * a preset that is not a record kind, `createRecords(data)`.
 */
export const RECORD_FORMS = {
  url,
  text,
  wifi,
  contact,
  phone,
  sms,
  email,
  facetime,
  bluetooth,
  androidApp,
  miniProgram,
};

export function isFieldVisible(field, values) {
  return field.isVisible?.(values) ?? true;
}

function getRepairedValue(field, values) {
  const value = values[field.name] ?? field.defaultValue;
  return field.repair ? field.repair(value) : value;
}

/** Returns the initial values of a form: its defaults, overlaid with `data`. */
export function getFormValues(fields, data) {
  const defaults = fields.map(field => [field.name, field.defaultValue]);
  return {...Object.fromEntries(defaults), ...data};
}

/** Repairs the field's value, then returns an error message or undefined. */
export function validateField(field, values) {
  return isFieldVisible(field, values)
    ? field.validate?.(getRepairedValue(field, values), values)
    : undefined;
}

/** Returns repaired record data, without invisible or empty optional fields. */
export function getRecordData(kind, values) {
  const {fields, completeData} = RECORD_FORMS[kind];
  const data = Object.fromEntries(
    fields
      .filter(field => isFieldVisible(field, values))
      .filter(
        field => !field.isOptional || getRepairedValue(field, values) !== '',
      )
      .map(field => [field.name, getRepairedValue(field, values)]),
  );
  return completeData ? completeData(data, values) : data;
}

/**
 * Returns the records of a form. Incomplete `values` give records that are good
 * only for a size estimate.
 */
export function createRecordsFromForm(formKind, values) {
  const {createRecords} = RECORD_FORMS[formKind];
  const data = getRecordData(formKind, values);
  return createRecords ? createRecords(data) : [createRecord(formKind, data)];
}
