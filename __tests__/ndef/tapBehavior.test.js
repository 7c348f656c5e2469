import {createRecord, getTapBehavior} from '../../src/ndef';
import {TNF} from '../../src/ndef/framing';
import {createMessage, decodeRecord} from './foreignRecords';

const RECORDS = {
  link: createRecord('url', {url: 'https://example.com'}),
  customLink: createRecord('url', {url: 'myapp://home'}),
  wechatLink: createRecord('url', {url: 'weixin://dl/business/?t=a'}),
  phone: createRecord('phone', {number: '10086'}),
  facetime: createRecord('facetime', {handle: '10086', audioOnly: false}),
  text: createRecord('text', {text: '你好', lang: 'zh'}),
  contact: createRecord('contact', {name: '林小橙'}),
  wifi: createRecord('wifi', {ssid: 'Cafe', auth: 'open', hidden: false}),
  bluetooth: createRecord('bluetooth', {mac: '01:02:03:04:05:06'}),
  app: createRecord('androidApp', {packageName: 'com.tencent.mm'}),
  handover: decodeRecord(TNF.wellKnown, 'Hs', [0x12]),
  poster: decodeRecord(
    TNF.wellKnown,
    'Sp',
    createMessage(TNF.wellKnown, 'U', [4], 'a.cn'),
  ),
};

function getBehavior(names) {
  return getTapBehavior(names.map(name => RECORDS[name]));
}

test.each([
  [[], 'none', null],
  [['text', 'contact', 'wifi', 'bluetooth', 'app'], 'none', null],
  [['contact', 'phone', 'link'], 'open', 1],
  [['facetime'], 'open', 0],
  [['wechatLink', 'app'], 'open', 0],
  [['customLink', 'link'], 'none', null],
  [['poster', 'link'], 'open', 1],
])(
  'an iPhone that touches %j does "%s" on record %s',
  (names, action, recordIndex) => {
    expect(getBehavior(names).ios).toEqual({action, recordIndex});
  },
);

test.each([
  [[], 'none', null],
  [['contact', 'link'], 'open', 0],
  [['text', 'link'], 'show', 0],
  [['facetime'], 'show', 0],
  [['link', 'app', 'wifi'], 'open', 2],
  [['bluetooth', 'wifi'], 'open', 0],
  [['link', 'bluetooth'], 'open', 0],
  [['handover', 'bluetooth'], 'open', 1],
  [['wechatLink', 'app'], 'openApp', 1],
])(
  'an Android phone that touches %j does "%s" on record %s',
  (names, action, recordIndex) => {
    expect(getBehavior(names).android).toEqual({action, recordIndex});
  },
);
