import {Buffer} from 'buffer';
import {createRecord, getShareText} from '../../../src/ndef';
import {TNF} from '../../../src/ndef/framing';
import {decodeRecord, decodeVcard} from '../foreignRecords';

describe('writing', () => {
  test('writes a compact vCard 3.0', () => {
    const data = {name: '林小橙', title: '店长', website: 'https://a.cn/1,2'};
    expect(getShareText(createRecord('contact', data))).toBe(
      'BEGIN:VCARD\r\nVERSION:3.0\r\nN:林小橙\r\nFN:林小橙\r\nTITLE:店长\r\nURL:https://a.cn/1,2\r\nEND:VCARD\r\n',
    );
  });

  test('writes labels, extensions and the other fields', () => {
    const record = createRecord('contact', {
      name: 'Ann',
      phone: '111',
      phoneLabel: 'work',
      phoneExtension: '8',
      phone2: '222',
      address: '1 Main St',
      wechat: 'ann_1',
      note: 'a\nb',
    });
    expect(getShareText(record).split('\r\n').slice(4, -2)).toEqual([
      'TEL;TYPE=WORK:111,8',
      'TEL:222',
      'ADR:;;1 Main St;;;;',
      'X-WECHAT:ann_1',
      'NOTE:a\\nb',
    ]);
  });

  test('escapes text that looks like another property', () => {
    const record = createRecord('contact', {name: 'A;B\nTEL:110'});
    expect(getShareText(record)).toContain('FN:A\\;B\\nTEL:110\r\n');
  });
});

