import {createRecord} from '../ndef';
import {
  findFieldError,
  getFormValues,
  getRepairedValue,
  isFieldVisible,
} from './fields';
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
 * A flat object with a string or boolean for each field of a form.
 *
 * @typedef {Object<string, string | boolean>} FormValues
 */

/**
 * A form is `{fields}`. It may also have `completeData(data)`, which adds what
 * its fields leave out, and, for a preset that is not a record kind,
 * `createRecords(data)`. The records of a form with `mustBeFirst` work only at
 * the start of a message.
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

/** Returns `items` with `newItems`, which the form `formKind` made, where they work. */
export function insertFormItems(items, formKind, newItems) {
  return RECORD_FORMS[formKind].mustBeFirst
    ? [...newItems, ...items]
    : [...items, ...newItems];
}

/** Returns repaired record data, without invisible or empty optional fields. */
export function getRecordData(formKind, values) {
  const {fields, completeData} = RECORD_FORMS[formKind];
  const allValues = getFormValues(fields, values);
  const data = Object.fromEntries(
    fields
      .filter(field => isFieldVisible(field, allValues))
      .map(field => [field, getRepairedValue(field, allValues)])
      .filter(([field, value]) => !field.isOptional || value !== '')
      .map(([field, value]) => [field.name, value]),
  );
  return completeData ? completeData(data) : data;
}

/**
 * Returns the records of a form. Invalid `values` give records that are good
 * only for a size estimate.
 *
 * @param {string} formKind A key of RECORD_FORMS.
 * @param {FormValues} values A missing field takes its default.
 * @returns {import('../ndef').TagRecord[]}
 */
export function createRecordsFromForm(formKind, values) {
  const {createRecords} = RECORD_FORMS[formKind];
  const data = getRecordData(formKind, values);
  return createRecords ? createRecords(data) : [createRecord(formKind, data)];
}

/**
 * Repairs and validates `values` as the editor does.
 *
 * @param {string} formKind A key of RECORD_FORMS.
 * @param {FormValues} values A missing field takes its default.
 * @param {{isLiteral?: boolean}} [options] With `isLiteral`, the values go on a
 *   tag as they are, so `{n}` is valid only where it is valid as text.
 * @returns {{field: import('./fields').Field, message: string} | null}
 */
export function validateFormValues(formKind, values, options) {
  const {fields} = RECORD_FORMS[formKind];
  return findFieldError(fields, getFormValues(fields, values), options);
}
