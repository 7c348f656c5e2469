export {
  canEditRecord,
  editRecord,
  getEditFields,
  getEditValues,
  isValidWithoutBatch,
  validateEditValues,
} from './editing';
export {
  fillFieldValues,
  getFieldLabel,
  getFormValues,
  isFieldVisible,
  isTextField,
  validateField,
} from './fields';
export {
  RECORD_FORMS,
  createRecordsFromForm,
  getRecordData,
  insertFormItems,
  validateFormValues,
} from './recordForms';
