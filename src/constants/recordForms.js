import {RECORD_KINDS} from './recordKinds';

/** The label, icon and colour of each key of RECORD_FORMS. */
export const RECORD_FORM_TILES = {
  ...RECORD_KINDS,
  miniProgram: {label: '微信小程序', icon: 'wechat', color: 'green'},
};

/** The type picker's sections, by what a tap on the tag should do. */
export const RECORD_FORM_GROUPS = [
  {title: '打开网页或应用', formKinds: ['url', 'miniProgram', 'androidApp']},
  {title: '连接设备或留言', formKinds: ['wifi', 'bluetooth', 'text']},
  {
    title: '联系我',
    formKinds: ['contact', 'phone', 'sms', 'email', 'facetime'],
  },
];
