import {
  createRecord,
  decodeMessage,
  encodeMessage,
  keepAppOnlyData,
  restoreRecord,
} from '../../src/ndef';

const HIDDEN_WPA3 = {
  ssid: '小橙咖啡',
  auth: 'wpa3',
  password: 'orange2027',
  hidden: true,
};
const scanRecords = records => decodeMessage(encodeMessage(records));

describe('restoreRecord', () => {
  test('decodes a record that was stored as unknown', () => {
    const record = createRecord('url', {url: 'https://example.cn'});
    expect(restoreRecord({...record, kind: 'unknown', data: {}})).toEqual(
      record,
    );
  });

  test('keeps WPA3 and hidden', () => {
    const record = createRecord('wifi', HIDDEN_WPA3);
    expect(restoreRecord(record).data).toEqual(HIDDEN_WPA3);
  });

  test('replaces stored data that contradicts the raw fields', () => {
    const record = createRecord('wifi', {ssid: 'Cafe', auth: 'open'});
    expect(restoreRecord({...record, data: HIDDEN_WPA3}).data).toEqual({
      ssid: 'Cafe',
      auth: 'open',
      hidden: true,
    });
  });

  test('keeps properties that are not part of a record', () => {
    const record = createRecord('phone', {number: '10086'});
    expect(restoreRecord({...record, id: 'draft-1'}).id).toBe('draft-1');
  });
});

describe('keepAppOnlyData', () => {
  const savedRecords = [createRecord('wifi', HIDDEN_WPA3)];

  test('copies WPA3 and hidden to a record with the same bytes at any index', () => {
    const link = createRecord('url', {url: 'https://example.cn'});
    const scannedRecords = scanRecords([link, ...savedRecords]);
    expect(keepAppOnlyData(scannedRecords, savedRecords)).toEqual([
      link,
      ...savedRecords,
    ]);
  });

  test('copies nothing to a record whose bytes changed', () => {
    const scannedRecords = scanRecords([
      createRecord('wifi', {...HIDDEN_WPA3, password: 'orange2028'}),
    ]);
    expect(keepAppOnlyData(scannedRecords, savedRecords)).toEqual(
      scannedRecords,
    );
  });
});
