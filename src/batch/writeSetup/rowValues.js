import {fillFieldValues, isTextField} from '../../forms';
import {repairIdentifier} from '../../forms/repair';
import {splitExtension} from '../../ndef/phoneNumber';
import {hasColumn} from './templates';

const NO_PASSWORD = /^(?:无|[无免]密码|没有密码|开放|open|none|nopass)$/i;
// As routers write them: WPA, WPA2-PSK, WPA/WPA2, WPA2/WPA3, WPA3-SAE.
const WPA2 = /^wpa(?!3)/i;
const WPA3 = /^wpa3/i;
// A phone number in a cell with a number format: 13,800,138,001.00.
const THOUSANDS = /^\s*(\d{1,3}(?:,\d{3}){2,})(?:\.0+)?\s*$/;

function getCellValue(field, {text, linkTarget}, fixedValue) {
  if (!isTextField(field)) {
    return text.trim() || fixedValue;
  }
  if (field.type === 'link') {
    return linkTarget ?? text;
  }
  if (field.keyboardType === 'phone-pad') {
    return text.replace(THOUSANDS, (_, digits) => digits.replaceAll(',', ''));
  }
  if (field.isVerbatim) {
    return text;
  }
  return field.type === 'multiline'
    ? text.trim()
    : text.trim().replace(/\s*[\t\n]\s*/g, ' ');
}

function getWifiAuth({auth, password}) {
  if ([auth, password.trim()].some(text => NO_PASSWORD.test(text))) {
    return 'open';
  }
  if (WPA3.test(auth)) {
    return 'wpa3';
  }
  return WPA2.test(auth) ? 'wpa2' : auth;
}

/** Moves the 802 of `010-5555 转 802` to the empty extension field of `name`. */
function separateExtension(values, name) {
  const extensionName = name === 'number' ? 'extension' : `${name}Extension`;
  if (values[extensionName] !== '') {
    return {};
  }
  const text = repairIdentifier(values[name]);
  const {subscriber, extension} = splitExtension(text);
  // A comma more often separates two numbers.
  return text.includes(',')
    ? {}
    : {[name]: subscriber, [extensionName]: extension};
}

/**
 * Returns the form values of `template` for one row, before repair.
 *
 * @param {import('./templates').Template} template
 * @param {import('../../forms/fields').Field[]} fields The fields of `template`.
 * @param {import('../../table/cell').TableCell[]} cells
 * @param {string} replacement For each placeholder in a fixed value.
 */
export function getRowValues(template, fields, cells, replacement) {
  const values = fillFieldValues(fields, template.values, replacement);
  const mappedFields = fields.filter(field => hasColumn(template, field));
  for (const field of mappedFields) {
    const cell = cells[template.columnIndexes[field.name]];
    values[field.name] = getCellValue(field, cell, values[field.name]);
  }
  for (const {name} of mappedFields) {
    Object.assign(values, separateExtension(values, name));
  }
  if (template.formKind === 'wifi' && mappedFields.length > 0) {
    values.auth = getWifiAuth(values);
  }
  return values;
}
