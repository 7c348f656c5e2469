export {MAX_BATCH_SIZE} from './model';
export {
  createInspectionPlan,
  getCommonGroupName,
  getSavedTagFields,
  selectOneSavedTagPerUid,
} from './plans';
export {createBatchService} from './service';
