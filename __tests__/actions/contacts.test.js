import {
  createTestActions,
  createPendingPromise,
  rejectCall,
} from '../support/createTestActions';

const NAME_ONLY = {name: '林晓'};

async function getFormContact(platform, data) {
  const {actions, device} = createTestActions({platform});
  await actions.addContact({...NAME_ONLY, ...data});
  return device.events[0].detail.contact;
}

test('the form opens with every field', async () => {
  const contact = await getFormContact('android', {
    phone: '01055550100',
    phoneLabel: 'work',
    phoneExtension: '802',
    phone2: '13800138000',
    phone2Label: 'mobile',
    email: 'lin@example.cn',
    emailLabel: 'work',
    email2: 'lin@example.com',
    org: '山间咖啡',
    title: '店长',
    website: 'https://example.cn',
    address: '示例路 1 号',
    wechat: 'lin_xiao',
    note: '周一休息',
  });
  expect(contact).toMatchObject({
    givenName: '林晓',
    displayName: '林晓',
    company: '山间咖啡',
    jobTitle: '店长',
    phoneNumbers: [
      {label: 'work', number: '01055550100,802'},
      {label: 'mobile', number: '13800138000'},
    ],
    emailAddresses: [
      {label: 'work', email: 'lin@example.cn'},
      {label: 'other', email: 'lin@example.com'},
    ],
    urlAddresses: [{url: 'https://example.cn'}],
    postalAddresses: [{street: '示例路 1 号'}],
    imAddresses: [{service: '微信', username: 'lin_xiao'}],
    note: '周一休息',
  });
});

test.each([
  ['android', '01055550100', '', 'other'],
  ['android', '13800138000', '', 'mobile'],
  ['android', '01055550100', 'fax', 'work fax'],
  ['android', '01055550100', '前台', '前台'],
  ['ios', '01055550100', '', '其他'],
  ['ios', '+8613800138000', '', 'mobile'],
  ['ios', '01055550100', 'work', '工作'],
])(
  'on %s, %s with label %j is added as %s',
  async (platform, phone, phoneLabel, label) => {
    const contact = await getFormContact(platform, {phone, phoneLabel});
    expect(contact.phoneNumbers).toEqual([{label, number: phone}]);
  },
);

test('missing fields add no entries', async () => {
  const {actions, device} = createTestActions();
  await actions.addContact(NAME_ONLY);
  expect(device.events[0].detail.contact).toMatchObject({
    phoneNumbers: [],
    emailAddresses: [],
    urlAddresses: [],
  });
});

test('a denied permission on iOS opens no form', async () => {
  const {actions, device} = createTestActions({
    platform: 'ios',
    isPermissionDenied: true,
  });
  expect(await actions.addContact(NAME_ONLY)).toBe('denied');
  expect(device.events).toEqual([]);
});

test('limited access on iOS opens the form', async () => {
  const {actions, libraries} = createTestActions({platform: 'ios'});
  libraries.contacts.requestPermission = async () => 'limited';
  expect(await actions.addContact(NAME_ONLY)).toBe('opened');
});

test('Android needs no permission', async () => {
  const {actions} = createTestActions({
    platform: 'android',
    isPermissionDenied: true,
  });
  expect(await actions.addContact(NAME_ONLY)).toBe('opened');
});

test('the action resolves while the form is still open', async () => {
  const {actions, libraries} = createTestActions();
  libraries.contacts.openContactForm = createPendingPromise;
  expect(await actions.addContact(NAME_ONLY)).toBe('opened');
});

test('a form that cannot open is a failure', async () => {
  const {actions, libraries} = createTestActions();
  libraries.contacts.openContactForm = rejectCall;
  expect(await actions.addContact(NAME_ONLY)).toBe('failed');
});
