import {
  getFieldLabel,
  isFieldVisible,
  isTextField,
  validateField,
} from '../../forms';
import {getRepairedValue} from '../../forms/fields';
import {getRequiredByteCount} from '../../ndef';
import {containsPlaceholder} from '../../ndef/placeholder';
import {findSmallestChip} from '../../nfc';
import {describeCellProblem} from '../../table';
import {processInChunks} from '../../utils/chunks';
import {getRowValues} from './rowValues';
import {
  createTemplateRecords,
  getTemplateFields,
  hasColumn,
  listUsedColumnIndexes,
} from './templates';

// Bounds the delay of a tap or a keystroke while a preview is being created.
const CHUNK_SIZE = 50;
const TOTAL_LABEL = /^(?:[合总小共]\s*计|(?:grand |sub)?total)(?:$|[:：\s\d])/i;

/**
 * @typedef {object} RowProblem
 * @property {'invalid' | 'spaces' | 'footer' | 'oversized' | 'repeated'} code The user can
 *   accept any but `invalid`.
 * @property {string} message The cause, for the user.
 * @property {?number} [columnIndex] The cell that causes it.
 *
 * @typedef {object} PreviewItem
 * @property {import('./source').SourceRow} row
 * @property {string} name
 * @property {string} note
 * @property {RowProblem[]} problems An invalid row has only its `invalid` ones.
 * @property {import('../../ndef').TagRecord[]} [records] Absent from an invalid row.
 * @property {number} [byteCount] What `records` take on a tag.
 */

function getPlaceholderCell({ordinal, cells}, {placeholderColumnIndex}) {
  return cells[placeholderColumnIndex] ?? {text: String(ordinal)};
}

/** A row's messages are shown without an input, so each names its field. */
function describeFieldError(field, values, isFromCell) {
  const message = validateField(field, values, {isLiteral: true});
  if (!message) {
    return undefined;
  }
  const label = getFieldLabel(field);
  if (values[field.name].trim() === '') {
    const advice =
      field.type === 'secret' && isFromCell ? '。没有密码请填“无”' : '';
    return `缺少${label}${advice}`;
  }
  return message.includes(label) ? message : `${label}：${message}`;
}

function findFieldProblem(field, {template, values}, row, mapping) {
  const isFromCell = hasColumn(template, field);
  const isNumbered = containsPlaceholder(template.values[field.name]);
  const columnIndex = isNumbered
    ? mapping.placeholderColumnIndex
    : template.columnIndexes[field.name];
  const cell = row.cells[columnIndex];
  const createProblem = (code, message) => ({code, message, columnIndex});

  if (cell?.problem) {
    const cause = describeCellProblem(cell.problem);
    return createProblem('invalid', `${getFieldLabel(field)}：${cause}`);
  }
  if (isNumbered && cell?.text.trim() === '') {
    return createProblem('invalid', '缺少 {n} 要换成的内容');
  }
  const message = describeFieldError(field, values, isFromCell);
  if (message) {
    return createProblem('invalid', message);
  }
  // An SSID or a Wi-Fi password is never repaired, and its spaces cannot be seen.
  const hasOuterSpace =
    isFromCell &&
    isTextField(field) &&
    /^\s|\s$/.test(getRepairedValue(field, values));
  return hasOuterSpace
    ? createProblem('spaces', `${getFieldLabel(field)}的开头或结尾有空格`)
    : undefined;
}

function fillTemplate(template, row, mapping) {
  const fields = getTemplateFields(template);
  const replacement = getPlaceholderCell(row, mapping).text.trim();
  const values = getRowValues(template, fields, row.cells, replacement);
  const problems = fields
    .filter(field => isFieldVisible(field, values))
    .map(field => findFieldProblem(field, {template, values}, row, mapping))
    .filter(Boolean);
  return {template, values, problems};
}

/** A total or a remark below a table can be a valid record, such as a card with only a name. */
function findFooterProblem({cells}, {templates}) {
  const texts = cells.map(({text}) => text.trim()).filter(Boolean);
  if (cells.length > 1 && TOTAL_LABEL.test(texts[0])) {
    return {code: 'footer', message: '这一行像是表格的合计'};
  }
  return texts.length === 1 && listUsedColumnIndexes(templates, null).length > 1
    ? {code: 'footer', message: '这一行只有一格有内容，像是表格的说明'}
    : undefined;
}

export function isInvalid({code}) {
  return code === 'invalid';
}

/** Returns the records of each template for `row`, valid or not. */
export function createSampleRecords(row, mapping) {
  return mapping.templates.map(template =>
    createTemplateRecords(
      template,
      fillTemplate(template, row, mapping).values,
    ),
  );
}

/**
 * @param {import('./source').SourceRow} row
 * @param {import('./templates').Mapping} mapping
 * @returns {PreviewItem}
 */
export function createPreviewItem(row, mapping) {
  const forms = mapping.templates.map(template =>
    fillTemplate(template, row, mapping),
  );
  const details = fillTemplate(mapping.details, row, mapping);
  const problems = [
    findFooterProblem(row, mapping),
    ...[...forms, details].flatMap(form => form.problems),
  ].filter(Boolean);
  const {name, note} = details.values;
  const item = {row, name: name.trim(), note: note.trim()};
  if (problems.some(isInvalid)) {
    return {...item, problems: problems.filter(isInvalid)};
  }
  const records = forms.flatMap(({template, values}) =>
    createTemplateRecords(template, values),
  );
  const byteCount = getRequiredByteCount(records);
  if (!findSmallestChip(byteCount)) {
    const message = `需要 ${byteCount} 字节，NTAG216 也装不下`;
    problems.push({code: 'oversized', message});
  }
  return {...item, problems, records, byteCount};
}

/**
 * Resolves to the PreviewItem of each of `rows`, and lets the screen render
 * meanwhile. Once `signal` is aborted, it creates no more items.
 */
export async function createPreviewItems(
  rows,
  mapping,
  {signal, onProgress} = {},
) {
  const items = [];
  await processInChunks(
    {itemCount: rows.length, chunkSize: CHUNK_SIZE, onProgress},
    (startIndex, endIndex) => {
      const chunk = signal?.aborted ? [] : rows.slice(startIndex, endIndex);
      items.push(...chunk.map(row => createPreviewItem(row, mapping)));
    },
  );
  return items;
}
