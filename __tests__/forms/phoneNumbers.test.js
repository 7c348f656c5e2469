import {
  RECORD_FORMS,
  getFormValues,
  getRecordData,
  validateField,
} from '../../src/forms';

function getError(kind, name, value) {
  const {fields} = RECORD_FORMS[kind];
  return validateField(
    fields.find(field => field.name === name),
    getFormValues(fields, {[name]: value}),
  );
}

test.each([
  ['138-0013-8000', '13800138000'],
  ['400-820-8820', '4008208820'],
  ['0755-8601-3388', '075586013388'],
  ['(0756) 123 4567', '07561234567'],
  ['8601-3388', '86013388'],
  ['+86-755-8601-3388', '+8675586013388'],
  ['0086 138 0013 8000', '008613800138000'],
  ['+1-415-555-0100', '+14155550100'],
  ['852-2123-4567', '85221234567'],
  ['+49 30 123456-78', '+493012345678'],
  ['17951-138-0013-8000', '1795113800138000'],
  ['1069-0000-1234-567', '106900001234567'],
  ['138-0013-{n}', '1380013{n}'],
])('the groups of %s are joined', (number, expected) => {
  expect(getRecordData('phone', {number})).toEqual({number: expected});
});

test.each([
  ['0755-86013388-8021', '8021'],
  ['０７５５－８６０１３３８８－８０２１', '8021'],
  ['(010) 5555 1234 – 802', '802'],
  ['0756-1234567-8', '8'],
  ['86013388-8021', '8021'],
  ['+86 (0)755 8601 3388-8021', '8021'],
  ['400-820-8820-123', '123'],
  ['13800138000-1234', '1234'],
  ['+1-415-555-0100-12', '12'],
  ['0755-86013388-{n}', '{n}'],
])('%s is refused for its extension %s', (number, extension) => {
  expect(getError('phone', 'number', number)).toContain(
    `如果 ${extension} 是分机号`,
  );
});

test.each([
  ['contact', 'phone'],
  ['contact', 'phone2'],
  ['sms', 'number'],
  ['facetime', 'handle'],
])('%s.%s refuses a hyphenated extension', (kind, name) => {
  expect(getError(kind, name, '0755-86013388-8021')).toContain('只填一个号码');
});

test.each([
  ['13800138000 13900139000', '13800138000'],
  ['13800138000/13900139000', '13800138000'],
  ['13800138000，13900139000', '13800138000'],
  ['86013388 86013389', '86013388'],
  ['0755-86013388 (8021)', '0755-86013388'],
])('%s is refused for what follows %s', (number, firstNumber) => {
  expect(getError('phone', 'number', number)).toBe(
    `这里只填一个号码，请删去 ${firstNumber} 后面的内容`,
  );
});
