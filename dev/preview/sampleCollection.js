import {createRecord, getRecordSize, getStoredSize} from '../../src/ndef';
import {BUSINESS_CARD_ROWS, RESTAURANT_ROWS} from '../sampleTables';

const ROOM_COUNT = 145;
// The result of the last inspection, where it is not `intact`.
const TABLE_PROBLEMS = {'大厅 02': 'changed', '大厅 04': 'missing'};

const TABLES = RESTAURANT_ROWS.slice(1).map(([name, floor, url], index) => ({
  name,
  note: index === 0 ? '靠窗，贴在桌角右下' : floor,
  record: createRecord('url', {url}),
  passwordScope: 'writesOnly',
  inspectionResult: TABLE_PROBLEMS[name] ?? 'intact',
}));

const BUSINESS_CARDS = BUSINESS_CARD_ROWS.slice(1).map(
  ([name, phone, , org]) => ({
    record: createRecord('contact', {name, phone: String(phone), org}),
  }),
);

const ROOMS = Array.from({length: ROOM_COUNT}, (_, index) => ({
  name: `${index + 1} 号房`,
  record: createRecord('wifi', {
    ssid: `Hotel-${index + 1}`,
    auth: 'wpa2',
    password: `welcome${index + 1}`,
    hidden: false,
  }),
}));

const GROUPS = {客房: ROOMS, 名片: BUSINESS_CARDS, 门店餐桌: TABLES};

function createSnapshot(serialNumber, {record, passwordScope = null}) {
  return {
    uid: `04C0${String(serialNumber).padStart(10, '0')}`,
    tagType: 'ntag213',
    capacityBytes: 144,
    usedBytes: getStoredSize(getRecordSize(record)),
    writable: true,
    locked: false,
    passwordScope,
    records: [record],
  };
}

/** Saves 200 tags in three groups: a hotel's rooms, staff and restaurant. */
export async function addSampleCollection({savedTags, groups}) {
  let serialNumber = 0;
  for (const [groupName, samples] of Object.entries(GROUPS)) {
    const {id: groupId} = await groups.findOrCreate(groupName);
    for (const sample of samples) {
      const {name, note, inspectionResult} = sample;
      const snapshot = createSnapshot(++serialNumber, sample);
      const id = await savedTags.add(snapshot, {name, note, groupId});
      if (inspectionResult) {
        await savedTags.recordInspection([id], inspectionResult);
      }
    }
  }
}
