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
  fillFieldValues,
  getFormValues,
  isFieldVisible,
  isTextField,
  validateField,
} from './fields';
export {
  RECORD_FORMS,
  createRecordsFromForm,
  getRecordData,
  validateFormValues,
} from './recordForms';
