import {Buffer} from 'buffer';
import {formatHex} from '../utils/bytes';
import {truncateLink, truncateText} from '../utils/text';

const WIFI_AUTH_LABELS = {open: '无密码', wpa2: 'WPA2', wpa3: 'WPA3'};
const APP_NAMES = new Map([['com.tencent.mm', '微信']]);
const PREVIEW_BYTE_COUNT = 24;
const SUMMARY_LENGTH = 30;

function joinLines(values) {
  return values.filter(Boolean).join('\n');
}

function getPayloadFields(data, {rawPayload}) {
  const payload = Buffer.from(rawPayload, 'base64');
  const preview = formatHex(payload.subarray(0, PREVIEW_BYTE_COUNT), ' ');
  const ellipsis = payload.length > PREVIEW_BYTE_COUNT ? ' …' : '';
  return [
    {label: '大小', value: `${payload.length} 字节`},
    {label: '数据', value: preview + ellipsis, isCode: true},
  ];
}

/**
 * How each record kind is shown. `getMainValue` gives the main value; `getFields`
 * the others, as `{label, value, isSecret}`; `getQualifiers` words that follow
 * the label; `getCopyText` what Copy takes instead of the QR text. `action` is
 * the card's main button, and `tapVerb` what a phone offers on touching the tag.
 */
export const RECORD_KINDS = {
  url: {
    label: '网址',
    icon: 'link-variant',
    color: 'blue',
    getMainValue: ({url}) => url,
    action: {label: '打开', icon: 'open-in-new'},
    tapVerb: '打开链接',
    qrCaption: '用相机扫一扫即可打开',
  },
  text: {
    label: '文本',
    icon: 'text',
    color: 'slate',
    getMainValue: ({text}) => text,
  },
  wifi: {
    label: 'Wi-Fi',
    icon: 'wifi',
    color: 'teal',
    getMainValue: ({ssid}) => ssid,
    getQualifiers: ({auth, hidden}) => [
      WIFI_AUTH_LABELS[auth],
      hidden && '隐藏网络',
    ],
    getFields: ({password}) => [
      {label: '密码', value: password, isSecret: true},
    ],
    getCopyText: ({ssid, password}) => password ?? ssid,
    action: {label: '加入 Wi-Fi', icon: 'wifi-plus'},
    tapVerb: '加入 Wi-Fi',
    qrCaption: '用相机扫一扫即可加入 Wi-Fi',
  },
  contact: {
    label: '联系人',
    icon: 'account-box-outline',
    color: 'violet',
    getMainValue: ({name}) => name,
    getFields: ({phone, email, org, title, website}) => [
      {label: '电话', value: phone},
      {label: '邮箱', value: email},
      {label: '公司', value: org},
      {label: '职位', value: title},
      {label: '网站', value: website},
    ],
    getCopyText: ({name, phone, email, org, title, website}) =>
      joinLines([name, phone, email, org, title, website]),
    action: {label: '添加联系人', icon: 'account-plus-outline'},
    tapVerb: '添加联系人',
    qrCaption: '用相机扫一扫即可添加联系人',
  },
  phone: {
    label: '电话',
    icon: 'phone-outline',
    color: 'green',
    getMainValue: ({number}) => number,
    getCopyText: ({number}) => number,
    action: {label: '拨打', icon: 'phone-outline'},
    tapVerb: '拨打',
  },
  sms: {
    label: '短信',
    icon: 'message-text-outline',
    color: 'sky',
    getMainValue: ({number}) => number,
    getFields: ({body}) => [{label: '内容', value: body}],
    getCopyText: ({number, body}) => joinLines([number, body]),
    action: {label: '发短信', icon: 'message-text-outline'},
    tapVerb: '发短信给',
  },
  email: {
    label: '邮件',
    icon: 'email-outline',
    color: 'pink',
    getMainValue: ({to}) => to,
    getFields: ({subject, body}) => [
      {label: '主题', value: subject},
      {label: '正文', value: body},
    ],
    getCopyText: ({to, subject, body}) => joinLines([to, subject, body]),
    action: {label: '写邮件', icon: 'email-outline'},
    tapVerb: '写邮件给',
  },
  facetime: {
    label: 'FaceTime',
    icon: 'video-outline',
    color: 'lime',
    getMainValue: ({handle}) => handle,
    getQualifiers: ({audioOnly}) => [audioOnly ? '语音' : '视频'],
    getCopyText: ({handle}) => handle,
    action: {label: '呼叫', icon: 'video-outline'},
    tapVerb: '用 FaceTime 呼叫',
  },
  bluetooth: {
    label: '蓝牙',
    icon: 'bluetooth',
    color: 'indigo',
    getMainValue: ({mac, deviceName}) => deviceName || mac,
    getFields: ({mac, deviceName}) => [
      {label: '地址', value: deviceName && mac},
    ],
    hint: '请在系统的蓝牙设置中找到这个设备并配对。',
    tapVerb: '配对蓝牙设备',
  },
  androidApp: {
    label: '安卓应用',
    icon: 'android',
    color: 'green',
    getMainValue: ({packageName}) => APP_NAMES.get(packageName) ?? packageName,
    getFields: ({packageName}) => [
      {label: '包名', value: APP_NAMES.has(packageName) && packageName},
    ],
    hint: '安卓手机碰到标签时会打开这个应用。',
  },
  unknown: {
    label: '其他记录',
    icon: 'code-braces',
    color: 'slate',
    getFields: getPayloadFields,
    hint: '橙签不认识这种记录，但保存和写入时会原样保留。',
  },
};

