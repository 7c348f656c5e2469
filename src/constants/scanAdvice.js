import {SHORTCUTS_ROW} from './firstUseTopics';
import {createTopicRow} from './helpTopics';
import {ROUTES} from './routes';
import {describeCapacity, listFittingUses} from './tagUses';

/**
 * What Scan Result says and offers for a tag that has no record to show.
 *
 * @typedef {object} ScanAdvice
 * @property {object} message ScanMessage props.
 * @property {'write' | 'erase' | 'save'} [mainAction] Without one, it is another scan.
 * @property {import('./helpTopics').HelpSection} nextSteps
 * @property {string} [notice]
 */

const STICKERS_ROW = createTopicRow('stickers');

const createNextSteps = (...rows) => ({heading: '接下来', rows});

function createWritableAdvice({snapshot}, message, availableByteCount) {
  const isClassic = snapshot.tagType === 'mifareClassic';
  const isShortcutTrigger = snapshot.uid && !isClassic;
  return {
    message,
    mainAction: 'write',
    nextSteps: {
      heading: '拿它做点什么',
      rows: [
        ...listFittingUses(availableByteCount),
        ...(isShortcutTrigger ? [SHORTCUTS_ROW] : []),
      ],
    },
    notice: isClassic
      ? 'iPhone 和部分安卓手机扫不到这种卡。要给别人用，请换 NTAG 贴纸。'
      : undefined,
  };
}

function getBlankAdvice(scan) {
  const {snapshot, availableByteCount} = scan;
  if (snapshot.writable) {
    const message = {
      icon: 'tag-outline',
      title: '这是一个空白标签',
      description: describeCapacity(availableByteCount),
    };
    return createWritableAdvice(scan, message, availableByteCount);
  }
  return {
    message: {
      icon: 'lock-outline',
      tone: 'warning',
      title: '空白标签，但不能写入',
      description: '它是只读的。仍然可以保存它、起个名字，用来辨认物品。',
    },
    mainAction: 'save',
    nextSteps: createNextSteps(SHORTCUTS_ROW, STICKERS_ROW),
  };
}

function getDamagedAdvice({snapshot}) {
  const message = {
    icon: 'file-alert-outline',
    tone: 'warning',
    title: '标签内容已损坏',
    description: snapshot.writable
      ? '读不出里面的记录。擦除或重新写入后，标签可以继续使用。'
      : '读不出里面的记录。标签是只读的，无法修复，请换一个标签。',
  };
  if (!snapshot.writable) {
    return {message, nextSteps: createNextSteps(STICKERS_ROW)};
  }
  const rewriteRow = {
    icon: 'pencil-outline',
    title: '直接写入新内容',
    caption: '不用先擦除',
    routeName: ROUTES.composer,
  };
  return {message, mainAction: 'erase', nextSteps: createNextSteps(rewriteRow)};
}

function getUnformattedAdvice(scan, platform) {
  const message = {icon: 'tag-hidden', title: '标签还没有格式化'};
  if (platform === 'android') {
    const description = '可以直接用，第一次写入时会自动格式化。';
    // The capacity is known only after formatting.
    return createWritableAdvice(scan, {...message, description}, Infinity);
  }
  return {
    message: {
      ...message,
      tone: 'warning',
      description: 'iPhone 无法为它格式化。用安卓手机写入一次后即可使用。',
    },
    nextSteps: createNextSteps(STICKERS_ROW),
  };
}

function getProtectedAdvice() {
  return {
    message: {
      icon: 'shield-lock-outline',
      tone: 'warning',
      title: '标签受到保护',
      description: '橙签打不开这种保护。请先用设置它的应用解除，再来扫描。',
    },
    nextSteps: createNextSteps(STICKERS_ROW),
  };
}

function describeForeignData({tagType, chipName}) {
  if (tagType === 'mifareClassic') {
    return '它可能是门禁卡或饭卡，存着别的数据。';
  }
  return chipName
    ? '它被别的应用或设备用过，存的不是通用的记录。'
    : '它可能是门禁卡、公交卡或银行卡。';
}

function getForeignAdvice({snapshot}) {
  return {
    message: {
      icon: 'tag-off-outline',
      tone: 'warning',
      title: '标签不兼容',
      description: `${describeForeignData(snapshot)}橙签读不了，也不会复制或改动它。`,
    },
    nextSteps: createNextSteps(STICKERS_ROW),
  };
}

const ADVICE_BY_PROBLEM = {
  damaged: getDamagedAdvice,
  unformatted: getUnformattedAdvice,
  protected: getProtectedAdvice,
  notNdef: getForeignAdvice,
};

/**
 * @param {import('../nfc/scan').Scan} scan Without records.
 * @param {'ios' | 'android'} platform
 * @returns {ScanAdvice}
 */
export function getScanAdvice(scan, platform) {
  const getAdvice = ADVICE_BY_PROBLEM[scan.problem] ?? getBlankAdvice;
  return getAdvice(scan, platform);
}