describe('reading', () => {
  test.each([
    ['N:林;小橙;;;', '林小橙'],
    ['N:Lee;Ann;B.;Dr.;', 'Dr. Ann B. Lee'],
    ['FN:\r\nN:Lee', 'Lee'],
    ['ORG:小橙咖啡;市场部', '小橙咖啡 市场部'],
    ['fn;X-LABEL="a:b":Ann', 'Ann'],
    ['FN;QUOTED-PRINTABLE:=E6=A9=\r\n=99', '橙'],
    ['FN;CHARSET=ISO-8859-1;QUOTED-PRINTABLE:Ren=E9', 'René'],
    ['FN;CHARSET=GBK;QUOTED-PRINTABLE:=D6=D0', '中'],
    ['FN;CHARSET=GB18030;QUOTED-PRINTABLE:=D5=5C', '誠'],
    ['FN;CHARSET=Big5:Ann', 'Ann'],
    ['PHOTO;ENCODING=b:AA==\r\nFN:Ann', 'Ann'],
  ])('takes the name from %j', (body, expected) => {
    expect(decodeVcard(body).data.name).toBe(expected);
  });

  test('unfolds a line that splits a character', () => {
    expect(decodeVcard('FN:', [0xe6], '\r\n ', [0xa9, 0x99]).data.name).toBe(
      '橙',
    );
  });

  test.each([
    ['the first number', 'TEL:222\r\nTEL:111'],
    ['the preferred number', 'TEL:111\r\nTEL;TYPE=cell,pref:222'],
    ['the lowest PREF', 'TEL;PREF=2:111\r\nTEL;PREF=1:222'],
    ['a voice number over a fax', 'TEL;FAX:111\r\nTEL:222'],
    ['the number of a tel URI', 'TEL;VALUE=uri:tel:2-22;ext=1'],
  ])('takes %s', (description, lines) => {
    expect(decodeVcard('FN:Ann\r\n', lines).data.phone).toBe('222');
  });

  test('does not mix in a second card', () => {
    const record = decodeVcard('FN:Ann\r\nEND:VCARD\r\nBEGIN:VCARD\r\nTEL:111');
    expect(record.data).toEqual({name: 'Ann', otherCardCount: 1});
  });

  test('accepts a media type with parameters', () => {
    const record = decodeRecord(
      TNF.media,
      'Text/VCard; charset=utf-8',
      'FN:Ann',
    );
    expect(record.kind).toBe('contact');
  });

  test('uses the charset of the media type', () => {
    const record = decodeRecord(
      TNF.media,
      'text/vcard;charset=gb2312',
      'FN:',
      [0xd6, 0xd0],
    );
    expect(record.data.name).toBe('中');
  });

  test('a value that is not UTF-8 does not hide the others', () => {
    expect(decodeVcard('FN:', [0xd6, 0xd0], '\r\nTEL:111').data).toEqual({
      name: '\ufffd\ufffd',
      phone: '111',
    });
  });

  test('a card with no name, organisation or address is unknown', () => {
    expect(decodeVcard('VERSION:3.0').kind).toBe('unknown');
  });

  test.each([
    [
      'TEL;WORK;VOICE:010-111 x802\r\nTEL;TYPE=cell:222',
      {
        phone: '010111',
        phoneLabel: 'work',
        phoneExtension: '802',
        phone2: '222',
        phone2Label: 'mobile',
      },
    ],
    ['TEL:111;ext=8', {phone: '111', phoneExtension: '8'}],
    ['TEL:111 / 222', {phone: '111 / 222'}],
    ['TEL;TYPE="work,fax":111', {phone: '111', phoneLabel: 'fax'}],
    [
      'item1.TEL:111\r\nitem1.X-ABLabel:前台',
      {phone: '111', phoneLabel: '前台'},
    ],
    [
      'item1.TEL:111\r\nitem1.X-ABLabel:_$!<Mobile>!$_',
      {phone: '111', phoneLabel: 'mobile'},
    ],
    [
      'EMAIL;HOME:a@c.cn\r\nEMAIL;PREF:b@c.cn',
      {email: 'b@c.cn', email2: 'a@c.cn', email2Label: 'home'},
    ],
    [
      'ADR:;3 层;示例路 1 号;北京;北京;100000;中国',
      {address: '中国北京示例路 1 号3 层 100000'},
    ],
    [
      'ADR:;;1 Main St;Springfield;IL;62701;',
      {address: '1 Main St, Springfield, IL, 62701'},
    ],
    ['IMPP;X-SERVICE-TYPE=微信:x-apple:ann_1', {wechat: 'ann_1'}],
    ['X-WEIXIN:ann_1', {wechat: 'ann_1'}],
    ['NOTE;QUOTED-PRINTABLE:a=0D=0Ab', {note: 'a\nb'}],
    [
      'PRODID:x\r\nBDAY:2000-01-01\r\nPHOTO;ENCODING=b:AA==',
      {
        otherFields: [
          {name: 'BDAY', value: '2000-01-01'},
          {name: 'PHOTO', value: null},
        ],
      },
    ],
  ])('reads the fields of %j', (lines, expected) => {
    expect(decodeVcard('FN:Ann\r\n', lines).data).toEqual({
      name: 'Ann',
      ...expected,
    });
  });
});

describe('sharing', () => {
  test('keeps a property that the card shows and the form lacks', () => {
    expect(getShareText(decodeVcard('FN:Ann\r\nBDAY:2000-01-01'))).toContain(
      'BDAY:2000-01-01',
    );
  });

  test.each([
    ['a photo', 'PHOTO;ENCODING=b:hidden'],
    ['an address book ID', 'UID:hidden'],
    ['a second card', 'END:VCARD\r\nBEGIN:VCARD\r\nFN:hidden'],
    ['a line that is not a property', 'hidden'],
  ])('omits %s, which the card does not show', (description, lines) => {
    expect(getShareText(decodeVcard('FN:Ann\r\n', lines))).toBe(
      'BEGIN:VCARD\r\nVERSION:3.0\r\nFN:Ann\r\nEND:VCARD\r\n',
    );
  });

  test('rebuilds a card that is not UTF-8', () => {
    const record = decodeVcard(
      Buffer.from('FN;CHARSET=ISO-8859-1:René', 'latin1'),
    );
    expect(getShareText(record)).toContain('\r\nFN:René\r\n');
  });
});
