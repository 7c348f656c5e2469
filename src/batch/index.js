export {MAX_BATCH_SIZE} from './model';
export {
  createInspectionPlan,
  getCommonGroupName,
  getSavedTagFields,
  selectOneEntryPerUid,
} from './plans';
export {createBatchService} from './service';
