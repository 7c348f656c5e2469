import {ITEM_STATUS, getItemName, listItems} from '../../batch/model';
import Notice from '../base/Notice';

const MAX_NAME_COUNT = 3;

const EXCLUSION_REASONS = {
  write: '预览里有问题，没有写入',
  update: '预览里标为改不了，没有更新',
  inspect: '没有序列号或重复保存，没有检查',
};

function joinNames(names) {
  const text = names.slice(0, MAX_NAME_COUNT).join('、');
  return names.length > MAX_NAME_COUNT ? `${text} 等 ${names.length} 个` : text;
}

const listNames = items => joinNames(items.map(getItemName));

function describePasswordVersions({options}, doneItems) {
  const lines = Array.from(
    {length: options.passwordVersion + 1},
    (_, version) => {
      const items = doneItems.filter(item => item.passwordVersion === version);
      return (
        items.length > 0 && `第 ${version + 1} 个密码：${listNames(items)}`
      );
    },
  );
  return [
    '这一批用了不止一个密码，下面的列表标出了每个标签用的是哪个。',
    ...lines,
  ]
    .filter(Boolean)
    .join('\n');
}

/** Notices about the passwords of the finished tags and, with `isFinal`, about what the batch left out. */
export default function BatchSummary({batch, isFinal}) {
  const {excludedNames = []} = batch.options;
  const doneItems = listItems(batch, ITEM_STATUS.DONE);
  const unprotectedItems =
    batch.mode === 'update'
      ? doneItems.filter(({result}) => result === 'unprotected')
      : [];
  return (
    <>
      {doneItems.some(({passwordVersion}) => passwordVersion > 0) && (
        <Notice
          icon="key-outline"
          text={describePasswordVersions(batch, doneItems)}
        />
      )}
      {unprotectedItems.length > 0 && (
        <Notice
          icon="shield-off-outline"
          text={`${listNames(unprotectedItems)} 的密码之前已被移除，或者不再保护读取。可以用“只改密码”重新设置。`}
        />
      )}
      {isFinal && excludedNames.length > 0 && (
        <Notice
          text={`${EXCLUSION_REASONS[batch.mode]}：${joinNames(excludedNames)}`}
        />
      )}
    </>
  );
}
