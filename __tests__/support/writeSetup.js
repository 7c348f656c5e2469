import {
  createDetailsTemplate,
  createPreviewItem,
  createTableSource,
  createTemplateFromRecords,
  reviewItems,
  suggestMapping,
} from '../../src/batch/writeSetup';
import {parsePastedTable} from '../../src/table';

/** Returns `rows` of cell texts as a spreadsheet puts them on the clipboard. */
export const joinRows = rows => rows.map(cells => cells.join('\t')).join('\n');

/** Returns the Source of pasted `rows`, with the header that the reader suggests. */
export function createSource(rows) {
  const table = parsePastedTable(joinRows(rows));
  return createTableSource(table, table.hasHeader);
}

export function previewSource(source, mapping, acceptedCodes) {
  const items = source.rows.map(row => createPreviewItem(row, mapping));
  return reviewItems(items, mapping, acceptedCodes);
}

/** Returns the ReviewedItems of pasted `rows`, with `changes` to the suggested mapping. */
export function previewRows(rows, changes, acceptedCodes) {
  const source = createSource(rows);
  const mapping = {...suggestMapping(source), ...changes};
  return previewSource(source, mapping, acceptedCodes);
}

/** Returns the mapping that fills `records` from the first column. */
export function createListMapping(records) {
  return {
    templates: records.map(record =>
      createTemplateFromRecords(record.kind, [record]),
    ),
    details: createDetailsTemplate(),
    placeholderColumnIndex: 0,
  };
}

/** Returns the PreviewItem of `records` with `text` at each placeholder. */
export function fillRecords(records, text) {
  const row = {rowNumber: 1, ordinal: 1, cells: [{text}]};
  return createPreviewItem(row, createListMapping(records));
}

export const listMessages = items => items.map(({problem}) => problem?.message);
