import {SAMPLE_TAGS} from '../sampleTags';

function createSetting(name, title, labels) {
  return {name, title, options: Object.entries(labels)};
}

function createBooleanSetting(name, title, falseLabel, trueLabel) {
  const options = [
    [false, falseLabel],
    [true, trueLabel],
  ];
  return {name, title, options};
}

const DAY_MS = 24 * 60 * 60 * 1000;
const SCREEN_SIZES = ['320×568', '390×844', '430×932'];

/** The device settings that the panel offers; each option is [value, label]. */
export const PANEL_SETTINGS = [
  createSetting('platform', '系统', {ios: 'iOS', android: 'Android'}),
  {
    name: 'screenSize',
    title: '屏幕',
    options: SCREEN_SIZES.map(size => [size, size]),
  },
  createSetting('nfcState', 'NFC', {
    on: '开启',
    off: '关闭（仅 Android）',
    absent: '没有 NFC',
  }),
  createSetting('tagFault', '标签的动作', {
    none: '保持不动',
    removal: '写到一半移开',
    readRemoval: '读到一半移开',
    noTag: '不出现（60 秒超时）',
  }),
  createSetting('readerFault', 'NFC 读卡器（仅 iOS）', {
    none: '正常',
    terminated: '意外终止',
    busy: '系统忙',
  }),
  {
    name: 'tagDelayMs',
    title: '标签多久出现',
    options: [
      [100, '马上'],
      [1000, '1 秒'],
    ],
  },
  {
    name: 'commandDelayMs',
    title: '读写速度',
    options: [
      [10, '正常'],
      [300, '慢动作'],
    ],
  },
  {
    name: 'tagId',
    title: '靠近的标签',
    options: [
      ...Object.entries(SAMPLE_TAGS).map(([id, {label}]) => [id, label]),
      ['sticker1', '那卷贴纸的第 1 张'],
      ['sticker30', '那卷贴纸的第 30 张'],
      ['card1', '那叠卡片的第 1 张'],
    ],
  },
  createSetting('billingMode', '应用商店', {
    succeed: '成功',
    cancel: '用户取消',
    refuse: '拒绝付款',
    slow: '慢（3 秒）',
    unreachable: '连不上',
    pending: '等待批准',
    noStore: '没有商店',
    noLocalCopy: '离线时查不到购买',
    expiredTransaction: '返回已到期的订单（仅 iOS）',
    oldPlayStore: '旧版 Play 商店（仅 Android）',
  }),
  createSetting('storePurchase', '商店账户里的购买（恢复购买后生效）', {
    none: '没有',
    active: '有效',
    expired: '已到期',
    pending: '等待批准',
    suspended: '扣款失败，已暂停',
    refunded: '已退款',
    several: '多笔',
  }),
  {
    name: 'clockOffsetMs',
    title: '手机时间',
    options: [
      [0, '准确'],
      [30 * DAY_MS, '比商店快 30 天'],
    ],
  },
  createBooleanSetting('isWifiWithoutInternet', 'Wi-Fi', '能上网', '不能上网'),
  createBooleanSetting('isPermissionDenied', '权限与系统询问', '允许', '拒绝'),
  createBooleanSetting(
    'isStorageFailing',
    '数据库',
    '正常',
    '打不开，也写不进',
  ),
  createSetting('connectedSsid', '已连接的 Wi-Fi', {
    '': '没有',
    小橙咖啡: '小橙咖啡',
  }),
  createBooleanSetting('isAirplaneMode', '飞行模式', '关', '开'),
  createBooleanSetting('hasUrlHandler', '能打开链接的应用', '没有', '有'),
  createBooleanSetting(
    'isLegacyAndroid',
    'Android 版本',
    '11 及以上',
    '10 及以下',
  ),
];
