import {
  findRepeatedName,
  getRegisterOptions,
} from '../../src/forms/registerForm';

test.each([
  ['客房', [], '01'],
  ['客房', ['客房 10', '客房 09', '客房 2'], '11'],
  ['客房', ['客房007'], '008'],
  ['room', ['Ｒｏｏｍ 99'], '100'],
  ['客房', ['客房 3 楼 05', '大厅 07', '客房'], '01'],
  ['', ['04', '客房 09', '13800138000'], '05'],
])('the prefix %j after %j starts at %s', (namePrefix, names, firstNumber) => {
  expect(getRegisterOptions({namePrefix, firstNumber: ''}, names)).toEqual({
    namePrefix,
    firstNumber,
  });
});

test('a typed first number is kept', () => {
  const values = {namePrefix: '客房', firstNumber: '２０１'};

  expect(getRegisterOptions(values, ['客房 301']).firstNumber).toBe('201');
});

test.each([
  ['201', '客房 301'],
  ['302', '客房 302'],
  ['303', undefined],
])('a series from %s first repeats %s', (firstNumber, expectedName) => {
  const names = ['客房 302', '客房 101', '客房 301'];

  expect(findRepeatedName({namePrefix: '客房', firstNumber}, names)).toBe(
    expectedName,
  );
});
