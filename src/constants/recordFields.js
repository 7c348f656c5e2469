import {Buffer} from 'buffer';
import {getContactEmails, getContactPhones} from '../ndef/numberedFields';
import {formatHex} from '../utils/bytes';

/**
 * One labelled row of a record's card.
 *
 * @typedef {object} RecordField
 * @property {string} label
 * @property {string} [value] A row without one is not shown.
 * @property {boolean} [isSecret] Masked, and never searched or exported.
 * @property {boolean} [isCode] Raw bytes, which may hold a secret too.
 */

export const WIFI_AUTH_LABELS = {
  open: '无密码',
  wpa2: 'WPA2',
  wpa3: 'WPA3',
  wep: 'WEP',
  enterprise: '企业网',
};
export const CONTACT_LABELS = {
  mobile: '手机',
  work: '工作',
  home: '住宅',
  fax: '传真',
};

const PREVIEW_BYTE_COUNT = 24;
const VCARD_PROPERTY_LABELS = {
  ADR: '地址',
  ANNIVERSARY: '纪念日',
  BDAY: '生日',
  CATEGORIES: '分类',
  FN: '姓名',
  GENDER: '性别',
  GEO: '位置',
  IMPP: '聊天账号',
  KEY: '密钥',
  LABEL: '地址',
  LOGO: '标志',
  N: '姓名',
  NICKNAME: '昵称',
  NOTE: '备注',
  ORG: '公司',
  PHOTO: '照片',
  ROLE: '职责',
  SOUND: '读音',
  TITLE: '职位',
  TZ: '时区',
  URL: '网站',
  'X-PHONETIC-FIRST-NAME': '名的拼音',
  'X-PHONETIC-LAST-NAME': '姓的拼音',
  'X-SOCIALPROFILE': '社交账号',
  'X-WECHAT': '微信号',
};

export function formatPhoneNumber({number, extension}) {
  return extension ? `${number} 转 ${extension}` : number;
}

/** Returns the Chinese for a standard label, or the writer's own label as it is. */
export function translateContactLabel(label) {
  return Object.hasOwn(CONTACT_LABELS, label) ? CONTACT_LABELS[label] : label;
}

function getEntryLabel(label, noun) {
  const isAdjective = label === 'work' || label === 'home';
  return isAdjective
    ? CONTACT_LABELS[label] + noun
    : translateContactLabel(label) || noun;
}

/** @returns {RecordField[]} */
export function getContactFields(data) {
  return [
    ...getContactPhones(data).map(phone => ({
      label: getEntryLabel(phone.label, '电话'),
      value: formatPhoneNumber(phone),
    })),
    ...getContactEmails(data).map(({address, label}) => ({
      label: getEntryLabel(label, '邮箱'),
      value: address,
    })),
    {label: '公司', value: data.org},
    {label: '职位', value: data.title},
    {label: '网站', value: data.website},
    {label: '地址', value: data.address},
    {label: '微信号', value: data.wechat},
    {label: '备注', value: data.note},
    ...(data.otherFields ?? []).map(({name, value}) => ({
      label: VCARD_PROPERTY_LABELS[name] ?? name.replace(/^X-/, ''),
      value: value ?? '标签里有，这里无法显示',
    })),
  ];
}

/** @returns {RecordField[]} */
export function getPayloadFields(data, {rawPayload}) {
  const payload = Buffer.from(rawPayload, 'base64');
  const preview = formatHex(payload.subarray(0, PREVIEW_BYTE_COUNT), ' ');
  const ellipsis = payload.length > PREVIEW_BYTE_COUNT ? ' …' : '';
  return [
    {label: '大小', value: `${payload.length} 字节`},
    {label: '数据', value: preview + ellipsis, isCode: true},
  ];
}
