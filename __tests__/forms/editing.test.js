import {
  canEditRecord,
  editRecord,
  getEditFields,
  getEditValues,
  validateEditValues,
} from '../../src/forms';
import {createRecord} from '../../src/ndef';
import {TNF} from '../../src/ndef/framing';
import {parseHex} from '../../src/utils/bytes';
import {
  createPoster,
  decodeCredential,
  decodeRecord,
  decodeUri,
  decodeVcard,
  getPayloadText,
} from '../ndef/foreignRecords';

const MIXED_MODE = {authentication: 0x22, encryption: 0x0c, key: 'latte123'};
const WEP = {authentication: 0x04, encryption: 0x02, key: 'a1b2c'};

const getEditedRecord = (record, values) => editRecord(record, values).record;

test('an unknown record cannot be edited', () => {
  expect(canEditRecord(decodeRecord(TNF.external, 'a.cn:b', [1]))).toBe(false);
});

test('edit values are flat, with one for each field of the form', () => {
  expect(getEditValues(decodeUri('mailto:a@c.cn?cc=b@c.cn'))).toEqual({
    to: 'a@c.cn',
    subject: '',
    body: '',
  });
});

test('a value that repair turns into the old one changes nothing', () => {
  const record = decodeUri('tel:010-5555');
  expect(getEditedRecord(record, {number: ' 010 5555'})).toBe(record);
});

describe('a value that the form would refuse', () => {
  const record = decodeVcard('FN:Ann\r\nTEL:111 / 222\r\nURL:a。cn');

  test('does not block another field', () => {
    expect(validateEditValues(record, {name: 'Bo'})).toBeNull();
  });

  test('is not repaired while untouched', () => {
    const values = {...getEditValues(record), name: 'Bo'};
    expect(getEditedRecord(record, values)).toEqual(
      decodeVcard('FN:Bo\r\nTEL:111 / 222\r\nURL:a。cn'),
    );
  });

  test('is validated once it is changed', () => {
    expect(validateEditValues(record, {phone: '111 / 223'}).field.name).toBe(
      'phone',
    );
  });

  test('is validated once a field that it depends on is changed', () => {
    expect(
      validateEditValues(decodeCredential(WEP), {auth: 'wpa2'}).field.name,
    ).toBe('password');
  });

  test('is offered as an option of its choice', () => {
    const [, {options}] = getEditFields(decodeCredential(WEP));
    expect(options.at(-1)).toEqual({value: 'wep', label: 'WEP'});
  });
});

describe('a URI', () => {
  test.each([
    [
      'tel:111;ext=8;phone-context=a.cn',
      {number: '222'},
      'tel:222;ext=8;phone-context=a.cn',
    ],
    ['tel:111;ext=8', {extension: ''}, 'tel:111'],
    ['tel:111', {extension: '8'}, 'tel:111,8'],
    ['sms:111&body=%D6%D0', {number: '222'}, 'sms:222&body=%D6%D0'],
    ['sms:111;x=1?y=2', {body: 'a&b'}, 'sms:111;x=1?y=2&body=a%26b'],
    ['sms:111?body=a', {body: ''}, 'sms:111'],
    ['smsto:111:a', {body: 'b '}, 'sms:111?body=b%20'],
    [
      'mailto:a@c.cn?cc=b@c.cn&subject=a&x=1',
      {subject: 'b'},
      'mailto:a@c.cn?cc=b@c.cn&subject=b&x=1',
    ],
    [
      'mailto:?to=a@c.cn&bcc=b@c.cn',
      {to: 'd@c.cn'},
      'mailto:d@c.cn?bcc=b@c.cn',
    ],
    ['facetime:111?x=1', {audioOnly: true}, 'facetime-audio:111?x=1'],
  ])('%s with %j becomes %s', (uri, values, expectedUri) => {
    const {rawPayload} = createRecord('url', {url: expectedUri});
    expect(getEditedRecord(decodeUri(uri), values).rawPayload).toBe(rawPayload);
  });

  test('in a poster keeps its titles and action', () => {
    expect(getEditedRecord(createPoster('geo:1,2'), {url: 'geo:3,4'})).toEqual(
      createPoster('geo:3,4'),
    );
  });

  describe('in the type field', () => {
    const record = decodeRecord(TNF.absoluteUri, 'https://a.cn', 'data');

    test('keeps the payload', () => {
      expect(editRecord(record, {url: 'https://b.cn'})).toEqual({
        record: decodeRecord(TNF.absoluteUri, 'https://b.cn', 'data'),
        droppedLabels: [],
      });
    });

    test('names the dropped payload when it exceeds the size of the field', () => {
      const url = `https://b.cn/${'a'.repeat(255)}`;
      expect(editRecord(record, {url})).toEqual({
        record: createRecord('url', {url}),
        droppedLabels: ['链接附带的数据'],
      });
    });
  });
});

describe('text', () => {
  test('keeps its language', () => {
    const record = decodeRecord(TNF.wellKnown, 'T', parseHex('82656E0041'));
    expect(getEditedRecord(record, {text: '橙'}).data).toEqual({
      text: '橙',
      lang: 'en',
    });
  });

  test('of a media type declares its new charset', () => {
    const record = decodeRecord(
      TNF.media,
      'text/plain;charset=gbk',
      [0xd6, 0xd0],
    );
    expect(getEditedRecord(record, {text: '橙'})).toEqual(
      decodeRecord(TNF.media, 'text/plain;charset=utf-8', '橙'),
    );
  });
});

