export {MAX_BATCH_SIZE} from './model';
export {createInspectionPlan, getCommonGroupName} from './plans';
export {createBatchService} from './service';
