export const ROUTES = {
  home: 'home',
  scanResult: 'scanResult',
  tagDetails: 'tagDetails',
  qrCode: 'qrCode',
  savedList: 'savedList',
  savedDetail: 'savedDetail',
  savedTagEditor: 'savedTagEditor',
  backup: 'backup',
  composer: 'composer',
  recordTypePicker: 'recordTypePicker',
  recordEditor: 'recordEditor',
  batchSetup: 'batchSetup',
  batchTable: 'batchTable',
  batchCounter: 'batchCounter',
  batchProgress: 'batchProgress',
  inspectionItem: 'inspectionItem',
  tools: 'tools',
  toolWarning: 'toolWarning',
  passwordEntry: 'passwordEntry',
  paywall: 'paywall',
  settings: 'settings',
  operationLog: 'operationLog',
  about: 'about',
  legalDocument: 'legalDocument',
  licenses: 'licenses',
};

/** Starting a batch removes these from the stack, with the passwords typed in them. */
export const BATCH_SETUP_ROUTES = [
  ROUTES.batchSetup,
  ROUTES.batchTable,
  ROUTES.batchCounter,
];
