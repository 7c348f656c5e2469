/**
 * Returns the SHA-256 of a tag's UID and raw records, in hexadecimal. Databases
 * and backups hold this value, so the hashed text must not change.
 */
export function computeFingerprint(crypto, {uid, records}) {
  const rawRecords = records.map(record => [
    record.rawTnf,
    record.rawType,
    record.rawId,
    record.rawPayload,
  ]);
  return crypto
    .createHash('sha256')
    .update(JSON.stringify([uid, rawRecords]))
    .digest('hex');
}
