export {PLACEHOLDER, hasPlaceholder} from '../ndef/placeholder';
export {
  canEditRecord,
  editRecord,
  getEditFields,
  getEditValues,
  isValidWithoutBatch,
  validateEditValues,
} from './editing';
export {
  getFormValues,
  isFieldVisible,
  isTextField,
  validateField,
} from './fields';
export {
  RECORD_FORMS,
  createRecordsFromForm,
  fillFormValues,
  getRecordData,
  validateFormValues,
} from './recordForms';
