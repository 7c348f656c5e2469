import {Buffer} from 'buffer';
import {createRecord, getShareText} from '../../../src/ndef';
import {TNF} from '../../../src/ndef/framing';
import {decodeRecord} from '../foreignRecords';

function decodeVcard(...bodyParts) {
  return decodeRecord(
    TNF.media,
    'text/vcard',
    'BEGIN:VCARD\r\n',
    ...bodyParts,
    '\r\nEND:VCARD',
  );
}

describe('writing', () => {
  test('writes a compact vCard 3.0', () => {
    const data = {name: '林小橙', title: '店长', website: 'https://a.cn/1,2'};
    expect(getShareText(createRecord('contact', data))).toBe(
      'BEGIN:VCARD\r\nVERSION:3.0\r\nN:林小橙\r\nFN:林小橙\r\nTITLE:店长\r\nURL:https://a.cn/1,2\r\nEND:VCARD\r\n',
    );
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
    expect(record.data).toEqual({name: 'Ann'});
  });

  test('accepts a media type with parameters', () => {
    const record = decodeRecord(
      TNF.media,
      'Text/VCard; charset=utf-8',
      'FN:Ann',
    );
    expect(record.kind).toBe('contact');
  });

  test.each([
    ['a declared GBK name', 'FN;CHARSET=GBK;QUOTED-PRINTABLE:=C2=A5'],
    ['an undeclared GBK name', 'FN;QUOTED-PRINTABLE:=D6=D0'],
    ['no name, organisation or address', 'VERSION:3.0'],
  ])('a card with %s is unknown', (description, body) => {
    expect(decodeVcard(body).kind).toBe('unknown');
  });
});

describe('sharing', () => {
  test('keeps properties that the app has no field for', () => {
    expect(getShareText(decodeVcard('FN:Ann\r\nBDAY:2000-01-01'))).toContain(
      'BDAY:2000-01-01',
    );
  });

  test('rebuilds a card that is not UTF-8', () => {
    const record = decodeVcard(
      Buffer.from('FN;CHARSET=ISO-8859-1:René', 'latin1'),
    );
    expect(getShareText(record)).toContain('\r\nFN:René\r\n');
  });
});
