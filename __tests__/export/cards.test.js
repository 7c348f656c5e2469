import {createCards, createCardsHtml} from '../../src/export/cards';
import {MAX_QR_BYTE_COUNT, createRecord} from '../../src/ndef';
import {createTextRecord} from '../support/storage';

const LINK_RECORD = createRecord('url', {url: 'https://example.cn'});
const APP_RECORD = createRecord('androidApp', {packageName: 'com.tencent.mm'});

/** Resolves to the number of cards on each page. */
async function countCardsByPage(records) {
  const html = await createCardsHtml(
    records.map(record => ({name: '桌', record})),
  );
  return html
    .split('<section>')
    .slice(1)
    .map(page => page.split('<figure').length - 1);
}

test('a card shows the first record that a code can hold', () => {
  const savedTag = {
    name: '桌',
    records: [APP_RECORD, LINK_RECORD, createTextRecord('a')],
  };

  expect(createCards([savedTag])).toEqual([{name: '桌', record: LINK_RECORD}]);
});

test.each([
  ['no record', []],
  // eslint-disable-next-line no-script-url
  ['a blocked link', [createRecord('url', {url: 'javascript:alert(1)'})]],
  ['too many bytes', [createTextRecord('a'.repeat(MAX_QR_BYTE_COUNT + 1))]],
])('a tag with %s gets no card', (_, records) => {
  expect(createCards([{name: '桌', records}])).toEqual([]);
});

test('a page holds nine short links', async () => {
  expect(await countCardsByPage(Array(20).fill(LINK_RECORD))).toEqual([
    9, 9, 2,
  ]);
});

test('a dense code gets a page of larger cards', async () => {
  const denseRecord = createTextRecord('a'.repeat(600));

  expect(
    await countCardsByPage([...Array(5).fill(denseRecord), LINK_RECORD]),
  ).toEqual([1, 4, 1]);
});

test('a name stays text', async () => {
  const html = await createCardsHtml([{name: '<b>&lt;', record: LINK_RECORD}]);

  expect(html).toContain('>&lt;b&gt;&amp;lt;</h2>');
});
