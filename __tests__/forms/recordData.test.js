import {
  createRecordsFromForm,
  getFormValues,
  getRecordData,
  RECORD_FORMS,
  validateFormValues,
} from '../../src/forms';

test('a new form starts with its defaults', () => {
  expect(getFormValues(RECORD_FORMS.wifi.fields)).toEqual({
    ssid: '',
    auth: 'wpa2',
    password: '',
    hidden: false,
  });
});

test('existing data replaces the defaults', () => {
  expect(getFormValues(RECORD_FORMS.sms.fields, {number: '110'})).toEqual({
    number: '110',
    body: '',
  });
});

test('empty optional fields are omitted', () => {
  const values = getFormValues(RECORD_FORMS.contact.fields, {
    name: '林小橙',
    org: ' ',
  });
  expect(getRecordData('contact', values)).toStrictEqual({name: '林小橙'});
});

test('an empty SMS body is kept', () => {
  expect(getRecordData('sms', {number: '110', body: ''})).toEqual({
    number: '110',
    body: '',
  });
});

test('an open network drops the password typed earlier', () => {
  const values = {
    ssid: 'Cafe',
    auth: 'open',
    password: 'latte123',
    hidden: false,
  };
  expect(getRecordData('wifi', values)).toEqual({
    ssid: 'Cafe',
    auth: 'open',
    hidden: false,
  });
});

test('new text is in Chinese', () => {
  expect(getRecordData('text', {text: '你好'}).lang).toBe('zh');
});

test('a record form gives one record of repaired data', () => {
  expect(createRecordsFromForm('url', {url: 'a.cn/{n}'})).toMatchObject([
    {kind: 'url', data: {url: 'https://a.cn/{n}'}},
  ]);
});

test('the mini-program preset gives its link, then WeChat', () => {
  const url = 'weixin://dl/business/?t=Akeatr890b';
  expect(createRecordsFromForm('miniProgram', {url})).toMatchObject([
    {kind: 'url', data: {url}},
    {kind: 'androidApp', data: {packageName: 'com.tencent.mm'}},
  ]);
});

test.each(Object.keys(RECORD_FORMS))(
  'an empty %s form gives records to measure',
  kind => {
    expect(
      createRecordsFromForm(kind, getFormValues(RECORD_FORMS[kind].fields)),
    ).not.toHaveLength(0);
  },
);

describe('validateFormValues', () => {
  test('returns the first invalid field with its message', () => {
    expect(
      validateFormValues('contact', {name: '林', phone2: '12', email: 'lin'}),
    ).toMatchObject({
      field: {name: 'phone2', label: '电话 2（选填）'},
      message: expect.stringContaining('目前 2 个'),
    });
  });

  test('returns null for values that repair makes valid', () => {
    expect(
      validateFormValues('phone', {number: '１３８ 0013 8000'}),
    ).toBeNull();
  });

  test('names the options of a choice', () => {
    expect(
      validateFormValues('wifi', {ssid: 'Cafe', auth: 'WEP'}).message,
    ).toBe('安全性只能是“无密码”“WPA2”“WPA3”之一');
  });
});

test('a choice is repaired from its label', () => {
  expect(
    getRecordData('contact', {name: '林', phone: '110', phoneLabel: ' 工作'})
      .phoneLabel,
  ).toBe('work');
});
