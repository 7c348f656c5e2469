import {isFilled, isLink} from './cell';
import {MAX_TITLE_ROW_COUNT} from './limits';

const SAMPLE_ROW_COUNT = 50;

// These also end ordinary values (华为手机, 橙子公司), so they must be the whole cell.
const WHOLE_CHINESE_LABEL =
  /^(?:姓|名|名字|联系人|手机|电话|座机|公司|单位|部门|职位|职务|地址|网站|区域|位置|房间|楼层|分组|标题|内容|文字|文本|说明|备注|类型|日期|账号|设备|型号)$/;
const CHINESE_LABEL_SUFFIX =
  /(?:名称|姓名|链接|网址|密码|[密秘]钥|邮箱|邮件|编号|编码|序号|桌号|房间?号|工号|手机号|号码|联系电话|加密方式)$/;
const ENGLISH_LABEL =
  /^(?:(?:first|last|full|table|room|job|wi-?fi|network)_?)?(?:name|url|link|website|ssid|wi-?fi|network|password|pwd?|psk|key|wechat|phone|mobile|tel|e-?mail|company|title|address|area|note|text|id|no\.?|number|table|room)$/;
const TITLE_WORD =
  /表(?:$|[\s（(])|清单|名单|名录|目录|通讯录|一览|汇总|\blist\b/i;
const MISSING_VALUE =
  /^(?:[无免]密码|没有.*|暂无.*|无|空|待定|待补充?|未定|未知|保密|同上|none|tbd|n\/a)$/i;
const WORDS_ONLY = /^[a-z\u4e00-\u9fff][a-z\u4e00-\u9fff\s()（）/*-]{0,19}$/i;
const CHINESE_CHARACTER = /[\u4e00-\u9fff]/;
const EMAIL_ADDRESS = /\S@\S+\.\w/;
const NUMBER_OR_DATE = /^[\d\s+./:-]+$/;
const PHONE_NUMBER = /^(?:\+\d{8,}|1[3-9]\d{9}|0\d{9,11})$/;

/** Returns `text` without the marks of a form, as in `*手机（必填）：`. */
export function getLabelText({text}) {
  return text.toLowerCase().replace(/[（(][^（()）]*[)）]|[\s*:：]/g, '');
}

function isChineseLabel(cell) {
  const text = getLabelText(cell);
  return (
    (WHOLE_CHINESE_LABEL.test(text) || CHINESE_LABEL_SUFFIX.test(text)) &&
    !MISSING_VALUE.test(text) &&
    !isAddress(cell)
  );
}

function isLabel(cell) {
  return isChineseLabel(cell) || ENGLISH_LABEL.test(getLabelText(cell));
}

export function isEmailAddress({text}) {
  return EMAIL_ADDRESS.test(text);
}

/** A link or an email address. */
function isAddress({text, linkTarget}) {
  return Boolean(linkTarget) || isLink(text.trim()) || isEmailAddress({text});
}

export function isPhoneNumber({text}) {
  return PHONE_NUMBER.test(text.replace(/[\s()-]/g, ''));
}

export function isMajority(cells, predicate) {
  return cells.filter(predicate).length > cells.length / 2;
}

/** 大厅 01 and 大厅 02 have the same pattern. */
function getPattern({text}) {
  return text.trim().replace(/\d+/g, '0');
}

function isLikeData({cell, cellsBelow}) {
  const pattern = getPattern(cell);
  return (
    isAddress(cell) ||
    isPhoneNumber(cell) ||
    cellsBelow.some(cellBelow => getPattern(cellBelow) === pattern)
  );
}

function isWords({text}) {
  return WORDS_ONLY.test(text.trim()) && !MISSING_VALUE.test(text.trim());
}

function isWordsAboveAddresses({cell, cellsBelow}) {
  return isWords(cell) && isMajority(cellsBelow, isAddress);
}

/** Latin letters above numbers can be one more Wi-Fi password. */
function isChineseAboveNumbers({cell, cellsBelow}) {
  return (
    isWords(cell) &&
    CHINESE_CHARACTER.test(cell.text) &&
    isMajority(cellsBelow, ({text}) => NUMBER_OR_DATE.test(text))
  );
}

/** Returns `{cell, cellsBelow}` for each filled cell of `rows[rowIndex]`. */
function listColumns(rows, rowIndex, firstDataIndex) {
  const sampleRows = rows.slice(firstDataIndex, SAMPLE_ROW_COUNT);
  return rows[rowIndex].cells
    .map((cell, columnIndex) => ({
      cell,
      cellsBelow: sampleRows
        .map(row => row.cells[columnIndex])
        .filter(isFilled),
    }))
    .filter(({cell}) => isFilled(cell));
}

function isHeader(columns) {
  const cells = columns.map(({cell}) => cell);
  if (isMajority(cells, isLabel)) {
    return true;
  }
  // One English label proves nothing, as `password` is also a password. Nor
  // does a word above numbers in a list, which may be 前台, 101, 102.
  const hasEvidence =
    cells.some(isChineseLabel) ||
    columns.some(isWordsAboveAddresses) ||
    (columns.length > 1 && columns.some(isChineseAboveNumbers));
  return hasEvidence && !columns.some(isLikeData);
}

/** The user cannot restore an omitted title, so it needs more evidence than a header. */
function isTitle(columns, headerColumns) {
  const hasTitleWord =
    columns.length === 1 && TITLE_WORD.test(columns[0].cell.text);
  const isAboveWiderLabels =
    columns.length < headerColumns.length &&
    headerColumns.some(({cell}) => isLabel(cell));
  return (hasTitleWord || isAboveWiderLabels) && !columns.some(isLikeData);
}

/**
 * Returns the index of the row that names the columns, or -1. Every row above
 * it is a title.
 *
 * @param {import('./table').TableRow[]} rows All of one length.
 */
export function findHeaderIndex(rows) {
  // From the bottom, because a title such as 门店点餐链接 also looks like a header.
  const lastIndex = Math.min(MAX_TITLE_ROW_COUNT, rows.length - 1);
  for (let index = lastIndex; index >= 0; index--) {
    const getColumns = rowIndex => listColumns(rows, rowIndex, index + 1);
    const headerColumns = getColumns(index);
    const hasOnlyTitlesAbove = () =>
      rows
        .slice(0, index)
        .every((_, rowIndex) => isTitle(getColumns(rowIndex), headerColumns));
    if (isHeader(headerColumns) && hasOnlyTitlesAbove()) {
      return index;
    }
  }
  return -1;
}
