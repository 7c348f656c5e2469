import {
  createRecord,
  decodeMessage,
  encodeMessage,
  getShareText,
} from '../../../src/ndef';
import {createAttribute, decodeCredential} from '../foreignRecords';

const NETWORK = {
  ssid: '小橙',
  auth: 'wpa2',
  password: 'latte123',
  hidden: false,
};

describe('reading', () => {
  test.each([
    ['WPA', 0x02, 0x04, 'latte123', 'wpa2'],
    ['WPA2 and SAE', 0x60, 0x08, 'latte123', 'wpa2'],
    ['SAE', 0x40, 0x08, 'latte123', 'wpa3'],
    ['WEP', 0x01, 0x02, 'abcde', 'wep'],
    ['a shared key', 0x04, 0x01, 'abcde', 'wep'],
    ['WPA enterprise', 0x08, 0x04, '', 'enterprise'],
    ['WPA2 enterprise', 0x10, 0x08, '', 'enterprise'],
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

  const WPA2 = {authentication: 0x20, encryption: 0x08, key: 'latte123'};

  test('keeps the key of a network marked open', () => {
    const {data} = decodeCredential({
      ...WPA2,
      authentication: 0x01,
      encryption: 0x01,
    });
    expect(data).toMatchObject({auth: 'open', password: 'latte123'});
  });

  test('keeps the key when the SSID is not UTF-8', () => {
    const {data} = decodeCredential({...WPA2, ssid: [0x41, 0xd6, 0xd0]});
    expect(data).toMatchObject({ssid: 'A\ufffd\ufffd', password: 'latte123'});
  });

  test('ignores a truncated attribute after the credential', () => {
    const record = decodeCredential({
      ...WPA2,
      trailingBytes: [0x10, 0x49, 0, 9, 1],
    });
    expect(record.data.ssid).toBe('Cafe');
  });

  test('counts further credentials', () => {
    const trailingBytes = createAttribute(0x0e, createAttribute(0x45, 'Bar'));
    expect(
      decodeCredential({...WPA2, trailingBytes}).data.otherNetworkCount,
    ).toBe(1);
  });

  test('a network without an SSID is unknown', () => {
    expect(decodeCredential({...WPA2, ssid: ''}).kind).toBe('unknown');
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
    [{auth: 'wep'}, 'WIFI:S:小橙;T:WEP;P:latte123;;'],
    [{auth: 'enterprise'}, null],
    [{ssid: '\ufffd'}, null],
    [{hidden: true}, 'WIFI:S:小橙;T:WPA;P:latte123;H:true;;'],
    [{ssid: 'a;b', password: '\\:,"'}, 'WIFI:S:a\\;b;T:WPA;P:\\\\\\:\\,\\";;'],
  ])('shares a network with %j as %s', (overrides, expected) => {
    expect(getShareText(createRecord('wifi', {...NETWORK, ...overrides}))).toBe(
      expected,
    );
  });
});
