import {RECORD_FORM_TILES} from './recordForms';

/**
 * A reason to write a tag, which opens the editor of `formKind` under `title`.
 *
 * @typedef {object} TagUse
 * @property {string} formKind A key of RECORD_FORMS.
 * @property {string} title
 * @property {string} caption
 * @property {string} icon
 * @property {string} color
 * @property {number} [minByteCount] The least capacity that takes a short record of this kind.
 * @property {number} [fullByteCount] Below this capacity, `shortageCaption` replaces `caption`.
 * @property {string} [shortageCaption]
 */

const WIFI_MIN_BYTE_COUNT = 100;
const CONTACT_FULL_BYTE_COUNT = 300;
const SEVERAL_RECORDS_BYTE_COUNT = 800;

function createUse(formKind, fields) {
  const {icon, color} = RECORD_FORM_TILES[formKind];
  return {formKind, icon, color, ...fields};
}

/** @type {TagUse[]} */
export const COMMON_USES = [
  createUse('url', {
    title: '碰一下打开网页',
    caption: '点餐、问卷、好评、说明书',
  }),
  createUse('phone', {
    title: '挪车电话',
    caption: '碰一下就能拨号',
    icon: 'car',
  }),
  createUse('wifi', {
    title: '访客 Wi-Fi',
    caption: '安卓碰一下连网，iPhone 扫二维码',
    minByteCount: WIFI_MIN_BYTE_COUNT,
  }),
  createUse('contact', {
    title: '电子名片',
    caption: '安卓碰一下保存，iPhone 扫二维码',
    minByteCount: 120,
    fullByteCount: CONTACT_FULL_BYTE_COUNT,
    shortageCaption: '内容较多时需要 NTAG215',
  }),
];

/** @type {TagUse[]} */
export const OTHER_USES = [
  createUse('miniProgram', {
    title: '打开微信小程序',
    caption: '需要小程序开发者提供的链接',
  }),
  createUse('sms', {
    title: '报修短信',
    caption: '号码和内容都已填好，只差点发送',
  }),
  createUse('bluetooth', {
    title: '连接蓝牙音箱',
    caption: '安卓碰一下配对',
  }),
  createUse('text', {
    title: '留一段文字',
    caption: '收纳清单、保养记录，用橙签扫描查看',
  }),
];

/**
 * @param {number} availableByteCount The tag's write limit; Infinity if it is unknown.
 * @returns {TagUse[]} The common uses that fit, with the caption for that capacity.
 */
export function listFittingUses(availableByteCount) {
  return COMMON_USES.filter(
    ({minByteCount = 0}) => availableByteCount >= minByteCount,
  ).map(use =>
    availableByteCount < use.fullByteCount
      ? {...use, caption: use.shortageCaption}
      : use,
  );
}

/** Says what a tag whose write limit is `availableByteCount` can hold. */
export function describeCapacity(availableByteCount) {
  if (availableByteCount < WIFI_MIN_BYTE_COUNT) {
    return '只够放一个短网址或电话';
  }
  if (availableByteCount < CONTACT_FULL_BYTE_COUNT) {
    return '够放一个网址、电话或 Wi-Fi';
  }
  return availableByteCount < SEVERAL_RECORDS_BYTE_COUNT
    ? '够放一张完整的名片，或几条记录'
    : '够放一张名片，再加上好几条记录';
}
