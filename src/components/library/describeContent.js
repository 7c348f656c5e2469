import {
  RECORD_KINDS,
  getMainRecord,
  getRecordSummary,
} from '../../constants/recordKinds';

const BLANK_TAG_TILE = {icon: 'tag-outline', color: 'slate'};

/** Returns the `kind`, `icon`, `color` and one-line `summary` of a saved tag's content. */
export function describeContent({records}) {
  const record = getMainRecord(records);
  if (!record) {
    return {...BLANK_TAG_TILE, summary: '空白标签'};
  }
  const {icon, color} = RECORD_KINDS[record.kind];
  return {kind: record.kind, icon, color, summary: getRecordSummary(record)};
}
