// Version 2: a batch holds finished content for each item, in one of four modes.
// Version 1 held templates, so this file repeats its rules for filling them.
import {MAX_NAME_LENGTH} from '../../constants/savedTagLimits';
import {getRecordData} from '../../forms';
import {createRecord} from '../../ndef';
import {escapeComponent} from '../../ndef/uriSyntax';
import {normalizeText, truncateText} from '../../utils/text';
import {insertBatch} from '../activeBatch';
import {getDefaultTagName} from '../names';

const PLACEHOLDER_PATTERN = /[{｛]n[}｝]/;
const WHOLE_LINK_PATTERN = /^https:\/\/[{｛]n[}｝]$/;

const REPLACE_TABLES = `
  DROP TABLE batch_tags;
  DROP TABLE batch;
  CREATE TABLE batch (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    mode TEXT NOT NULL,
    title TEXT NOT NULL,
    group_id TEXT REFERENCES tag_groups (id) ON DELETE SET NULL,
    options TEXT NOT NULL
  );
  CREATE TABLE batch_items (
    item_index INTEGER PRIMARY KEY,
    item TEXT NOT NULL
  );
`;

function fillRecord(record, value) {
  const {kind, data} = record;
  const parts = ({url: data.url, text: data.text}[kind] ?? '').split(
    PLACEHOLDER_PATTERN,
  );
  if (parts.length === 1) {
    return record;
  }
  if (kind === 'text') {
    return createRecord('text', {...data, text: parts.join(value)});
  }
  const url = WHOLE_LINK_PATTERN.test(data.url)
    ? getRecordData('url', {url: value}).url
    : parts.join(escapeComponent(value));
  return createRecord('url', {url});
}

function convertItem(
  {records: templates, passwordScope},
  value,
  index,
  tagRow,
) {
  const records = templates.map(record => fillRecord(record, value));
  const name = normalizeText(`${value} · ${getDefaultTagName(records)}`);
  const item = {
    index,
    name: truncateText(name, MAX_NAME_LENGTH),
    note: '',
    uid: tagRow?.uid ?? null,
    savedTagId: null,
    records,
    passwordScope,
  };
  if (!tagRow) {
    return {...item, status: 'pending'};
  }
  return tagRow.is_finished
    ? {...item, status: 'done', passwordVersion: 0}
    : {
        ...item,
        status: 'started',
        isNewPasswordExpected: Boolean(passwordScope),
      };
}

export async function convertBatch(connection) {
  const batchRow = await connection.getFirstAsync('SELECT plan FROM batch');
  const tagRows = await connection.getAllAsync('SELECT * FROM batch_tags');
  await connection.execAsync(REPLACE_TABLES);
  if (!batchRow) {
    return;
  }
  const plan = JSON.parse(batchRow.plan);
  const tagRowsByIndex = new Map(tagRows.map(row => [row.value_index, row]));
  await insertBatch(connection, {
    mode: 'write',
    title: '',
    options: {
      shouldSave: plan.shouldSaveTags,
      contentPolicy: 'ask',
      duplicatePolicy: 'ask',
      passwordAction: plan.passwordScope ? 'set' : 'keep',
      passwordVersion: 0,
      nextIndex: 0,
    },
    items: plan.values.map((value, index) =>
      convertItem(plan, value, index, tagRowsByIndex.get(index)),
    ),
  });
}
