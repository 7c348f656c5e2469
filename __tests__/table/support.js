import {Buffer} from 'buffer';
import {zipSync} from 'fflate';
import {readTableFile} from '../../src/table';

const RELATIONSHIP_TYPE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const FIRST_CUSTOM_FORMAT_ID = 176;

export function encodeText(text, encoding) {
  return Uint8Array.from(Buffer.from(text, encoding));
}

export function getTexts({rows}) {
  return rows.map(({cells}) => cells.map(({text}) => text));
}

export function joinRows(rows, delimiter = '\t') {
  return rows.map(cells => `${cells.join(delimiter)}\r\n`).join('');
}

export function createNumberedRows(rowCount) {
  return Array.from({length: rowCount}, (_, index) => [
    `桌 ${index}`,
    `https://a.cn/${index}`,
  ]);
}

function escapeXml(text) {
  return text.replace(/[&<>"]/g, character => `&#${character.charCodeAt(0)};`);
}

function createRelationshipsXml(relationships) {
  const elements = relationships.map(
    ([id, type, target]) =>
      `<Relationship Id="${id}" Type="${RELATIONSHIP_TYPE}/${type}" Target="${escapeXml(target)}"/>`,
  );
  return `<Relationships>${elements.join('')}</Relationships>`;
}

function createStylesXml(formats) {
  const getId = (format, index) =>
    typeof format === 'number' ? format : FIRST_CUSTOM_FORMAT_ID + index;
  const definitions = formats.map((format, index) =>
    typeof format === 'number'
      ? ''
      : `<numFmt numFmtId="${getId(format, index)}" formatCode="${escapeXml(format)}"/>`,
  );
  const styles = formats.map(
    (format, index) => `<xf numFmtId="${getId(format, index)}"/>`,
  );
  return `<styleSheet><numFmts>${definitions.join('')}</numFmts><cellStyleXfs><xf numFmtId="0"/></cellStyleXfs><cellXfs>${styles.join('')}</cellXfs></styleSheet>`;
}

/**
 * Returns an .xlsx file. A sheet is `{rows, name?, state?, trailingXml?,
 * linkTargets?}`; the index of a link target is its relationship ID. A cell is
 * null, a string, a number, `{value, format}` with a format code or built-in ID,
 * or `{type, xml}`.
 */
export function createWorkbook(sheets, {workbookXml = ''} = {}) {
  const sharedStrings = [];
  const formats = [0];

  function createCellXml(cell, address) {
    if (typeof cell === 'string') {
      const xml = `<si><t xml:space="preserve">${escapeXml(cell)}</t></si>`;
      return `<c r="${address}" t="s"><v>${cell ? sharedStrings.push(xml) : 0}</v></c>`;
    }
    const {value = cell, format = 0, type = 'n', xml} = cell;
    const styleIndex = format ? formats.push(format) - 1 : 0;
    return `<c r="${address}" s="${styleIndex}" t="${type}">${xml ?? `<v>${value}</v>`}</c>`;
  }

  function createRowXml(cells, rowIndex) {
    const elements = cells.map((cell, index) =>
      cell === null
        ? ''
        : createCellXml(cell, String.fromCharCode(65 + index) + (rowIndex + 1)),
    );
    return `<row r="${rowIndex + 1}">${elements.join('')}</row>`;
  }

  const texts = {};
  sheets.forEach(({rows, trailingXml = '', linkTargets = []}, index) => {
    texts[`xl/worksheets/sheet${index}.xml`] =
      `<worksheet><sheetData>${rows.map(createRowXml).join('')}</sheetData>${trailingXml}</worksheet>`;
    texts[`xl/worksheets/_rels/sheet${index}.xml.rels`] =
      createRelationshipsXml(
        linkTargets.map((url, id) => [id, 'hyperlink', url]),
      );
  });
  const sheetElements = sheets.map(
    ({name = 'Sheet1', state = 'visible'}, index) =>
      `<sheet name="${escapeXml(name)}" state="${state}" r:id="rId${index}"/>`,
  );
  texts['xl/workbook.xml'] =
    `<workbook>${workbookXml}<sheets>${sheetElements.join('')}</sheets></workbook>`;
  texts['xl/_rels/workbook.xml.rels'] = createRelationshipsXml(
    sheets.map((_, index) => [
      `rId${index}`,
      'worksheet',
      `worksheets/sheet${index}.xml`,
    ]),
  );
  texts['xl/sharedStrings.xml'] =
    `<sst><si><t/></si>${sharedStrings.join('')}</sst>`;
  texts['xl/styles.xml'] = createStylesXml(formats);
  const entries = Object.entries(texts).map(([path, text]) => [
    path,
    encodeText(text),
  ]);
  return {
    name: 'table.xlsx',
    bytes: zipSync(Object.fromEntries(entries), {level: 1}),
  };
}

export function readSheet(sheet, options) {
  return readTableFile(createWorkbook([sheet]), options);
}

export function readCsv(text, options) {
  return readTableFile({name: 'table.csv', bytes: encodeText(text)}, options);
}
