// The fields of a backup file. They are listed here, and not taken from the
// database, so that only a new BACKUP_VERSION can change them.
import * as v from 'valibot';
import {getAppOnlyData} from '../../ndef';
import {TNF} from '../../ndef/framing';
import {normalizeText} from '../../utils/text';
import {isValidName, isValidNote} from '../names';
import {INSPECTION_RESULTS} from '../savedTagRows';
import {getContentText} from '../textKeys';

export const BACKUP_FORMAT = 'chengqian-backup';
export const BACKUP_VERSION = 2;
export const MAX_BACKUP_BYTE_COUNT = 50 * 1024 * 1024;

const TAG_TYPES = [
  'ntag213',
  'ntag215',
  'ntag216',
  'ultralight',
  'mifareClassic',
  'iso15693',
  'iso7816',
  'unknown',
];

const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

// The list sorts dates as text, so only toISOString's own form is valid.
const dateSchema = v.pipe(
  v.string(),
  v.regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/),
  // Date carries February 30 over into March.
  v.check(text => new Date(text).getUTCDate() === Number(text.slice(8, 10))),
);

const nameSchema = v.pipe(
  v.string(),
  v.check(isValidName),
  v.transform(normalizeText),
);

// A record header has one byte each for the lengths of the type and the ID.
const recordSchema = v.strictObject({
  kind: v.string(),
  data: v.looseObject({}),
  rawTnf: v.pipe(countSchema, v.maxValue(7), v.notValue(TNF.unchanged)),
  rawType: v.pipe(v.string(), v.regex(/^[^\u0100-\uffff]{0,255}$/)),
  rawId: v.pipe(v.string(), v.base64(), v.maxLength((255 / 3) * 4)),
  rawPayload: v.pipe(v.string(), v.regex(/^[A-Za-z0-9+/]*={0,2}$/)),
});

const VERSION_1_FIELDS = {
  id: v.pipe(v.string(), v.uuid()),
  name: nameSchema,
  uid: v.nullable(v.pipe(v.string(), v.regex(/^([0-9A-F]{2}){1,32}$/))),
  tagType: v.picklist(TAG_TYPES),
  capacityBytes: countSchema,
  usedBytes: countSchema,
  writable: v.boolean(),
  locked: v.boolean(),
  passwordScope: v.nullable(v.picklist(['wholeTag', 'writesOnly'])),
  fingerprint: v.string(),
  createdAt: dateSchema,
  updatedAt: dateSchema,
  records: v.array(recordSchema),
};

const VERSION_2_FIELDS = {
  ...VERSION_1_FIELDS,
  isNameTyped: v.boolean(),
  groupName: v.nullable(nameSchema),
  note: v.pipe(v.string(), v.check(isValidNote), v.transform(normalizeText)),
  contentText: v.string(),
  chipName: v.nullable(nameSchema),
  inspectedAt: v.nullable(dateSchema),
  inspectionResult: v.nullable(v.picklist(INSPECTION_RESULTS)),
  lastIntactAt: v.nullable(dateSchema),
};

/** The schema of one entry, by the file's version. */
export const ENTRY_SCHEMAS = {
  1: v.strictObject(VERSION_1_FIELDS),
  2: v.pipe(
    v.strictObject(VERSION_2_FIELDS),
    v.check(
      entry => Boolean(entry.inspectedAt) === Boolean(entry.inspectionResult),
    ),
  ),
};

const FILE_FIELDS = {
  format: v.literal(BACKUP_FORMAT),
  exportedAt: dateSchema,
  tags: v.array(v.unknown()),
};

export const fileSchema = v.variant('version', [
  v.strictObject({...FILE_FIELDS, version: v.literal(1)}),
  v.strictObject({
    ...FILE_FIELDS,
    version: v.literal(2),
    // Every other group is the `groupName` of an entry.
    emptyGroupNames: v.array(nameSchema),
  }),
]);

function pickFields(object, fieldSchemas) {
  return Object.fromEntries(
    Object.keys(fieldSchemas).map(name => [name, object[name]]),
  );
}

/** Returns the entry of `savedTag` in a file of BACKUP_VERSION. */
export function createBackupEntry(savedTag) {
  return {
    ...pickFields(savedTag, VERSION_2_FIELDS),
    contentText: getContentText(savedTag.records),
    records: savedTag.records.map(record => ({
      ...pickFields(record, recordSchema.entries),
      data: getAppOnlyData(record),
    })),
  };
}
