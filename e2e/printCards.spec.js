const {expect, test} = require('@playwright/test');
const {createCards, createCardsHtml} = require('../src/export/cards');
const {MAX_QR_BYTE_COUNT, createRecord, getQrText} = require('../src/ndef');
const {decodeQrCode} = require('./support/qrCode');

// A4 in CSS pixels, drawn at about the 300 dpi of an office printer.
const A4_VIEWPORT = {width: 794, height: 1123};
const MM_PER_PIXEL = 25.4 / 96;
const MIN_MODULE_MM = 0.6;

const createText = length =>
  createRecord('text', {text: 'a'.repeat(length), lang: 'zh'});

// In the order of the pages: denser codes come last. The lengths of the texts
// are the limits of each card size.
const SAVED_TAGS = [
  ...Array.from({length: 9}, (_, index) => ({
    name: '橙'.repeat(20 + index * 2),
    records: [
      createRecord('url', {url: `https://order.example.cn/t?a=${index}&b=桌`}),
    ],
  })),
  {name: '<b>=1+1</b> &amp; 04123456E12345', records: [createText(412)]},
  {
    name: '访客 Wi-Fi 🍊',
    records: [
      createRecord('wifi', {
        ssid: '小橙;咖啡',
        auth: 'wpa2',
        password: 'a"b<c>123',
      }),
    ],
  },
  {
    name: '名片',
    records: [createRecord('contact', {name: '林小橙', phone: '13800138000'})],
  },
  ...Array(4).fill({name: '橙'.repeat(40), records: [createText(1125)]}),
  {name: '最长', records: [createText(MAX_QR_BYTE_COUNT)]},
];

test.use({viewport: A4_VIEWPORT, deviceScaleFactor: 3});

test.beforeEach(async ({page}) => {
  await page.emulateMedia({media: 'print'});
  await page.setContent(await createCardsHtml(createCards(SAVED_TAGS)));
});

test("every card's QR code decodes to its tag's content", async ({page}) => {
  const texts = [];
  for (const card of await page.locator('figure').all()) {
    texts.push(decodeQrCode(await card.screenshot()));
  }

  expect(texts).toEqual(SAVED_TAGS.map(({records}) => getQrText(records[0])));
});

test('every name is printed as typed', async ({page}) => {
  await expect(page.locator('h2')).toHaveText(SAVED_TAGS.map(({name}) => name));
});

test(`a module of every code is at least ${MIN_MODULE_MM} mm wide`, async ({
  page,
}) => {
  const moduleWidths = await page
    .locator('svg')
    .evaluateAll(codes =>
      codes.map(code => code.clientWidth / code.viewBox.baseVal.width),
    );

  expect(Math.min(...moduleWidths) * MM_PER_PIXEL).toBeGreaterThanOrEqual(
    MIN_MODULE_MM,
  );
});

test('no page of cards overflows its sheet of A4', async ({page}) => {
  const pdf = await page.pdf({format: 'A4'});

  const sheetCount = pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
  expect(sheetCount).toBe(await page.locator('section').count());
});
