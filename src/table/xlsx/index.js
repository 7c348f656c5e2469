import {readSheet} from 'read-excel-file/universal';
import {AppError, createError} from '../../utils/errors';
import {waitMs} from '../../utils/timers';
import {createTable} from '../table';
import {createStoredArchive, openArchive} from './archive';
import {parseNumberFormats} from './numberFormat';
import {scanSheetDetails} from './sheetDetails';
import {createSheetRows} from './sheetRows';
import {readRelationships, readWorkbookIndex} from './workbook';

async function readSheetTable({archive, workbook, sheet}, onProgress) {
  async function finishStep(fraction) {
    onProgress?.(fraction);
    await waitMs(0);
  }

  const sheetXml = await archive.readXml(sheet.path);
  await finishStep(0.1);
  const details = await scanSheetDetails(sheetXml, fraction =>
    onProgress?.(0.1 + 0.3 * fraction),
  );
  const textsByPath = {[sheet.path]: sheetXml};
  for (const path of workbook.commonPaths.filter(archive.getSize)) {
    textsByPath[path] = await archive.readXml(path);
  }
  await finishStep(0.5);
  const storedBytes = createStoredArchive(textsByPath);
  await finishStep(0.6);
  const values = await readSheet(storedBytes, sheet.position, {trim: false});
  await finishStep(0.9);
  const rows = createSheetRows(values, details, {
    formatCodes: await parseNumberFormats(
      textsByPath[workbook.stylesPath] ?? '',
    ),
    relationships: await readRelationships(archive, sheet.path),
  });
  return createTable(rows);
}

function selectSheet(sheets, sheetName) {
  if (sheets.length === 0) {
    throw createError('emptyTable', 'no visible sheet has data');
  }
  const sheet = sheetName
    ? sheets.find(({name}) => name === sheetName)
    : sheets[0];
  if (!sheet) {
    throw createError('sheetNotFound', `sheetName=${sheetName} has no data`);
  }
  return sheet;
}

/**
 * Reads one sheet of an .xlsx file. An error has the `sheetNames` found before
 * it, so that the user can choose another sheet.
 *
 * @returns {Promise<import('../table').Table>}
 */
export async function readWorkbook(bytes, {onProgress, sheetName}) {
  let sheetNames = [];
  try {
    const archive = openArchive(bytes);
    const workbook = await readWorkbookIndex(archive);
    sheetNames = workbook.sheets.map(({name}) => name);
    const sheet = selectSheet(workbook.sheets, sheetName);
    const table = await readSheetTable({archive, workbook, sheet}, onProgress);
    return {...table, sheetName: sheet.name, sheetNames};
  } catch (cause) {
    // The libraries throw errors of many types for malformed input.
    const code = cause instanceof AppError ? cause.code : 'damagedWorkbook';
    throw createError(code, cause.message, {cause, sheetNames});
  }
}
