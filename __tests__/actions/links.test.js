import {getLinkPolicy} from '../../src/ndef';
import {
  createTestActions,
  createPendingPromise,
  rejectCall,
} from '../support/createTestActions';

const PAGE_URL = 'https://example.cn/menu';
const BLOCKED_URLS = [
  ...['javascript', 'data', 'file', 'content', 'intent'].map(
    scheme => `${scheme}:x`,
  ),
  'InTeNt://scan',
  '  file:///data',
  '\u0001intent://x',
  'java\tscript:alert(1)',
  'da\nta:text/html,x',
];
const INCOMPLETE_URLS = ['', 'menu', '/menu', 'hello. world'];
const createUrlRecord = url => ({kind: 'url', data: {url}});

describe('getLinkPolicy', () => {
  test.each([
    PAGE_URL,
    'http://example.cn',
    ' HTTPS://example.cn',
    'www.example.cn/a',
    '//example.cn',
    'example.cn:8080/a',
    '192.168.1.1',
  ])('sends %j to the browser', url => {
    expect(getLinkPolicy(url)).toBe('browser');
  });

  test.each(['weixin://dl/business', 'tel:10086', 'httpx://a'])(
    'asks before opening %j',
    url => {
      expect(getLinkPolicy(url)).toBe('confirm');
    },
  );

  test.each(INCOMPLETE_URLS)('classifies %j as incomplete', url => {
    expect(getLinkPolicy(url)).toBe('incomplete');
  });

  test.each(BLOCKED_URLS)('blocks %j', url => {
    expect(getLinkPolicy(url)).toBe('blocked');
  });
});

describe('a web link', () => {
  const record = createUrlRecord(PAGE_URL);
  const browserEvents = [{type: 'browser', detail: {url: PAGE_URL}}];
  const linkEvents = [{type: 'link', detail: {url: PAGE_URL}}];

  test('opens in the in-app browser', async () => {
    const {actions, device} = createTestActions();
    expect(await actions.openRecord(record)).toBe('opened');
    expect(device.events).toEqual(browserEvents);
  });

  test('opens with a lower-case scheme and no surrounding spaces', async () => {
    const {actions, device} = createTestActions();
    await actions.openRecord(createUrlRecord(' HTTPS://example.cn/menu '));
    expect(device.events).toEqual(browserEvents);
  });

  test('opens over HTTPS when it has no scheme', async () => {
    const {actions, device} = createTestActions();
    await actions.openRecord(createUrlRecord('example.cn/menu'));
    expect(device.events).toEqual(browserEvents);
  });

  test('opens again after the browser closes', async () => {
    const {actions, device} = createTestActions();
    await actions.openRecord(record);
    await actions.openRecord(record);
    expect(device.events).toHaveLength(2);
  });

  test('resolves while the browser is still open', async () => {
    const {actions, libraries} = createTestActions();
    libraries.inAppBrowser.open = createPendingPromise;
    expect(await actions.openRecord(record)).toBe('opened');
  });

  test('falls back to Linking without an in-app browser', async () => {
    const {actions, device, libraries} = createTestActions();
    libraries.inAppBrowser.isAvailable = async () => false;
    await actions.openRecord(record);
    expect(device.events).toEqual(linkEvents);
  });

  test('falls back to Linking when the in-app browser fails', async () => {
    const {actions, device, libraries} = createTestActions();
    libraries.inAppBrowser.open = rejectCall;
    await actions.openRecord(record);
    expect(device.events).toEqual(linkEvents);
  });

  test('has no handler on an Android phone without a browser', async () => {
    const {actions} = createTestActions({
      platform: 'android',
      hasUrlHandler: false,
    });
    expect(await actions.openRecord(record)).toBe('noHandler');
  });
});

test.each([...BLOCKED_URLS, ...INCOMPLETE_URLS])(
  'the URL %j never leaves the app',
  async url => {
    const {actions, device} = createTestActions();
    expect(await actions.openRecord(createUrlRecord(url))).toBe('blocked');
    expect(device.events).toEqual([]);
  },
);

test.each([
  ['url', {url: 'weixin://dl/Business'}, 'weixin://dl/Business'],
  ['phone', {number: '+8610086'}, 'tel:+8610086'],
  ['phone', {number: '10086', extension: '802'}, 'tel:10086,802'],
  ['email', {to: 'a@b.cn', cc: 'c@b.cn'}, 'mailto:a@b.cn?cc=c%40b.cn'],
  ['email', {to: 'a@b.cn', subject: 'x&y'}, 'mailto:a@b.cn?subject=x%26y'],
])('a %s record opens in its app', async (kind, data, url) => {
  const {actions, device} = createTestActions();
  expect(await actions.openRecord({kind, data})).toBe('opened');
  expect(device.events).toEqual([{type: 'link', detail: {url}}]);
});

test.each([
  ['ios', 'sms:10086&body=a%3Fbody%3Db'],
  ['android', 'sms:10086?body=a%3Fbody%3Db'],
])('an SMS uses the form that %s reads', async (platform, url) => {
  const {actions, device} = createTestActions({platform});
  await actions.openRecord({
    kind: 'sms',
    data: {number: '10086', body: 'a?body=b'},
  });
  expect(device.events).toEqual([{type: 'link', detail: {url}}]);
});

test.each([
  ['ios', 'opened'],
  ['android', 'noHandler'],
])('FaceTime on %s gives %s', async (platform, outcome) => {
  const {actions} = createTestActions({platform});
  const record = {kind: 'facetime', data: {handle: 'a@b.cn', audioOnly: true}};
  expect(await actions.openRecord(record)).toBe(outcome);
});

test('a call without a phone app has no handler', async () => {
  const {actions} = createTestActions({hasUrlHandler: false});
  const record = {kind: 'phone', data: {number: '10086'}};
  expect(await actions.openRecord(record)).toBe('noHandler');
});
