import {Buffer} from 'buffer';
import QRCode from 'qrcode';
import {getQrCaption} from '../constants/recordKinds';
import {MAX_QR_BYTE_COUNT, getQrText} from '../ndef';
import {processInChunks} from '../utils/chunks';
import {countCharacters} from '../utils/text';

/** @typedef {{name: string, record: import('../ndef').TagRecord}} Card */

export const MAX_CARD_COUNT = 1000;

const CARDS_PER_CHUNK = 10;
const MAX_SHORT_NAME_LENGTH = 20;
const HTML_ENTITIES = {'&': '&amp;', '<': '&lt;', '>': '&gt;'};

// A page has `columnCount` rows of `columnCount` cards. `maxByteCount` keeps a
// module of the code at least 0.6 mm wide on A4, at error correction level M.
const LAYOUTS = [
  {columnCount: 3, maxByteCount: 412},
  {columnCount: 2, maxByteCount: 1125},
  {columnCount: 1, maxByteCount: MAX_QR_BYTE_COUNT},
];

// Widths are percentages and heights have a margin, because iOS and Android map
// CSS lengths to paper differently. The padding replaces page margins,
// which each platform takes from a different setting.
const STYLES = `
  @page { margin: 0; }
  * { box-sizing: border-box; margin: 0; }
  body { font-family: sans-serif; color: #000; text-align: center; -webkit-text-size-adjust: none; }
  section { display: flex; flex-wrap: wrap; padding: 5% 5% 0; }
  section + section { page-break-before: always; }
  figure { padding: 8pt 4pt; border: 0.5pt dashed #AAA; page-break-inside: avoid; }
  h2 { display: flex; align-items: center; justify-content: center; min-height: 34pt;
    font-size: 13pt; line-height: 1.25; overflow-wrap: anywhere; }
  h2.long { font-size: 9pt; }
  svg { display: block; width: 90%; margin: auto; }
  p { font-size: 8pt; color: #555; }
`;

function escapeHtml(text) {
  return text.replace(/[&<>]/g, character => HTML_ENTITIES[character]);
}

function canPrintRecord(record) {
  const text = getQrText(record);
  // The package name of an app record opens nothing when it is scanned.
  return (
    record.kind !== 'androidApp' &&
    text !== null &&
    Buffer.byteLength(text) <= MAX_QR_BYTE_COUNT
  );
}

/**
 * Returns a Card for the first record of each saved tag that
 * a QR code can hold. A tag without such a record gets no card.
 */
export function createCards(savedTags) {
  return savedTags
    .map(({name, records}) => ({name, record: records.find(canPrintRecord)}))
    .filter(({record}) => record);
}

async function renderCard({name, record}) {
  const text = getQrText(record);
  const {columnCount} = LAYOUTS.find(
    ({maxByteCount}) => Buffer.byteLength(text) <= maxByteCount,
  );
  const svg = await QRCode.toString(text, {
    type: 'svg',
    errorCorrectionLevel: 'M',
  });
  const nameClass = countCharacters(name) > MAX_SHORT_NAME_LENGTH ? 'long' : '';
  const html = `<figure style="width: ${Math.floor(100 / columnCount)}%">
    <h2 class="${nameClass}">${escapeHtml(name)}</h2>${svg}<p>${getQrCaption(record)}</p>
  </figure>`;
  return {columnCount, html};
}

function renderPages(renderedCards, {columnCount}) {
  const figures = renderedCards
    .filter(card => card.columnCount === columnCount)
    .map(card => card.html);
  const cardsPerPage = columnCount ** 2;
  return Array.from(
    {length: Math.ceil(figures.length / cardsPerPage)},
    (_, pageIndex) =>
      `<section>${figures.slice(pageIndex * cardsPerPage, (pageIndex + 1) * cardsPerPage).join('')}</section>`,
  );
}

/**
 * Resolves to the HTML of A4 pages of `cards`. Denser codes come last, on
 * larger cards.
 *
 * @param {Card[]} cards
 * @param {(fraction: number) => void} [onProgress]
 */
export async function createCardsHtml(cards, onProgress) {
  const renderedCards = [];
  await processInChunks(
    {itemCount: cards.length, chunkSize: CARDS_PER_CHUNK, onProgress},
    async (startIndex, endIndex) => {
      for (const card of cards.slice(startIndex, endIndex)) {
        renderedCards.push(await renderCard(card));
      }
    },
  );
  const pages = LAYOUTS.flatMap(layout => renderPages(renderedCards, layout));
  return `<!DOCTYPE html><html lang="zh-Hans"><head><meta charset="utf-8">
    <title>橙签二维码</title><style>${STYLES}</style></head>
    <body>${pages.join('')}</body></html>`;
}