describe('Wi-Fi', () => {
  test('keeps its flags, other attributes and an SSID that is not UTF-8', () => {
    const credential = {...MIXED_MODE, ssid: [0xd6, 0xd0], trailingBytes: [1]};
    expect(
      getEditedRecord(decodeCredential(credential), {password: 'mocha1234'}),
    ).toEqual(decodeCredential({...credential, key: 'mocha1234'}));
  });

  test('keeps WPA3 and hidden in data alone', () => {
    const record = decodeCredential(MIXED_MODE);
    const values = {auth: 'wpa3', hidden: true};
    expect(getEditedRecord(record, values)).toEqual({
      ...record,
      data: {...record.data, ...values},
    });
  });

  test('loses its key when it becomes open', () => {
    const record = getEditedRecord(decodeCredential(MIXED_MODE), {
      auth: 'open',
    });
    expect(getPayloadText(record)).not.toContain('latte123');
  });

  test('keeps the key of a network that was already marked open', () => {
    const record = decodeCredential({
      ...MIXED_MODE,
      authentication: 1,
      encryption: 1,
    });
    expect(getEditedRecord(record, {ssid: 'Bar'}).data.password).toBe(
      'latte123',
    );
  });
});

test.each([
  ['ep', '0E00060504030201020D04020841', '0F00070504030201020D0403094243'],
  ['le', '021C00081B06050403020101020941', '021C00081B0705040302010103094243'],
])('Bluetooth %s keeps its other entries', (variant, hex, expectedHex) => {
  const decodePayload = payloadHex =>
    decodeRecord(
      TNF.media,
      `application/vnd.bluetooth.${variant}.oob`,
      parseHex(payloadHex),
    );
  const values = {mac: '01:02:03:04:05:07', deviceName: 'BC'};
  expect(getEditedRecord(decodePayload(hex), values)).toEqual(
    decodePayload(expectedHex),
  );
});

describe('a vCard', () => {
  test.each([
    [
      'FN:Ann\r\nPHOTO;ENCODING=b:AA\r\n AA',
      {title: 'CEO'},
      'FN:Ann\r\nPHOTO;ENCODING=b:AA\r\n AA\r\nTITLE:CEO',
    ],
    [
      'N:Lee;Ann;;;\r\nFN:Ann Lee',
      {name: 'Bo Lee'},
      'N:Lee;Bo;;;\r\nFN:Bo Lee',
    ],
    ['N:林;小橙', {name: '欧阳小橙'}, 'N:欧阳;小橙'],
    [
      'FN:A\r\nADR;WORK:;;示例路1号;北京;;;',
      {address: '北京示例路2号'},
      'FN:A\r\nADR;WORK:;;示例路2号;北京;;;',
    ],
    ['ORG:Acme', {org: 'Apex'}, 'ORG:Apex\r\nN:Acme\r\nFN:Acme'],
    [
      'FN:A\r\nTEL;TYPE=work,pref:111',
      {phoneLabel: 'home'},
      'FN:A\r\nTEL;TYPE=HOME;TYPE=pref:111',
    ],
    [
      'FN:A\r\nTEL;VALUE=uri:tel:111;ext=8',
      {phone: '222'},
      'FN:A\r\nTEL;VALUE=uri:tel:222;ext=8',
    ],
    [
      'FN:A\r\na.TEL:111\r\na.X-ABLabel:Desk',
      {phone: '222'},
      'FN:A\r\na.TEL:222\r\na.X-ABLabel:Desk',
    ],
    [
      'FN:A\r\na.TEL:111\r\na.X-ABLabel:Desk',
      {phoneLabel: 'work'},
      'FN:A\r\na.TEL;TYPE=WORK:111',
    ],
    [
      'FN:A\r\na.TEL:111\r\na.X-ABLabel:Desk\r\nTEL:222',
      {phone: ''},
      'FN:A\r\nTEL:222',
    ],
    [
      'FN:A\r\nIMPP;X-SERVICE-TYPE=WeChat:x-apple:a',
      {wechat: 'b'},
      'FN:A\r\nIMPP;X-SERVICE-TYPE=WeChat:x-apple:b',
    ],
    [
      'VERSION:2.1\r\nFN;CHARSET=GBK;ENCODING=QUOTED-PRINTABLE:=D6=D0',
      {name: '橙'},
      'VERSION:2.1\r\nFN;CHARSET=UTF-8:橙',
    ],
    [
      'VERSION:2.1\r\nFN:A',
      {note: 'a=\nb'},
      'VERSION:2.1\r\nFN:A\r\nNOTE;ENCODING=QUOTED-PRINTABLE:a=3D=0D=0Ab',
    ],
    [
      'FN:A\r\nEND:VCARD\r\nBEGIN:VCARD\r\nFN:C',
      {name: 'B'},
      'FN:B\r\nEND:VCARD\r\nBEGIN:VCARD\r\nFN:C',
    ],
  ])('%j with %j becomes %j', (lines, values, expectedLines) => {
    expect(editRecord(decodeVcard(lines), values)).toEqual({
      record: decodeVcard(expectedLines),
      droppedLabels: [],
    });
  });

  test.each([
    ['N:Lee;Ann', {name: '王小橙'}, '姓和名的区分'],
    ['FN:A\r\nORG:Acme;Sales', {org: 'Apex'}, '公司和部门的区分'],
    [
      'FN:A\r\nADR:;;示例路;北京;;;',
      {address: '上海另一条街'},
      '地址里省、市、街道和邮编的区分',
    ],
  ])('%j with %j names what is dropped', (lines, values, expectedLabel) => {
    expect(editRecord(decodeVcard(lines), values).droppedLabels).toEqual([
      expectedLabel,
    ]);
  });
});
