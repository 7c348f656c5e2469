// Protected stickers that are both saved in the app and present in the simulator.

import {createRecord, encodeMessage, getStoredSize} from '../../src/ndef';
import {RESTAURANT_ROWS} from '../sampleTables';
import {SAMPLE_PASSWORD} from '../sampleTags';
import {createType2Tag} from '../tags/type2Tag';

const ROOM_COUNT = 12;
const PROTECTION = {password: SAMPLE_PASSWORD, passwordScope: 'writesOnly'};
const LOCKED_PAGES = {2: '0000FFFFE110120F', 0x28: 'FF0F3FBD'};
// Coprime to the table count, so that each index occurs once.
const SHUFFLE_STEP = 17;

const TABLES = RESTAURANT_ROWS.slice(1).map(([name, note, url], index) => ({
  uid: `04D100000000${String(index).padStart(2, '0')}`,
  name,
  note,
  record: createRecord('url', {url}),
}));

const ROOMS = Array.from({length: ROOM_COUNT}, (_, index) => ({
  uid: `04D200000000${String(index).padStart(2, '0')}`,
  name: `${201 + index} 房`,
  record: createRecord('wifi', {
    ssid: '小橙民宿',
    auth: 'wpa2',
    password: 'welcome2026',
    hidden: false,
  }),
}));

const SHUFFLED_TABLES = TABLES.map(
  (_, index) => TABLES[(index * SHUFFLE_STEP) % TABLES.length],
);

function setSticker(simulator, {uid, record}, protection = PROTECTION) {
  const messageBytes = encodeMessage([record]);
  simulator.setTag(
    uid,
    createType2Tag({chipName: 'ntag213', uid, messageBytes, ...protection}),
  );
}

export async function deployTags({savedTags, groups}, simulator) {
  for (const [groupName, stickers] of Object.entries({
    门店餐桌: TABLES,
    民宿客房: ROOMS,
  })) {
    const {id: groupId} = await groups.findOrCreate(groupName);
    for (const sticker of stickers) {
      const {uid, name, note, record} = sticker;
      const snapshot = {
        uid,
        tagType: 'ntag213',
        capacityBytes: 144,
        usedBytes: getStoredSize(encodeMessage([record]).length),
        writable: true,
        locked: false,
        passwordScope: PROTECTION.passwordScope,
        records: [record],
      };
      await savedTags.add(snapshot, {name, note, groupId});
      setSticker(simulator, sticker);
    }
  }
}

/** Rewrites one table's sticker, unprotects one, loses one and adds a foreign tag. */
function presentTamperedTables(simulator) {
  const [, rewrittenTable, , missingTable, , unprotectedTable] = TABLES;
  const record = createRecord('url', {
    url: 'https://0rder-example.net/pay?table=2',
  });
  setSticker(simulator, {...rewrittenTable, record}, {});
  setSticker(simulator, unprotectedTable, {});
  simulator.presentTags(
    SHUFFLED_TABLES.map(table => (table === missingTable ? 'url' : table.uid)),
  );
}

/** Returns the panel's commands that present the deployed stickers in turn. */
export function createDeployedTagCommands(simulator) {
  const presentStickers = stickers =>
    simulator.presentTags(stickers.map(({uid}) => uid));
  return {
    '逐个靠近：桌贴，乱序': () => presentStickers(SHUFFLED_TABLES),
    '逐个靠近：前 6 张桌贴': () => presentStickers(TABLES.slice(0, 6)),
    '逐个靠近：桌贴，有异常': () => presentTamperedTables(simulator),
    '靠近一次：大厅 02': () => presentStickers([TABLES[1]]),
    '靠近一次：大厅 06': () => presentStickers([TABLES[5]]),
    '靠近一次：被别人锁定的大厅 08': () => {
      setSticker(simulator, TABLES[7], {...PROTECTION, pages: LOCKED_PAGES});
      presentStickers([TABLES[7]]);
    },
    '逐个靠近：Wi-Fi 贴': () => presentStickers(ROOMS),
  };
}
