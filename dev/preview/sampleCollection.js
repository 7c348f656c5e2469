import {createRecord, getRecordSize, getStoredSize} from '../../src/ndef';

const TAG_COUNT = 200;

function createRoomRecord(roomNumber) {
  return roomNumber % 2 === 0
    ? createRecord('url', {url: `https://example.com/room/${roomNumber}`})
    : createRecord('wifi', {
        ssid: `客房 ${roomNumber}`,
        auth: 'wpa2',
        password: `welcome${roomNumber}`,
        hidden: false,
      });
}

/** Saves one tag for each room of a hotel. */
export async function addSampleCollection(savedTags) {
  for (let roomNumber = 1; roomNumber <= TAG_COUNT; roomNumber++) {
    const record = createRoomRecord(roomNumber);
    const tag = {
      uid: `04C0${String(roomNumber).padStart(10, '0')}`,
      tagType: 'ntag213',
      capacityBytes: 144,
      usedBytes: getStoredSize(getRecordSize(record)),
      writable: true,
      locked: false,
      passwordScope: null,
      records: [record],
    };
    await savedTags.add(tag, {name: `${roomNumber} 号房`});
  }
}
