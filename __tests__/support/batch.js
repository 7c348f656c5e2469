import {createType2Tag} from '../../dev/tags/type2Tag';
import {createBatchService} from '../../src/batch';
import {getSavedTagFields} from '../../src/batch/plans';
import {createRecord, decodeMessage, encodeMessage} from '../../src/ndef';
import {describeNotice} from '../../src/batch/messages';
import {createScan} from '../../src/nfc/scan';
import {formatHex} from '../../src/utils/bytes';
import {OLD_PASSWORD, createPhone, runUntilSettled} from './nfcPhone';
import {openTestStorage} from './storage';

const NTAG213_CONFIG_PAGE = 0x29;
const NO_PROTECTION_AUTH0 = 0xff;

export const LOCKED_PAGES = {2: '0000FFFFE110120F', 0x28: 'FF0F3FBD'};

export const createLinks = url => [createRecord('url', {url})];
export const getOldLink = number => `https://order.example.cn/t/${number}`;
export const getNewLink = number => `https://dian.example.cn/t/${number}`;

export function listNumbers(count) {
  return Array.from({length: count}, (_, index) => index + 1);
}

/** Returns a plan that writes table links 1 to `count`. */
export function createWritePlan(
  count,
  {passwordScope = null, ...options} = {},
) {
  return {
    mode: 'write',
    groupName: '餐桌',
    title: '餐桌',
    options: {passwordAction: passwordScope ? 'set' : 'keep', ...options},
    items: listNumbers(count).map(number => ({
      name: `大厅 ${number}`,
      records: createLinks(getOldLink(number)),
      passwordScope,
    })),
  };
}

/** Returns a plan that moves `savedTags`, in order, to the new links. */
export function createUpdatePlan(savedTags, options = {}) {
  return {
    mode: 'update',
    title: '餐桌',
    options,
    items: savedTags.map((savedTag, index) => ({
      ...getSavedTagFields(savedTag),
      savedRecords: savedTag.records,
      records: createLinks(getNewLink(index + 1)),
      passwordScope:
        options.passwordAction === 'remove' ? null : savedTag.passwordScope,
    })),
  };
}

/** Replaces the roll's sticker `number` with one that has the same UID. */
export function setSticker({simulator}, number, {url, ...options} = {}) {
  const tagId = `sticker${number}`;
  const simulatedTag = createType2Tag({
    chipName: 'ntag213',
    uid: simulator.getTag(tagId).uid,
    messageBytes: url ? encodeMessage(createLinks(url)) : [],
    ...options,
  });
  simulator.setTag(tagId, simulatedTag);
  return simulatedTag;
}

/** Gives stickers 1 to `count` their old links, saves them, and resolves to the entries. */
export async function deployStickers(phone, count, passwordScope = null) {
  const {storage} = phone;
  const {id: groupId} = await storage.groups.findOrCreate('餐桌');
  for (const number of listNumbers(count)) {
    const url = getOldLink(number);
    const password = passwordScope && formatHex(OLD_PASSWORD);
    const {uid} = setSticker(phone, number, {url, password, passwordScope});
    const {snapshot} = createScan({
      uid,
      tagType: 'ntag213',
      capacityBytes: 144,
      usedBytes: 30,
      writable: true,
      locked: false,
      passwordScope,
      messageBytes: encodeMessage(createLinks(url)),
    });
    await storage.savedTags.add(snapshot, {name: `大厅 ${number}`, groupId});
  }
  return storage.savedTags.list({groupId});
}

/** Returns the link and the active password of a sticker, straight from its memory. */
export function readSticker({simulator}, number) {
  const simulatedTag = simulator.getTag(`sticker${number}`);
  const isProtected =
    simulatedTag.getPage(NTAG213_CONFIG_PAGE)[3] !== NO_PROTECTION_AUTH0;
  return {
    url: decodeMessage(simulatedTag.getMessageBytes())[0]?.data.url,
    password: isProtected
      ? formatHex(simulatedTag.getPage(NTAG213_CONFIG_PAGE + 2))
      : null,
  };
}

/** Resolves to a phone with storage and the batch service, and no screens. */
export async function createBatchPhone(platform = 'android', sqlite) {
  jest.useRealTimers();
  const storage = await openTestStorage(sqlite);
  const phone = {
    ...createPhone(platform, 'url'),
    storage,
    isMember: true,
    /** Discards what the service holds in memory. */
    async restart() {
      const membership = {isMember: () => phone.isMember};
      phone.batches = createBatchService({storage, membership});
      await phone.batches.load();
    },
    getBatch: () => phone.batches.getState().batch,
    getNoticeText: () => describeNotice(phone.batches.getState())?.text,
    /**
     * Runs the batch while `tagIds` are presented in turn. Resolves to the error
     * code of each contact, 'ok' for none, and to the `outcome` of the series.
     */
    async presentTags(tagIds, request = {}) {
      const controller = new AbortController();
      const session = phone.nfc.openSession({
        signal: controller.signal,
        isSeries: true,
      });
      const codes = [];
      async function runContact(job, options) {
        if (codes.length === tagIds.length) {
          controller.abort();
        }
        phone.simulator.presentTags(
          tagIds.slice(codes.length, codes.length + 1),
        );
        const outcome = await session.runContact(job.run, {
          ...options,
          getStepMessage: String,
        });
        if (outcome.uid !== undefined) {
          codes.push(outcome.error?.code ?? 'ok');
        }
        return outcome;
      }
      const outcome = await runUntilSettled(
        phone.batches.createJob().runSeries(runContact, request),
      );
      session.close();
      return {codes, outcome};
    },
  };
  await phone.restart();
  return phone;
}
