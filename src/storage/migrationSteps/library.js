// Version 2: groups, notes, inspections, search by content and natural order.
import {restoreRecord} from '../../ndef';
import {processInChunks} from '../../utils/chunks';
import {getRecordColumns, parseRecordRow} from '../recordRows';
import {selectRecordRowsByTagId} from '../savedTagQueries';
import {updateRow} from '../statements';
import {getSearchText, getSortKey} from '../textKeys';
import {upgradeVersion1Name} from '../version1Names';

const ADD_COLUMNS = `
  CREATE TABLE tag_groups (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL,
    folded_name TEXT NOT NULL UNIQUE,
    sort_key TEXT NOT NULL,
    tag_count INTEGER NOT NULL DEFAULT 0
  );

  DROP INDEX saved_tags_by_date;
  ALTER TABLE saved_tags RENAME COLUMN search_name TO search_text;
  ALTER TABLE saved_tags ADD COLUMN sort_key TEXT NOT NULL DEFAULT '';
  ALTER TABLE saved_tags ADD COLUMN is_name_typed INTEGER NOT NULL DEFAULT 1;
  ALTER TABLE saved_tags ADD COLUMN note TEXT NOT NULL DEFAULT '';
  ALTER TABLE saved_tags ADD COLUMN group_id TEXT
    REFERENCES tag_groups (id) ON DELETE SET NULL;
  ALTER TABLE saved_tags ADD COLUMN chip_name TEXT;
  ALTER TABLE saved_tags ADD COLUMN inspected_at TEXT;
  ALTER TABLE saved_tags ADD COLUMN inspection_result TEXT;
  ALTER TABLE saved_tags ADD COLUMN last_intact_at TEXT;
`;

const ADD_INDEXES = `
  CREATE INDEX saved_tags_by_date
    ON saved_tags (updated_at, sequence, uid, search_text);
  CREATE INDEX saved_tags_by_group ON saved_tags (group_id, sort_key)
    WHERE group_id IS NOT NULL;
  CREATE INDEX saved_tags_needing_attention ON saved_tags (sort_key)
    WHERE inspection_result != 'intact';

  CREATE TRIGGER count_added_group_tag AFTER INSERT ON saved_tags
  WHEN new.group_id IS NOT NULL BEGIN
    UPDATE tag_groups SET tag_count = tag_count + 1 WHERE id = new.group_id;
  END;
  CREATE TRIGGER count_deleted_group_tag AFTER DELETE ON saved_tags BEGIN
    UPDATE tag_groups SET tag_count = tag_count - 1 WHERE id = old.group_id;
  END;
  CREATE TRIGGER count_moved_group_tag AFTER UPDATE OF group_id ON saved_tags BEGIN
    UPDATE tag_groups SET tag_count = tag_count - 1 WHERE id = old.group_id;
    UPDATE tag_groups SET tag_count = tag_count + 1 WHERE id = new.group_id;
  END;
`;

async function convertDrafts(connection) {
  const recordRows = await connection.getAllAsync(
    'SELECT * FROM tag_records WHERE saved_tag_id IS NULL',
  );
  for (const row of recordRows) {
    const columns = getRecordColumns(restoreRecord(parseRecordRow(row)));
    await updateRow(connection, 'tag_records', row.id, columns);
  }
}

async function convertTagRows(connection, tagRows) {
  const recordRowsByTagId = await selectRecordRowsByTagId(connection, tagRows);
  const rows = tagRows.map(tagRow => {
    const version1Records = recordRowsByTagId
      .get(tagRow.id)
      .map(parseRecordRow);
    const records = version1Records.map(restoreRecord);
    const {name, isNameTyped} = upgradeVersion1Name(
      tagRow.name,
      version1Records,
      records,
    );
    const searchText = getSearchText({name, note: '', records});
    return [tagRow.id, name, isNameTyped, getSortKey(name), searchText];
  });
  await connection.runAsync(
    `UPDATE saved_tags SET name = value ->> 1, is_name_typed = value ->> 2,
       sort_key = value ->> 3, search_text = value ->> 4
     FROM json_each(?) WHERE saved_tags.id = value ->> 0`,
    [JSON.stringify(rows)],
  );
}

async function convertSavedTags(connection, {onProgress}) {
  const tagRows = await connection.getAllAsync(
    'SELECT id, name FROM saved_tags',
  );
  await processInChunks(
    {itemCount: tagRows.length, onProgress},
    (startIndex, endIndex) =>
      convertTagRows(connection, tagRows.slice(startIndex, endIndex)),
  );
}

export const LIBRARY_STEPS = [
  ADD_COLUMNS,
  convertDrafts,
  convertSavedTags,
  ADD_INDEXES,
];
