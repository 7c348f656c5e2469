import {Buffer} from 'buffer';
import fc from 'fast-check';
import {formatHex} from '../../src/utils/bytes';

/** Options that make a property test repeatable and quick. */
export const PROPERTY_OPTIONS = {seed: 213, numRuns: 200};

// Weighted towards the characters that are syntax in a URI, vCard or QR string.
const character = fc.oneof(
  fc.constantFrom(...' \n\\;,:"&=?#%+/@n20橙😀'),
  fc.string({unit: 'grapheme', minLength: 1, maxLength: 1}),
);
const text = fc.string({unit: character, minLength: 1, maxLength: 30});
const trimmedText = text.map(value => value.trim()).filter(Boolean);
const number = fc.stringMatching(/^\+?\d{3,19}$/);
const address = fc.emailAddress();
const extension = fc.stringMatching(/^\d{1,5}$/);
const label = fc.constantFrom('mobile', 'work', 'home');
const url = fc.webUrl({withQueryParameters: true, withFragments: true});
const ssid = text.filter(value => Buffer.byteLength(value) <= 32);
const hidden = fc.constant(false);

function createDataArbitrary(required, optional = {}) {
  return fc.record(
    {...required, ...optional},
    {requiredKeys: Object.keys(required), noNullPrototype: true},
  );
}

/** For each record kind, an arbitrary of the `data` that a tag can hold. */
export const DATA_ARBITRARIES = {
  url: createDataArbitrary({url}),
  text: createDataArbitrary({text, lang: fc.constantFrom('zh', 'en-US')}),
  phone: createDataArbitrary({number}, {extension}),
  sms: createDataArbitrary({number, body: fc.oneof(fc.constant(''), text)}),
  email: createDataArbitrary(
    {to: address},
    {cc: address, subject: text, body: text},
  ),
  facetime: createDataArbitrary({
    handle: fc.oneof(number, address),
    audioOnly: fc.boolean(),
  }),
  contact: fc.oneof(
    createDataArbitrary(
      {name: trimmedText},
      {
        phone: number,
        email: address,
        org: trimmedText,
        title: trimmedText,
        website: url,
        address: trimmedText,
        wechat: trimmedText,
        note: trimmedText,
      },
    ),
    createDataArbitrary(
      {name: trimmedText, phone: number, phone2: number, email: address},
      {
        phoneLabel: label,
        phoneExtension: extension,
        phone2Label: label,
        phone2Extension: extension,
        email2: address,
      },
    ),
  ),
  wifi: fc.oneof(
    createDataArbitrary({ssid, auth: fc.constant('open'), hidden}),
    createDataArbitrary({
      ssid,
      auth: fc.constant('wpa2'),
      password: text,
      hidden,
    }),
  ),
  bluetooth: createDataArbitrary(
    {
      mac: fc
        .uint8Array({minLength: 6, maxLength: 6})
        .map(bytes => formatHex(bytes, ':')),
    },
    {deviceName: text},
  ),
  androidApp: createDataArbitrary({
    packageName: fc.stringMatching(/^[a-z]\w{0,8}(\.[a-z]\w{0,8}){1,3}$/),
  }),
};
