import dayjs from 'dayjs';
import writeXlsxFile from 'write-excel-file/universal-single-thread';
import {getRecordExportText} from '../constants/recordKinds';
import {
  INSPECTION_LABELS,
  getChipLabel,
  getProtectionChips,
} from '../constants/tagLabels';
import {maskWifiPasswords} from '../ndef';
import {formatHex, parseHex} from '../utils/bytes';
import {processInChunks} from '../utils/chunks';
import {truncateText} from '../utils/text';

// Excel reports a workbook as damaged above 32,767 UTF-16 units in a cell, and
// a code point takes up to two.
const MAX_CELL_UNIT_COUNT = 32767;
const TRUNCATED_CELL_LENGTH = Math.floor(MAX_CELL_UNIT_COUNT / 2);

function describeProtection(savedTag) {
  // An inspection report also lists unknown tags that it could not read.
  if (savedTag.tagProblem) {
    return '';
  }
  return (
    getProtectionChips(savedTag)
      .map(({label}) => label)
      .join('，') || '无'
  );
}

// `width` is in characters.
const COLUMNS = [
  {title: '名称', width: 24, getText: ({name}) => name},
  {title: '分组', width: 14, getText: ({groupName}) => groupName},
  {title: '备注', width: 24, getText: ({note}) => note},
  {title: 'UID', width: 19, getText: ({uid}) => uid},
  {
    title: 'UID（反序）',
    width: 19,
    getText: ({uid}) => uid && formatHex(parseHex(uid).reverse()),
  },
  {
    title: 'UID（十进制）',
    width: 21,
    getText: ({uid}) => uid && BigInt(`0x${uid}`).toString(),
  },
  {title: '芯片', width: 14, getText: getChipLabel},
  {
    title: '内容',
    width: 60,
    getText: ({records}) => records.map(getRecordExportText).join('\n'),
  },
  {title: '保护', width: 13, getText: describeProtection},
  {
    title: '巡检结果',
    width: 12,
    getText: ({inspectionResult}) => INSPECTION_LABELS[inspectionResult]?.label,
  },
  {
    title: '巡检时间',
    width: 18,
    getText: ({inspectedAt}) =>
      inspectedAt && dayjs(inspectedAt).format('YYYY-MM-DD HH:mm'),
  },
];

/** The format `@` keeps `=1+1` and `04123456E12345` as text after an edit too. */
function createTextCell(text) {
  return {
    type: String,
    format: '@',
    value:
      text?.length > MAX_CELL_UNIT_COUNT
        ? truncateText(text, TRUNCATED_CELL_LENGTH)
        : text,
    alignVertical: 'top',
    wrap: true,
  };
}

function createRow(savedTag) {
  return COLUMNS.map(({getText}) => getText(savedTag))
    .map(text => text && maskWifiPasswords(text))
    .map(createTextCell);
}

/**
 * Resolves to an .xlsx file with a row for each tag and no Wi-Fi password.
 *
 * @param {import('../storage/savedTagRows').SavedTag[]} savedTags
 * @param {(fraction: number) => void} [onProgress]
 * @returns {Promise<Uint8Array>}
 */
export async function createWorkbook(savedTags, onProgress) {
  const rows = [
    COLUMNS.map(({title}) => ({...createTextCell(title), fontWeight: 'bold'})),
  ];
  await processInChunks(
    {itemCount: savedTags.length, onProgress},
    (startIndex, endIndex) => {
      for (const savedTag of savedTags.slice(startIndex, endIndex)) {
        rows.push(createRow(savedTag));
      }
    },
  );
  const file = writeXlsxFile(rows, {
    sheet: '标签',
    columns: COLUMNS.map(({width}) => ({width})),
    stickyRowsCount: 1,
  });
  return new Uint8Array(await file.toArrayBuffer());
}
