import {createTestActions} from '../support/createTestActions';

const PLAY_STORE_URL = 'https://play.google.com/store/account/subscriptions';

test('copyText fills the clipboard', () => {
  const {actions, device} = createTestActions();
  actions.copyText('你好');
  expect(device.events).toEqual([{type: 'clipboard', detail: {text: '你好'}}]);
});

test.each([
  ['signalSuccess', 1],
  ['signalError', 2],
])('%s gives a haptic tap count of %i', (actionName, tapCount) => {
  const {actions, device} = createTestActions();
  actions[actionName]();
  expect(device.events).toEqual([{type: 'haptic', detail: {tapCount}}]);
});

test('the wake lock is held until its last release', () => {
  const {actions, device} = createTestActions();
  const releaseFirst = actions.keepScreenAwake();
  const releaseSecond = actions.keepScreenAwake();
  releaseFirst();
  releaseSecond();
  expect(device.events.map(event => event.detail.isActive)).toEqual([
    true,
    true,
    true,
    false,
  ]);
});

test("openAppSettings opens the app's page in Settings", async () => {
  const {actions, device} = createTestActions();
  expect(await actions.openAppSettings()).toBe('opened');
  expect(device.events).toEqual([{type: 'settings', detail: {screen: 'app'}}]);
});

test.each([
  ['ios', 'yearly', 'https://apps.apple.com/account/subscriptions'],
  [
    'android',
    'weekly',
    `${PLAY_STORE_URL}?sku=app.chengqian.nfc.weekly&package=app.chengqian.nfc`,
  ],
  ['android', null, PLAY_STORE_URL],
])(
  'subscription settings on %s for product %s open the store',
  async (platform, productId, url) => {
    const {actions, device} = createTestActions({platform});
    await actions.openSubscriptionSettings(productId);
    expect(device.events).toEqual([{type: 'link', detail: {url}}]);
  },
);

test('subscription settings fail without a store or browser', async () => {
  const {actions} = createTestActions({hasUrlHandler: false});
  expect(await actions.openSubscriptionSettings('weekly')).toBe('failed');
});
