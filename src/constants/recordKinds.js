import {maskWifiPasswords} from '../ndef';
import {hasReplacementCharacter} from '../ndef/charset';
import {collapseWhitespace, summarizeLink, truncateText} from '../utils/text';
import {RECORD_KINDS} from './recordPresentations';

export {RECORD_KINDS};

const SUMMARY_LENGTH = 30;

function joinLines(values) {
  return values.filter(Boolean).join('\n');
}

/** Returns the main value of `record` as it was written. */
function getMainValue({kind, data, rawType}) {
  return RECORD_KINDS[kind].getMainValue?.(data) ?? rawType;
}

/**
 * Returns the main value of `record` on one line of at most `maxLength` code
 * points; never empty, and without a Wi-Fi password. A link is truncated in the
 * middle, so that links which differ at the end stay distinct.
 */
export function getRecordTitle(record, maxLength = Infinity) {
  const line =
    collapseWhitespace(maskWifiPasswords(getMainValue(record))) ||
    RECORD_KINDS[record.kind].label;
  return record.kind === 'url'
    ? summarizeLink(line, maxLength)
    : truncateText(line, maxLength);
}

/** Returns the title of `record` at the length that a list row shows. */
export function getRecordSummary(record) {
  return getRecordTitle(record, SUMMARY_LENGTH);
}

/** Returns the record that represents a tag, or undefined for a blank one. */
export function getMainRecord(records) {
  return records.find(({kind}) => kind !== 'unknown') ?? records[0];
}

/** Returns the line under the QR code of `record`. */
export function getQrCaption({kind}) {
  return RECORD_KINDS[kind].qrCaption ?? '用相机扫一扫即可查看';
}

/** Returns the kind's label, followed by qualifiers such as WPA2. */
export function getRecordCaption({kind, data}) {
  const {label, getQualifiers} = RECORD_KINDS[kind];
  return [label, ...(getQualifiers?.(data) ?? [])].filter(Boolean).join(' · ');
}

/** Returns the non-empty values of `record` other than the main one. */
export function getRecordFields(record) {
  const {kind, data} = record;
  return [
    {label: '标题', value: data.posterTitle},
    ...(RECORD_KINDS[kind].getFields?.(data, record) ?? []),
  ].filter(({value}) => value);
}

/** Returns the captions that explain what the card of `record` shows. */
export function getRecordRemarks(record) {
  const values = [
    getMainValue(record),
    ...getRecordFields(record).map(({value}) => value),
  ];
  return [
    values.some(hasReplacementCharacter) &&
      '有些文字的编码无法识别，显示为 \ufffd。保存和写入时会原样保留。',
    RECORD_KINDS[record.kind].getRemark?.(record.data),
  ].filter(Boolean);
}

// The bytes of an unknown record may be a Wi-Fi password too.
export function getPublicFields(record) {
  return getRecordFields(record).filter(
    ({isSecret, isCode}) => !isSecret && !isCode,
  );
}

function joinPublicValues(record) {
  const values = getPublicFields(record).map(({value}) => value);
  return joinLines([getMainValue(record), ...values]);
}

/** Returns every value that the card of `record` shows, without Wi-Fi passwords. */
export function getRecordSearchText(record) {
  return maskWifiPasswords(joinPublicValues(record));
}

/** Returns what the Copy button of `record` takes. */
export function getRecordCopyText(record) {
  return (
    RECORD_KINDS[record.kind].getCopyText?.(record.data) ??
    joinPublicValues(record)
  );
}

/**
 * Returns the public values of `record` as labelled lines. A link or text
 * has no label, so that its spreadsheet cell can be used as it is.
 */
export function getRecordExportText(record) {
  const isLabelled = record.kind !== 'url' && record.kind !== 'text';
  const prefix = isLabelled ? `${getRecordCaption(record)}：` : '';
  return joinLines([
    prefix + getMainValue(record),
    ...getPublicFields(record).map(({label, value}) => `${label}：${value}`),
  ]);
}
