export {correctRow, createCorrectionFields, getRowKey} from './corrections';
export {
  createCounterFields,
  readCounterValues,
  suggestCounterDetails,
  suggestPlaceholderColumnIndex,
} from './counter';
export {
  createPreviewItem,
  createPreviewItems,
  createSampleRecords,
  isInvalid,
} from './items';
export {
  PASSWORD_FIELDS,
  createWritePlan,
  isTableFileName,
  suggestGroupName,
} from './plan';
export {
  listProblemItems,
  listWritableItems,
  reviewItems,
  summarizeItems,
} from './review';
export {omitSecretDetails} from './secrets';
export {
  TABLE_TEXT_FIELD,
  createCounterSource,
  createTableSource,
  findDelimiterHint,
  findSplitNameHint,
  listFilledCells,
  validateRowCount,
} from './source';
export {suggestMapping, suggestTemplate} from './suggestions';
export {
  addTemplate,
  createDetailsTemplate,
  createTemplate,
  createTemplateFromRecords,
  hasColumn,
  isSourceMissing,
  listUsedColumns,
  listVisibleFields,
  omitUnsavedNote,
  removeTemplate,
  replaceTemplate,
  setFieldSource,
  usesPlaceholder,
  validateMapping,
} from './templates';
