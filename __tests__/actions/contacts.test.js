import {
  createTestActions,
  hangCall,
  rejectCall,
} from '../support/createTestActions';

const NAME_ONLY = {name: '林晓'};

test('the form opens with every field', async () => {
  const {actions, device} = createTestActions();
  await actions.addContact({
    name: '林晓',
    phone: '13800138000',
    email: 'lin@example.cn',
    org: '山间咖啡',
    title: '店长',
    website: 'https://example.cn',
  });
  expect(device.events[0].detail.contact).toEqual({
    givenName: '林晓',
    displayName: '林晓',
    company: '山间咖啡',
    jobTitle: '店长',
    phoneNumbers: [{label: 'mobile', number: '13800138000'}],
    emailAddresses: [{label: 'work', email: 'lin@example.cn'}],
    urlAddresses: [{label: 'homepage', url: 'https://example.cn'}],
  });
});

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

test('limited access on iOS is enough', async () => {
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
  libraries.contacts.openContactForm = hangCall;
  expect(await actions.addContact(NAME_ONLY)).toBe('opened');
});

test('a form that cannot open is a failure', async () => {
  const {actions, libraries} = createTestActions();
  libraries.contacts.openContactForm = rejectCall;
  expect(await actions.addContact(NAME_ONLY)).toBe('failed');
});
