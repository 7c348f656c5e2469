import {Buffer} from 'buffer';
import {formatHex} from '../utils/bytes';
import {truncateText} from '../utils/text';

const WIFI_AUTH_LABELS = {open: '无密码', wpa2: 'WPA2', wpa3: 'WPA3'};
const APP_NAMES = new Map([['com.tencent.mm', '微信']]);
const PREVIEW_BYTE_COUNT = 24;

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
 * How each record kind is shown. `getTitle` gives the main value; `getFields`
 * the others, as `{label, value, isSecret}`; `getQualifiers` words that follow
 * the label; `getCopyText` what Copy takes instead of the QR text. `action` is
 * the card's main button, and `tapVerb` what a phone offers on touching the tag.
 */
export const RECORD_KINDS = {
  url: {
    label: '网址',
    icon: 'link-variant',
    color: 'blue',
    getTitle: ({url}) => url.replace(/^https?:\/\//i, ''),
    action: {label: '打开', icon: 'open-in-new'},
    tapVerb: '打开链接',
    qrCaption: '用相机扫一扫即可打开',
  },
  text: {
    label: '文本',
    icon: 'text',
    color: 'slate',
    getTitle: ({text}) => text,
  },
  wifi: {
    label: 'Wi-Fi',
    icon: 'wifi',
    color: 'teal',
    getTitle: ({ssid}) => ssid,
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
    getTitle: ({name}) => name,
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
    getTitle: ({number}) => number,
    getCopyText: ({number}) => number,
    action: {label: '拨打', icon: 'phone-outline'},
    tapVerb: '拨打',
  },
  sms: {
    label: '短信',
    icon: 'message-text-outline',
    color: 'sky',
    getTitle: ({number}) => number,
    getFields: ({body}) => [{label: '内容', value: body}],
    getCopyText: ({number, body}) => joinLines([number, body]),
    action: {label: '发短信', icon: 'message-text-outline'},
    tapVerb: '发短信给',
  },
  email: {
    label: '邮件',
    icon: 'email-outline',
    color: 'pink',
    getTitle: ({to}) => to,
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
    getTitle: ({handle}) => handle,
    getQualifiers: ({audioOnly}) => [audioOnly ? '语音' : '视频'],
    getCopyText: ({handle}) => handle,
    action: {label: '呼叫', icon: 'video-outline'},
    tapVerb: '用 FaceTime 呼叫',
  },
  bluetooth: {
    label: '蓝牙',
    icon: 'bluetooth',
    color: 'indigo',
    getTitle: ({mac, deviceName}) => deviceName || mac,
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
    getTitle: ({packageName}) => APP_NAMES.get(packageName) ?? packageName,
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

/** Returns the main value of `record` on one line, cut to `maxLength`; never empty. */
export function getRecordTitle({kind, data, rawType}, maxLength = Infinity) {
  const {getTitle, label} = RECORD_KINDS[kind];
  const title = getTitle ? getTitle(data) : rawType;
  const line = title.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  return truncateText(line || label, maxLength);
}

/** The tiles of the type picker, by their key in RECORD_FORMS. */
export const RECORD_FORM_TILES = {
  ...Object.fromEntries(
    Object.entries(RECORD_KINDS).filter(([kind]) => kind !== 'unknown'),
  ),
  miniProgram: {label: '微信小程序', icon: 'wechat', color: 'green'},
};
