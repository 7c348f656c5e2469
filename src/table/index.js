export {createCell, isLink} from './cell';
export {
  getLabelText,
  isEmailAddress,
  isMajority,
  isPhoneNumber,
} from './header';
export {MAX_FILE_BYTE_COUNT, MAX_ROW_COUNT} from './limits';
export {describeCellProblem, describeTableError} from './messages';
export {parsePastedTable} from './pastedText';
export {readTableFile} from './tableFile';
