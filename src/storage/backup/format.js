import * as v from 'valibot';
import {isValidName, normalizeName} from '../names';

export const BACKUP_FORMAT = 'chengqian-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTES = 50 * 1024 * 1024;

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
  v.length('2026-01-01T00:00:00.000Z'.length),
  v.check(text => new Date(text).toJSON() === text),
);

const recordSchema = v.strictObject({
  kind: v.string(),
  data: v.looseObject({}),
  rawTnf: v.pipe(countSchema, v.maxValue(7)),
  rawType: v.string(),
  rawId: v.string(),
  rawPayload: v.string(),
});

export const tagSchema = v.strictObject({
  id: v.pipe(v.string(), v.uuid()),
  name: v.pipe(v.string(), v.check(isValidName), v.transform(normalizeName)),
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
});

export const fileSchema = v.strictObject({
  format: v.literal(BACKUP_FORMAT),
  version: v.literal(BACKUP_VERSION),
  exportedAt: dateSchema,
  tags: v.array(v.unknown()),
});
