export {fillRecords, findInvalidValue, getLargestStoredSize} from './template';
export {MAX_BATCH_SIZE, createCounterValues, parseValueList} from './values';
export {writeNextTag} from './writeNextTag';
