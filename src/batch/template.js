import {getRecordData} from '../forms';
import {validateUrl} from '../forms/urlField';
import {createRecord, encodeMessage, getStoredSize} from '../ndef';
import {escapeComponent} from '../ndef/uriSyntax';

export const PLACEHOLDER = '{n}';

// Chinese keyboards type full-width braces.
const PLACEHOLDER_PATTERN = /[{｛]n[}｝]/;
// The editor accepts a URL only with a scheme, which a pasted link repeats.
const WHOLE_LINK_TEMPLATE = `https://${PLACEHOLDER}`;

/** Returns the text around each placeholder: a single part if there is none. */
function splitTemplate({kind, data}) {
  const template = {url: data.url, text: data.text}[kind] ?? '';
  return template.split(PLACEHOLDER_PATTERN);
}

function isTemplate(record) {
  return splitTemplate(record).length > 1;
}

function fillUrl(parts, value) {
  return parts.join(PLACEHOLDER) === WHOLE_LINK_TEMPLATE
    ? getRecordData('url', {url: value}).url
    : parts.join(escapeComponent(value));
}

function fillRecord(record, value) {
  const parts = splitTemplate(record);
  return record.kind === 'url'
    ? createRecord('url', {url: fillUrl(parts, value)})
    : createRecord('text', {...record.data, text: parts.join(value)});
}

export function hasPlaceholder(records) {
  return records.some(isTemplate);
}

/** Returns `records` with `value` at each placeholder of a url or text record. */
export function fillRecords(records, value) {
  return records.map(record =>
    isTemplate(record) ? fillRecord(record, value) : record,
  );
}

/** Returns the bytes that the largest message of `plan` takes on a tag. */
export function getLargestStoredSize({records, values}) {
  const templates = records.filter(isTemplate);
  const fixedRecords = records.filter(record => !isTemplate(record));
  const filledSizes = values.map(
    value => encodeMessage(fillRecords(templates, value)).length,
  );
  return getStoredSize(
    encodeMessage(fixedRecords).length + Math.max(0, ...filledSizes),
  );
}

/**
 * Returns `{value, message}` for the first value of `plan` that gives a URL
 * the editor would refuse, or null. `message` is for the user.
 */
export function findInvalidValue({records, values}) {
  const urlTemplates = records
    .filter(record => record.kind === 'url' && isTemplate(record))
    .map(splitTemplate);
  for (const value of values) {
    const message = urlTemplates
      .map(parts => validateUrl(fillUrl(parts, value)))
      .find(Boolean);
    if (message) {
      return {value, message};
    }
  }
  return null;
}
