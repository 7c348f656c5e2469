import {Buffer} from 'buffer';
import {MAX_QR_BYTE_COUNT, createRecord, encodeMessage} from '../../src/ndef';
import {FOREIGN_CONTACT, FOREIGN_RECORDS} from './foreignRecords';

const createUrl = url => createRecord('url', {url});
const createText = text => createRecord('text', {text, lang: 'zh'});

const MENU_URL = createUrl('https://example.com/menu');
const CAFE_WIFI = createRecord('wifi', {
  ssid: '小橙咖啡',
  auth: 'wpa2',
  password: 'orange2027',
  hidden: false,
});
const CONTACT = createRecord('contact', {
  name: '林小橙',
  phone: '13800138000',
  email: 'xiaocheng@example.com',
  org: '小橙咖啡',
});
const UNKNOWN_RECORD = {
  rawTnf: 4,
  rawType: 'example.com:locker',
  rawId: '',
  rawPayload: Buffer.from([0x01, 0x2a, 0xc0, 0xde]).toString('base64'),
};
const LONG_TEXT = '春天的橙花开满山坡，风里都是清甜的味道。'.repeat(100);
// Three bytes a character, then ASCII up to the limit.
const DENSEST_QR_TEXT =
  LONG_TEXT.slice(0, MAX_QR_BYTE_COUNT / 3) + 'z'.repeat(MAX_QR_BYTE_COUNT % 3);

const RECORDS = {
  cafe: [MENU_URL, CAFE_WIFI],
  url: [createUrl('https://example.com')],
  contact: [CONTACT],
  note: [createText('会议室 3A，投影仪遥控器在抽屉里')],
  allKinds: [
    MENU_URL,
    createText('欢迎光临小橙咖啡'),
    createRecord('facetime', {
      handle: 'xiaocheng@example.com',
      audioOnly: false,
    }),
    createRecord('sms', {number: '13800138000', body: '我想预订今晚的座位'}),
    createRecord('phone', {number: '+8613800138000'}),
    CONTACT,
    createRecord('email', {
      to: 'hello@example.com',
      subject: '咨询',
      body: '你好',
    }),
    CAFE_WIFI,
    createRecord('bluetooth', {
      mac: 'A4:C1:38:5F:20:9B',
      deviceName: '小橙音箱',
    }),
    createRecord('androidApp', {packageName: 'com.tencent.mm'}),
    UNKNOWN_RECORD,
  ],
  foreignContact: [FOREIGN_CONTACT],
  foreignRecords: FOREIGN_RECORDS,
  densestQrCode: [createText(DENSEST_QR_TEXT)],
  unsafeLinks: [
    // eslint-disable-next-line no-script-url
    createUrl('javascript:alert(1)'),
    createUrl('exampleapp://pay?amount=100'),
    createUrl('https://bank.example.com@example.net/login'),
  ],
  longContent: [
    createText(LONG_TEXT),
    createUrl(
      `https://example.com/search?${'keyword=orange&'.repeat(40)}page=1`,
    ),
  ],
  manyRecords: Array.from({length: 20}, (_, index) =>
    createUrl(`https://example.com/table/${index + 1}`),
  ),
};

export function getSampleMessage(name) {
  return encodeMessage(RECORDS[name]);
}
