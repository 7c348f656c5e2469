export {MAX_BATCH_SIZE} from './model';
export {
  createInspectionPlan,
  getCommonGroupName,
  getSavedTagFields,
  selectOneEntryPerUid,
} from './plans';
export {createBatchService} from './service';
export {
  PLACEHOLDER,
  fillRecords,
  findInvalidValue,
  getLargestStoredSize,
  hasPlaceholder,
} from './template';
export {createCounterValues, parseValueList} from './values';
