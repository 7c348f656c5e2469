import {
  getMainRecord,
  getPublicFields,
  getRecordCaption,
  getRecordSummary,
} from '../../constants/recordKinds';
import {summarizeCell} from './columnChoices';

/** Returns every value of `record` but a Wi-Fi password, each shortened. */
export function summarizeRecord(record) {
  const otherValues = getPublicFields(record).map(({value}) =>
    summarizeCell({text: value}),
  );
  return [getRecordSummary(record), ...otherValues].join(' · ');
}

function describeContent({records}, title) {
  const text = records.map(summarizeRecord).join('；');
  if (text === title) {
    return getRecordCaption(records[0]);
  }
  const prefix = `${title} · `;
  return text.startsWith(prefix) ? text.slice(prefix.length) : text;
}

function getTitle({name, records, row}) {
  if (name) {
    return name;
  }
  if (records) {
    return getRecordSummary(getMainRecord(records));
  }
  return row.cells.map(cell => summarizeCell(cell)).find(Boolean) ?? '';
}

/** Returns the `title` and `caption` of a ReviewedItem. */
export function describePreviewItem(item) {
  const title = getTitle(item);
  const caption = item.isSkipped
    ? '已跳过'
    : (item.problem?.message ?? describeContent(item, title));
  return {title, caption};
}
