import {
  RECORD_FORMS,
  createRecordsFromForm,
  fillFieldValues,
  getEditValues,
  isTextField,
  validateFormValues,
} from '../../src/forms';
import {restoreRecord} from '../../src/ndef';
import {hasPlaceholder} from '../../src/ndef/placeholder';

const VALID_VALUES = {
  url: {url: 'https://a.cn'},
  text: {text: '甲'},
  wifi: {ssid: 'Cafe', password: 'latte123'},
  contact: {
    name: '林',
    phone: '111',
    phone2: '222',
    phone3: '333',
    phone4: '444',
    phone5: '555',
    email: 'a@a.cn',
    email2: 'b@a.cn',
  },
  phone: {number: '110'},
  sms: {number: '110'},
  email: {to: 'a@a.cn'},
  facetime: {handle: '110'},
  bluetooth: {mac: '00:1A:7D:DA:71:13'},
  androidApp: {packageName: 'com.example'},
  miniProgram: {url: 'wxaurl.cn/a'},
};
const TEXT_FIELDS = Object.entries(RECORD_FORMS).flatMap(
  ([formKind, {fields}]) =>
    fields.filter(isTextField).map(({name}) => [formKind, name]),
);

describe.each(['{n}', '｛n｝'])('the placeholder %s', placeholder => {
  test.each(TEXT_FIELDS)('is valid in %s.%s', (formKind, name) => {
    const values = {...VALID_VALUES[formKind], [name]: placeholder};
    expect(validateFormValues(formKind, values)).toBeNull();
  });

  test.each(TEXT_FIELDS)(
    'stays in %s.%s of a restored draft',
    (formKind, name) => {
      const values = {...VALID_VALUES[formKind], [name]: placeholder};
      const [record] = createRecordsFromForm(formKind, values);
      expect(hasPlaceholder([record])).toBe(true);
      expect(restoreRecord(record)).toEqual(record);
    },
  );
});

test.each([
  ['phone', {number: '138 0013 80{n}'}, '07', {number: '13800138007'}],
  [
    'phone',
    {number: '010-5555', extension: '8{n}'},
    '０２',
    {number: '0105555', extension: '802'},
  ],
  ['email', {to: 'room{n}@a.cn'}, '12', {to: 'room12@a.cn'}],
  ['bluetooth', {mac: '00-1a-7d-da-71-{n}'}, '0f', {mac: '00:1A:7D:DA:71:0F'}],
  ['url', {url: 'a.cn/?t={n}'}, 'A&1', {url: 'https://a.cn/?t=A%261'}],
  ['url', {url: '{n}'}, 'a.cn/?t=1', {url: 'https://a.cn/?t=1'}],
])(
  'a %s draft of %j filled with %j is repaired',
  (formKind, values, replacement, expected) => {
    expect(validateFormValues(formKind, values)).toBeNull();
    const draft = restoreRecord(createRecordsFromForm(formKind, values)[0]);

    const filledValues = fillFieldValues(
      RECORD_FORMS[formKind].fields,
      getEditValues(draft),
      replacement,
    );

    expect(createRecordsFromForm(formKind, filledValues)[0].data).toEqual(
      expected,
    );
  },
);

test.each([
  ['phone', {number: 'tel{n}'}],
  ['email', {to: '{n}@'}],
  ['url', {url: 'htp://a.cn/{n}'}],
])(
  'a %s template that no value makes valid is refused: %j',
  (formKind, values) => {
    expect(validateFormValues(formKind, values)).not.toBeNull();
  },
);

test.each([
  ['phone', {number: '138{n}'}, false],
  ['url', {url: '{n}'}, false],
  ['url', {url: 'a.cn/{n}'}, true],
  ['text', {text: '{n}'}, true],
])('taken literally, %s %j has isValid=%s', (formKind, values, isValid) => {
  expect(validateFormValues(formKind, values, {isLiteral: true}) === null).toBe(
    isValid,
  );
});
