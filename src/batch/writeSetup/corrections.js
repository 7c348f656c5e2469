import {VERBATIM} from '../../forms/fields';
import {createCell} from '../../table';
import {createPreviewItem, isInvalid} from './items';
import {listUsedColumns} from './templates';

const MAX_LINE_LENGTH = 30;

const getFieldName = columnIndex => `column${columnIndex}`;

/** Identifies a row for as long as neither its position nor its text changes. */
export function getRowKey({rowNumber, cells}) {
  return JSON.stringify([rowNumber, ...cells.map(({text}) => text)]);
}

function getEditableText({text, linkTarget}, columnIndex, {templates}) {
  const isLinkColumn = templates.some(({columnIndexes: {url, website}}) =>
    [url, website].includes(columnIndex),
  );
  return isLinkColumn ? (linkTarget ?? text) : text;
}

/** Returns `row` with the `values` of its correction form. */
export function correctRow(row, mapping, values) {
  const cells = row.cells.map((cell, index) => {
    const text = values[getFieldName(index)];
    const isChanged =
      text !== undefined && text !== getEditableText(cell, index, mapping);
    return isChanged ? createCell(text) : cell;
  });
  return {...row, cells};
}

/**
 * Returns a field for each cell of `row` that `mapping` reads. Each validates
 * its text as the preview does.
 *
 * @returns {import('../../forms/fields').Field[]}
 */
export function createCorrectionFields(row, source, mapping) {
  const columns = listUsedColumns(source, mapping);

  // The first field also shows a problem that no single cell causes.
  const findMessage = (index, values) =>
    createPreviewItem(correctRow(row, mapping, values), mapping)
      .problems.filter(isInvalid)
      .find(({columnIndex}) => (columnIndex ?? columns[0].index) === index)
      ?.message;

  return columns.map(({index, title}) => {
    const text = getEditableText(row.cells[index], index, mapping);
    return {
      ...VERBATIM,
      name: getFieldName(index),
      label: title,
      type:
        text.includes('\n') || text.length > MAX_LINE_LENGTH
          ? 'multiline'
          : 'text',
      defaultValue: text,
      validate: (value, values) => findMessage(index, values),
    };
  });
}
