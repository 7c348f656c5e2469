import {joinExtension} from '../ndef/phoneNumber';
import {
  WIFI_AUTH_LABELS,
  formatPhoneNumber,
  getContactFields,
  getPayloadFields,
} from './recordFields';

const APP_NAMES = new Map([['com.tencent.mm', '微信']]);

function describeOtherEntries(count, noun) {
  return count
    ? `这条记录里另有 ${count} ${noun}，橙签不显示，但会原样保留。`
    : undefined;
}

function getWifiRemark({auth, password, otherNetworkCount}) {
  return auth === 'open' && password
    ? '标签把这个网络标为无密码，却又带了一个密码。'
    : describeOtherEntries(otherNetworkCount, '个网络');
}

/**
 * How each record kind is shown. The functions take the record's `data`.
 * - `getMainValue`, and `getFields` for the other values.
 * - `getQualifiers`: words that follow the label.
 * - `getRemark`: a caption under the values.
 * - `getCopyText`: what Copy takes, if not every value.
 * - `action`: the card's main button.
 * - `tapVerb`: what a phone offers on touching the tag.
 */
export const RECORD_KINDS = {
  url: {
    label: '网址',
    icon: 'link-variant',
    color: 'blue',
    getMainValue: ({url}) => url,
    getCopyText: ({url}) => url,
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
    getRemark: getWifiRemark,
    getCopyText: ({ssid, password}) => password ?? ssid,
    action: {label: '加入 Wi-Fi', icon: 'wifi-plus'},
    tapVerb: '加入 Wi-Fi',
    qrCaption: '用相机扫一扫即可加入 Wi-Fi',
  },
  contact: {
    label: '名片',
    icon: 'account-box-outline',
    color: 'violet',
    getMainValue: ({name}) => name,
    getFields: getContactFields,
    getRemark: ({otherCardCount}) =>
      describeOtherEntries(otherCardCount, '张名片'),
    action: {label: '存入通讯录', icon: 'account-plus-outline'},
    tapVerb: '保存名片',
    qrCaption: '用相机扫一扫即可存入通讯录',
  },
  phone: {
    label: '电话',
    icon: 'phone-outline',
    color: 'green',
    getMainValue: formatPhoneNumber,
    getCopyText: ({number, extension}) => joinExtension(number, extension),
    action: {label: '拨打', icon: 'phone-outline'},
    tapVerb: '拨打',
  },
  sms: {
    label: '短信',
    icon: 'message-text-outline',
    color: 'sky',
    getMainValue: ({number}) => number,
    getFields: ({body}) => [{label: '内容', value: body}],
    action: {label: '发短信', icon: 'message-text-outline'},
    tapVerb: '发短信给',
  },
  email: {
    label: '邮件',
    icon: 'email-outline',
    color: 'pink',
    getMainValue: ({to}) => to,
    getFields: ({cc, bcc, subject, body}) => [
      {label: '抄送', value: cc},
      {label: '密送', value: bcc},
      {label: '主题', value: subject},
      {label: '正文', value: body},
    ],
    action: {label: '写邮件', icon: 'email-outline'},
    tapVerb: '写邮件给',
  },
  facetime: {
    label: 'FaceTime',
    icon: 'video-outline',
    color: 'lime',
    getMainValue: ({handle}) => handle,
    getQualifiers: ({audioOnly}) => [audioOnly ? '语音' : '视频'],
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
    getQualifiers: ({isLowEnergy}) => [isLowEnergy && '低功耗'],
    getCopyText: ({mac}) => mac,
    getRemark: () => '请在系统的蓝牙设置中找到这个设备并配对。',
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
    getCopyText: ({packageName}) => packageName,
    getRemark: () => '安卓手机碰到标签时会打开这个应用。',
  },
  unknown: {
    label: '其他记录',
    icon: 'code-braces',
    color: 'slate',
    getFields: getPayloadFields,
    getRemark: () => '橙签不认识这种记录，但保存和写入时会原样保留。',
  },
};
