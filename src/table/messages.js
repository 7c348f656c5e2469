import {MAX_COLUMN_COUNT, MAX_FILE_SIZE_MB, MAX_ROW_COUNT} from './limits';

const COPY_ADVICE = '请把需要的单元格复制到新表格，或直接粘贴进来。';
const SAVE_ADVICE = '请在表格软件里另存为 .xlsx，或复制单元格后粘贴进来。';

const ERROR_MESSAGES = {
  fileTooLarge: `文件超过 ${MAX_FILE_SIZE_MB} MB。${COPY_ADVICE}`,
  contentTooLarge: `表格太大，一次最多读取 ${MAX_ROW_COUNT} 行。${COPY_ADVICE}`,
  tooManyRows: `表格超过 ${MAX_ROW_COUNT} 行。请分成几份，每份不超过 ${MAX_ROW_COUNT} 行。`,
  tooManyColumns: `表格超过 ${MAX_COLUMN_COUNT} 列。请只保留需要的列，每行对应一个标签。`,
  notUtf8: `文件不是 UTF-8 编码，读出来会是乱码。${SAVE_ADVICE}`,
  unsupportedFormat: `只能读取 .xlsx 和 CSV 文件，不能读取 .xls、.et、.numbers 等格式。${SAVE_ADVICE}`,
  passwordProtected:
    '文件设有打开密码。请另存一份不带密码的 .xlsx，或复制单元格后粘贴进来。',
  damagedWorkbook: `文件已损坏或格式不标准。${SAVE_ADVICE}`,
  sheetNotFound: '文件里没有这个工作表。请重新选择文件。',
  emptyTable: '表格是空的。请填好内容再试，每行对应一个标签。',
};

const CELL_PROBLEM_MESSAGES = {
  errorValue: '表格里这一格是错误值，请改正后重新导入',
  lostDigits: '数字已被表格软件省略了位数，请把这一列设为“文本”后重新输入',
  controlCharacter: '这一格里有看不见的控制字符，请清空后重新输入',
  uncalculated: '公式还没有算出结果，请用 Excel 或 WPS 打开并保存一次',
};

/** Returns the cause and the fix for an error of the table readers. */
export function describeTableError({code, rowNumber}) {
  if (code === 'unclosedQuote') {
    return `第 ${rowNumber} 行的引号（"）没有配对。请补上或删掉它，或改用 .xlsx 文件。`;
  }
  return ERROR_MESSAGES[code] ?? `没能读取这个表格。${SAVE_ADVICE}`;
}

/** Returns the cause and the fix for a `TableCell`'s `problem`. */
export function describeCellProblem(problem) {
  return CELL_PROBLEM_MESSAGES[problem];
}
