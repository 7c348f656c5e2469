import {IS_IOS, MEMBER, getButton, tap} from '../../support/app';
import {
  expectNoButton,
  expectNoText,
  expectText,
} from '../../support/assertions';
import {
  getPlan,
  listPayments,
  openPaywall,
  openSettings,
  restartInSettings,
  returnToForeground,
} from '../../support/membership';

const PENDING_NOTICE = /^年度会员正在等待批准/;
const SUSPENDED_NOTICE = /^年度会员已被 Google Play 暂停/;
const SUSPENDED = {...MEMBER, storePurchase: 'suspended'};

async function startPendingPurchase() {
  const phone = await openPaywall({billingMode: 'pending'});
  await tap(/^订阅/);
  return phone;
}

async function reopenPaywall() {
  await tap('关闭');
  await tap(/^写入/);
}

describe('a pending purchase', () => {
  test('continues to the composer once it is approved', async () => {
    const phone = await startPendingPurchase();
    expectText(PENDING_NOTICE);

    await phone.updateSettings({storePurchase: 'active'});

    expect(getButton('添加记录')).toBeOnTheScreen();
  });

  test('keeps a reopened Paywall from selling the other plan', async () => {
    await startPendingPurchase();

    await reopenPaywall();

    expectText(PENDING_NOTICE);
    expect(getPlan(/^每周会员/)).toBeDisabled();
    expectNoButton(/^订阅/);
  });

  test('shows in Settings after a restart', async () => {
    const phone = await startPendingPurchase();

    await restartInSettings(phone);

    expectText('购买正在等待批准');
  });

  test('is what a restore reports', async () => {
    await startPendingPurchase();

    await tap('恢复购买');

    expectText('购买还在等待批准');
  });
});

test('a Paywall reopened during a slow purchase shows that purchase', async () => {
  const phone = await openPaywall();
  phone.libraries.billing.purchase = () => new Promise(() => {});
  await tap(/^每周会员/, 'radio');
  await tap(/^订阅/);

  await reopenPaywall();

  expect(getPlan(/^每周会员/)).toBeChecked();
  expect(getButton(/^订阅/)).toBeDisabled();
});

if (IS_IOS) {
  test('a pending purchase can be requested again, for the same plan', async () => {
    const phone = await startPendingPurchase();

    await tap('再次请求批准');

    expect(listPayments(phone)).toEqual(['yearly', 'yearly']);
  });

  test('a transaction that has already expired does not start a membership', async () => {
    await openPaywall({billingMode: 'expiredTransaction'});

    await tap(/^订阅/);

    expectText(/^会员没有开通/);
    expectNoText('会员已开通');
    expect(getButton(/^订阅/)).toBeEnabled();
  });
} else {
  describe('a subscription on hold', () => {
    test("leads from the Paywall to Play's page for it", async () => {
      const phone = await openPaywall(SUSPENDED);
      expectText(SUSPENDED_NOTICE);

      await tap('前往 Google Play');

      expect(phone.getEvents('link')).toEqual([
        {url: expect.stringContaining('sku=app.chengqian.nfc.yearly')},
      ]);
    });

    test("leads from Settings to Play's page", async () => {
      const phone = await openSettings(SUSPENDED);

      await tap(/^会员已暂停/);

      expect(phone.getEvents('link')).toHaveLength(1);
    });

    test('is recognised when an old Play Store refuses to sell it again', async () => {
      const phone = await openPaywall({
        ...SUSPENDED,
        billingMode: 'oldPlayStore',
      });

      await tap(/^订阅/);
      await returnToForeground(phone);

      expectText(SUSPENDED_NOTICE);
    });

    test('continues to the composer once it is paid', async () => {
      const phone = await openPaywall(SUSPENDED);

      await phone.updateSettings({storePurchase: 'active'});

      expect(getButton('添加记录')).toBeOnTheScreen();
    });
  });
}
