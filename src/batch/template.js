import {createRecord, encodeMessage, getStoredSize} from '../ndef';
import {escapeComponent} from '../ndef/uriSyntax';

export const PLACEHOLDER = '{n}';

// Chinese keyboards type full-width braces.
const PLACEHOLDER_PATTERN = /[{｛]n[}｝]/;
const DEFAULT_SCHEME = 'https://';
// `example.cn:8080` is a host and port, whereas `tel:110` has a scheme.
const SCHEME_PATTERN = /^(?![^:]*\.[^:]*:\d|localhost:\d)[a-z][a-z\d+.-]*:/i;

/** Returns the text around each placeholder: a single part if there is none. */
function splitTemplate({kind, data}) {
  const template = {url: data.url, text: data.text}[kind] ?? '';
  return template.split(PLACEHOLDER_PATTERN);
}

function isTemplate(record) {
  return splitTemplate(record).length > 1;
}

function fillUrl(parts, value) {
  const isWholeLink = [PLACEHOLDER, DEFAULT_SCHEME + PLACEHOLDER].includes(
    parts.join(PLACEHOLDER),
  );
  if (!isWholeLink) {
    return parts.join(escapeComponent(value));
  }
  return SCHEME_PATTERN.test(value) ? value : DEFAULT_SCHEME + value;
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
  const messageSizes = values.map(
    value => encodeMessage(fillRecords(records, value)).length,
  );
  return getStoredSize(Math.max(0, ...messageSizes));
}