/** Returns the main value of `record` as it was written. */
function getMainValue({kind, data, rawType}) {
  return RECORD_KINDS[kind].getMainValue?.(data) ?? rawType;
}

/**
 * Returns the main value of `record` on one line of at most `maxLength` code
 * points; never empty. A link is cut in the middle, so that links which differ
 * at the end stay distinct.
 */
export function getRecordTitle(record, maxLength = Infinity) {
  const line =
    getMainValue(record)
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim() || RECORD_KINDS[record.kind].label;
  return record.kind === 'url'
    ? truncateLink(line.replace(/^https?:\/\/(?=.)/i, ''), maxLength)
    : truncateText(line, maxLength);
}

/** Returns the title of `record` at the length that a list row shows. */
export function getRecordSummary(record) {
  return getRecordTitle(record, SUMMARY_LENGTH);
}

/** Returns the kind's label, followed by qualifiers such as WPA2. */
export function getRecordCaption({kind, data}) {
  const {label, getQualifiers} = RECORD_KINDS[kind];
  return [label, ...(getQualifiers?.(data) ?? [])].filter(Boolean).join(' · ');
}

/** Returns the non-empty values of `record` other than the main one. */
export function getRecordFields(record) {
  const fields = RECORD_KINDS[record.kind].getFields?.(record.data, record);
  return (fields ?? []).filter(({value}) => value);
}

// The bytes of an unknown record may be a Wi-Fi password too.
function getPublicFields(record) {
  return getRecordFields(record).filter(
    ({isSecret, isCode}) => !isSecret && !isCode,
  );
}

/** Returns every value that the card of `record` shows, without Wi-Fi passwords. */
export function getRecordSearchText(record) {
  const values = getPublicFields(record).map(({value}) => value);
  return joinLines([getMainValue(record), ...values]);
}

/**
 * Returns all of `record` as labelled lines, without Wi-Fi passwords. A link or
 * text has no label, so that its spreadsheet cell can be used as it is.
 */
export function getRecordExportText(record) {
  const isLabelled = record.kind !== 'url' && record.kind !== 'text';
  const prefix = isLabelled ? `${getRecordCaption(record)}：` : '';
  return joinLines([
    prefix + getMainValue(record),
    ...getPublicFields(record).map(({label, value}) => `${label}：${value}`),
  ]);
}

/** The tiles of the type picker, by their key in RECORD_FORMS. */
export const RECORD_FORM_TILES = {
  ...Object.fromEntries(
    Object.entries(RECORD_KINDS).filter(([kind]) => kind !== 'unknown'),
  ),
  miniProgram: {label: '微信小程序', icon: 'wechat', color: 'green'},
};
