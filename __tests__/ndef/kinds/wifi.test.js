import {Buffer} from 'buffer';
import {
  createRecord,
  decodeMessage,
  encodeMessage,
  getShareText,
} from '../../../src/ndef';
import {TNF} from '../../../src/ndef/framing';
import {decodeRecord} from '../foreignRecords';

const NETWORK = {
  ssid: '小橙',
  auth: 'wpa2',
  password: 'latte123',
  hidden: false,
};

function createAttribute(id, value) {
  const bytes = Buffer.from(value);
  return [0x10, id, 0, bytes.length, ...bytes];
}

function decodeCredential({
  ssid = 'Cafe',
  key = '',
  authentication,
  encryption,
}) {
  const credential = [
    ...createAttribute(0x27, key),
    ...createAttribute(0x0f, [0, encryption]),
    ...createAttribute(0x45, ssid),
    ...createAttribute(0x03, [0, authentication]),
  ];
  return decodeRecord(
    TNF.media,
    'application/vnd.wfa.wsc',
    createAttribute(0x0e, credential),
  );
}

describe('reading', () => {
  test.each([
    ['WPA', 0x02, 0x04, 'latte123', 'wpa2'],
    ['WPA2 and SAE', 0x60, 0x08, 'latte123', 'wpa2'],
    ['SAE', 0x40, 0x08, 'latte123', 'wpa3'],
    ['unset authentication and a key', 0, 0, 'latte123', 'wpa2'],
    ['unset authentication and no key', 0, 0, '', 'open'],
  ])(
    'reads a network with %s',
    (description, authentication, encryption, key, expected) => {
      expect(
        decodeCredential({authentication, encryption, key}).data.auth,
      ).toBe(expected);
    },
  );

  test.each([
    ['WEP', {authentication: 0x01, encryption: 0x02, key: 'abcde'}],
    [
      'WEP without its encryption',
      {authentication: 0x01, encryption: 0, key: 'abcde'},
    ],
    ['shared-key', {authentication: 0x04, encryption: 0x01}],
    ['enterprise', {authentication: 0x10, encryption: 0x08}],
    ['GBK-named', {authentication: 0x01, encryption: 0x01, ssid: [0xd6, 0xd0]}],
    ['unnamed', {authentication: 0x01, encryption: 0x01, ssid: ''}],
  ])('%s networks are unknown', (description, credential) => {
    expect(decodeCredential(credential).kind).toBe('unknown');
  });

  test('drops the NUL terminator of a key', () => {
    const credential = {
      authentication: 0x20,
      encryption: 0x08,
      key: 'latte123\0',
    };
    expect(decodeCredential(credential).data.password).toBe('latte123');
  });
});

describe('writing', () => {
  const hiddenWpa3Network = {...NETWORK, auth: 'wpa3', hidden: true};

  test('keeps WPA3 and hidden in data', () => {
    expect(createRecord('wifi', hiddenWpa3Network).data).toEqual(
      hiddenWpa3Network,
    );
  });

  test('writes a hidden WPA3 network as WPA2', () => {
    const bytes = encodeMessage([createRecord('wifi', hiddenWpa3Network)]);
    expect(decodeMessage(bytes)[0].data).toEqual(NETWORK);
  });

  test.each([
    [{}, 'WIFI:S:小橙;T:WPA;P:latte123;;'],
    [{auth: 'open'}, 'WIFI:S:小橙;T:nopass;;'],
    [{auth: 'wpa3'}, 'WIFI:S:小橙;T:SAE;P:latte123;;'],
    [{hidden: true}, 'WIFI:S:小橙;T:WPA;P:latte123;H:true;;'],
    [{ssid: 'a;b', password: '\\:,"'}, 'WIFI:S:a\\;b;T:WPA;P:\\\\\\:\\,\\";;'],
  ])('shares a network with %j as %s', (overrides, expected) => {
    expect(getShareText(createRecord('wifi', {...NETWORK, ...overrides}))).toBe(
      expected,
    );
  });
});
