import {useState} from 'react';
import AppButton from '../base/AppButton';
import Notice from '../base/Notice';
import SectionLabel from '../base/SectionLabel';
import SavedTagChoices from '../library/SavedTagChoices';

function describeOffer({job, sync: {candidates}}) {
  const subject =
    candidates.length === 1
      ? `这个标签保存为“${candidates[0].name}”`
      : `这个标签保存了 ${candidates.length} 份`;
  const result = job.operation === 'erase' ? '也会清空' : '会换成刚写入的';
  return `${subject}，保存的内容还没有变。更新后${result}。`;
}

function UpdateOffer({attempt}) {
  const {state, updateSavedTag} = attempt;
  const {candidates} = state.sync;
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <Notice icon="bookmark-outline" text={describeOffer(state)} />
      {isChoosing ? (
        <>
          <SectionLabel>更新哪一份？</SectionLabel>
          <SavedTagChoices savedTags={candidates} onSelect={updateSavedTag} />
        </>
      ) : (
        <AppButton
          label="更新保存的内容"
          variant="tonal"
          onPress={() =>
            candidates.length === 1
              ? updateSavedTag(candidates[0])
              : setIsChoosing(true)
          }
        />
      )}
    </>
  );
}

function UpdateResult({attempt}) {
  const {sync, uid} = attempt.state;
  const {savedTag, isUnprotected} = sync;
  const text =
    savedTag.uid === uid
      ? `“${savedTag.name}”保存的内容已和标签一致。`
      : `“${savedTag.name}”已换到这张贴纸。`;
  return (
    <>
      <Notice tone="success" text={text} />
      {isUnprotected && (
        <Notice
          icon="shield-off-outline"
          text="它的密码已被移除，或者不再保护读取。可以在标签详情里重新设置。"
        />
      )}
    </>
  );
}

function RevertResult({attempt}) {
  const {name} = attempt.state.sync.savedTag;
  return <Notice tone="success" text={`“${name}”也已恢复原样。`} />;
}

function UpdateFailure({attempt}) {
  const {savedTag} = attempt.state.sync;
  return (
    <>
      <Notice
        tone="error"
        text={`标签已写好，但没能更新“${savedTag.name}”。请确认手机还有存储空间，然后重新保存，不用再靠近标签。`}
      />
      <AppButton
        label="重新保存"
        onPress={() => attempt.updateSavedTag(savedTag)}
      />
    </>
  );
}

function LookupFailure() {
  return <Notice text="没能与已保存的标签比对，保存的内容没有改动。" />;
}

const VIEWS = {
  offered: UpdateOffer,
  updated: UpdateResult,
  reverted: RevertResult,
  failed: UpdateFailure,
  lookupFailed: LookupFailure,
};

/** The part of the Done sheet that shows the SavedTagSync of `attempt`. */
export default function SavedTagSyncView({attempt}) {
  const StatusView = VIEWS[attempt.state.sync.status];
  return <StatusView attempt={attempt} />;
}
