// The batch's own wording, for the progress screen and the iOS system sheet.

import {describeFailure} from '../constants/nfcFailures';
import {
  ITEM_STATUS,
  countItems,
  getItemName,
  getNextItem,
  isPause,
  isRefusal,
  listItems,
} from './model';
import {listProtectedItems} from './modes/passwordCheck';
import {getRegisteredName} from './modes/register';

/** `verb` completes "继续…", and `doneLabel` follows the name of a finished tag. */
export const MODE_LABELS = {
  write: {title: '批量写入', verb: '写入', doneLabel: '已写好'},
  update: {title: '批量更新', verb: '更新', doneLabel: '已更新'},
  inspect: {title: '巡检', verb: '巡检', doneLabel: '正常'},
  register: {title: '连续登记', verb: '登记', doneLabel: '已登记'},
};

const RESULT_LABELS = {
  changed: '的内容被改过',
  unprotected: '的保护被移除了',
  restricted: '多了密码或被锁定',
  unreadable: '读不出内容',
};

const FAILURE_NOTICES = {
  alreadyDone: ({name}) => `${name} 已经完成了，请换下一个`,
  alreadySaved: ({error}) => `它已经保存为“${error.savedTag.name}”，已跳过`,
  notInBatch: () => '这个标签不在这一批里，没有改动',
  noItemLeft: () => '没有新的内容可写了，请靠近没写完的那几张',
  hasContent: () => '这个标签已有内容，已跳过',
  finishedTagRequired: () => '请靠近一个已完成的标签，用它核对密码',
};

function describeSuccessNotice(mode, {item, isPasswordCheck}) {
  if (isPasswordCheck) {
    return {tone: 'success', text: '密码核对无误'};
  }
  if (item.result === 'unknown') {
    return {tone: 'warning', text: '发现一个陌生标签'};
  }
  const name = getItemName(item);
  return RESULT_LABELS[item.result]
    ? {tone: 'warning', text: `${name} ${RESULT_LABELS[item.result]}`}
    : {tone: 'success', text: `${name} ${MODE_LABELS[mode].doneLabel}`};
}

function getFailureText(notice) {
  const {error, isTagChanged, item} = notice;
  const name = item && getItemName(item);
  if (error.code in FAILURE_NOTICES) {
    return FAILURE_NOTICES[error.code]({name, error});
  }
  const {title, detail, advice} = describeFailure({
    ...notice,
    job: {operation: 'write'},
  });
  if (item?.status === ITEM_STATUS.STARTED) {
    return isRefusal(error)
      ? `${title}，${name} 没能完成`
      : `${title}，${name} 还没完成，请重新靠近它`;
  }
  if (error.code === 'lost') {
    return '没有读完，请重新靠近，并保持不动';
  }
  const isPostponed = item?.problem && item.status === ITEM_STATUS.PENDING;
  if (error.code === 'capacity' && isPostponed) {
    return `${name} 装不进这个标签，已排到最后`;
  }
  if (isTagChanged) {
    return `${title}。${advice}`;
  }
  return `${detail ? `${title}：${detail}` : title}，请换下一个`;
}

/** Returns `{tone, text}` for the outcome of the last contact. A pause has its sheet instead. */
export function describeNotice({batch, notice}) {
  const isOutdated =
    notice?.item && notice.item !== batch.items[notice.item.index];
  if (!notice || isOutdated || isPause(notice.error)) {
    return null;
  }
  return notice.error
    ? {tone: 'warning', text: getFailureText(notice)}
    : describeSuccessNotice(batch.mode, notice);
}

/** Returns `{label, title}` for the tag that the batch waits for. `label` may be absent. */
export function describeNextTag(batch, {isPasswordCheck} = {}) {
  if (isPasswordCheck) {
    const name = getItemName(listProtectedItems(batch).at(-1));
    return {label: '先核对密码，请靠近一个已完成的标签，例如', title: name};
  }
  if (batch.mode === 'register') {
    return {
      label: '下一个',
      title: getRegisteredName(batch.options, batch.items.length),
    };
  }
  if (batch.mode !== 'write') {
    return {title: '靠近任意一个，不分顺序'};
  }
  const nextItem = getNextItem(batch);
  return nextItem
    ? {label: '下一个', title: getItemName(nextItem)}
    : {title: '请靠近没写完的贴纸'};
}

export function describeProgress(batch) {
  const {doneCount, totalCount} = countItems(batch);
  return batch.mode === 'register'
    ? `已登记 ${doneCount} 个`
    : `已完成 ${doneCount} / ${totalCount}`;
}

/** Returns the two lines of the iOS system sheet while it waits for a tag. */
export function describePrompt(state, options) {
  const {label, title} = describeNextTag(state.batch, options);
  return {
    title: label ? `${label}：${title}` : title,
    description: [describeNotice(state)?.text, describeProgress(state.batch)]
      .filter(Boolean)
      .join('\n'),
  };
}

const COMPLETION_TITLES = {
  write: '全部写好了',
  update: '全部更新好了',
  inspect: '全部扫到了',
  register: '已到一批的上限',
};

/** Returns `{title, description}` for a complete batch. */
export function describeCompletion(batch) {
  const {doneCount} = countItems(batch);
  const skippedCount = listItems(batch, ITEM_STATUS.SKIPPED).length;
  const doneText =
    batch.mode === 'register'
      ? `${doneCount} 个标签已保存`
      : `${doneCount} 个标签已核对无误`;
  const excludedCount = batch.options.excludedNames?.length ?? 0;
  const remarks = [
    skippedCount > 0 && `${skippedCount} 个已跳过`,
    excludedCount > 0 && `${excludedCount} 个没有列入`,
  ].filter(Boolean);
  return {
    title: remarks.length > 0 ? '这一批结束了' : COMPLETION_TITLES[batch.mode],
    description: [doneText, ...remarks].join('，'),
  };
}

/** Returns the batch's verb and title, such as 更新“门店餐桌”. */
export function describeBatch({mode, title}) {
  const labels = MODE_LABELS[mode];
  return title ? `${labels.verb}“${title}”` : labels.title;
}

/** Returns the consequences of ending an unfinished batch. */
export function describeEarlyEnd(batch) {
  const startedNames = listItems(batch, ITEM_STATUS.STARTED).map(getItemName);
  if (startedNames.length === 0) {
    return '结束后不能再接着做，已完成的标签不受影响。';
  }
  const risk =
    batch.options.passwordAction === 'keep'
      ? '现在可能是空的'
      : '现在可能是空的，或者没有密码保护';
  return `${startedNames.join('、')} 只做了一半，${risk}。结束后不能再接着做。`;
}
