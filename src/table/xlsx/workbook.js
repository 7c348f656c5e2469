import {createError} from '../../utils/errors';
import {scanXml} from './xml';

const WORKBOOK_PATH = 'xl/workbook.xml';
// A larger sheet is taken to have data, to save inflating it.
const MAX_PROBED_SHEET_BYTE_COUNT = 256 * 1024;
const CELL_VALUE = /<(?:\w+:)?[vt](?: [^>/]*)?>[^<]/;

function getRelationshipsPath(path) {
  return path.replace(/[^/]+$/, '_rels/$&.rels');
}

/** Resolves to the attributes (`Id`, `Type`, `Target`) of each relationship. */
export async function readRelationships(archive, path) {
  const relationships = [];
  await scanXml(await archive.readXml(getRelationshipsPath(path)), {
    Relationship: attributes => relationships.push(attributes),
  });
  return relationships;
}

function resolvePath({Target: target}) {
  return target.startsWith('/') ? target.slice(1) : `xl/${target}`;
}

async function hasData(archive, path) {
  return (
    archive.getSize(path) > MAX_PROBED_SHEET_BYTE_COUNT ||
    CELL_VALUE.test(await archive.readXml(path))
  );
}

/**
 * Resolves to `{sheets, stylesPath, commonPaths}`. `sheets` has the `{name,
 * path, position}` of each visible worksheet with data, and `commonPaths` the
 * other entries that read-excel-file needs to read one.
 */
export async function readWorkbookIndex(archive) {
  if (archive.getSize(WORKBOOK_PATH) === 0) {
    throw createError('damagedWorkbook', `archive has no ${WORKBOOK_PATH}`);
  }
  const relationships = await readRelationships(archive, WORKBOOK_PATH);
  const listByType = type =>
    relationships.filter(({Type}) => Type.endsWith(`/${type}`));
  const sheetElements = [];
  await scanXml(await archive.readXml(WORKBOOK_PATH), {
    sheet: attributes => sheetElements.push(attributes),
  });

  const sheets = [];
  for (const [index, {name, id, state}] of sheetElements.entries()) {
    const relationship = listByType('worksheet').find(({Id}) => Id === id);
    const path = relationship && resolvePath(relationship);
    const isVisible = state !== 'hidden' && state !== 'veryHidden';
    if (path && isVisible && (await hasData(archive, path))) {
      sheets.push({name, path, position: index + 1});
    }
  }
  const [stylesPath = 'xl/styles.xml'] = listByType('styles').map(resolvePath);
  const [sharedStringsPath = 'xl/sharedStrings.xml'] =
    listByType('sharedStrings').map(resolvePath);
  return {
    sheets,
    stylesPath,
    commonPaths: [
      WORKBOOK_PATH,
      getRelationshipsPath(WORKBOOK_PATH),
      stylesPath,
      sharedStringsPath,
    ],
  };
}
