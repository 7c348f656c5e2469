// Records in forms that other apps write and this one does not.
import {Buffer} from 'buffer';
import {TNF, joinRecords} from '../../src/ndef/framing';
import {createRawRecord, getRawFields} from '../../src/ndef/rawRecord';
import {ATTRIBUTE, encodeAttributes} from '../../src/ndef/wsc';
import {parseHex} from '../../src/utils/bytes';

const createTypedRecord = (tnf, name, payload) =>
  createRawRecord({tnf, name}, Buffer.from(payload));
const createUri = uri => createTypedRecord(TNF.wellKnown, 'U', `\0${uri}`);

function createNetwork(ssid, authentication, key) {
  const credential = encodeAttributes([
    {type: ATTRIBUTE.ssid, value: Buffer.from(ssid)},
    {type: ATTRIBUTE.authentication, value: [0, authentication]},
    {type: ATTRIBUTE.networkKey, value: Buffer.from(key)},
  ]);
  return createTypedRecord(
    TNF.media,
    'application/vnd.wfa.wsc',
    encodeAttributes([{type: ATTRIBUTE.credential, value: credential}]),
  );
}

const VCARD_LINES = [
  'BEGIN:VCARD',
  'VERSION:3.0',
  'N:陈;远山;;;',
  'FN:陈远山',
  'ORG:远山设计;市场部',
  'TITLE:总监',
  'TEL;TYPE=WORK:010-55550100 x802',
  'TEL;TYPE=CELL:138 0013 8000',
  'TEL;TYPE=WORK,FAX:010-55550199',
  'EMAIL;TYPE=WORK:chen@example.cn',
  'EMAIL:yuanshan@example.com',
  'ADR;TYPE=WORK:;;示例路 1 号;北京;;100000;',
  'IMPP;X-SERVICE-TYPE=WeChat:x-apple:yuanshan_chen',
  'NOTE:周二、周四在上海\\n急事请打手机',
  'BDAY:1988-05-12',
  'END:VCARD',
];
const GBK_SSID = parseHex('BFCDCCFC2D3547');

export const FOREIGN_CONTACT = getRawFields(
  createTypedRecord(TNF.media, 'text/x-vcard', VCARD_LINES.join('\r\n')),
);

export const FOREIGN_RECORDS = [
  createUri('www.example.com/menu'),
  createTypedRecord(
    TNF.wellKnown,
    'Sp',
    joinRecords([
      createUri('tel:+86(0)10-55550100;ext=802'),
      createTypedRecord(TNF.wellKnown, 'T', '\x02zh物业前台'),
    ]),
  ),
  createUri('mailto:desk@example.cn?cc=chen@example.cn&subject=报修'),
  createNetwork(GBK_SSID, 0x20, 'keting2027'),
  createNetwork('仓库', 0x04, 'a1b2c'),
  createNetwork('Campus', 0x10, ''),
  createNetwork('茶室', 0x01, 'longjing88'),
  createTypedRecord(
    TNF.media,
    'application/vnd.bluetooth.le.oob',
    parseHex('081B9B205F38C1A4000709E58FB0E781AF'),
  ),
  createTypedRecord(TNF.media, 'text/plain', '三号会议室'),
].map(getRawFields);
