import {useState} from 'react';
import {getItemName} from '../../batch/model';
import useAnnouncement from '../../hooks/useAnnouncement';
import useServices from '../../hooks/useServices';
import useStorageWrite from '../../hooks/useStorageWrite';
import {getReadableRecords} from '../../nfc/content';
import AppButton from '../base/AppButton';
import StatusMessage from '../base/StatusMessage';
import SwitchRow from '../base/SwitchRow';
import RecordComparison from '../tag/RecordComparison';

function describeQuestion(mode, item, {isAboutContent, savedTag}) {
  if (mode === 'update') {
    return {
      title: `${getItemName(item)} 的内容被改过`,
      description: '这次还没有改动它。更新会覆盖它现在的内容。',
    };
  }
  const savedText = savedTag ? `它已经保存为“${savedTag.name}”。` : '';
  return isAboutContent
    ? {
        title: '标签已有其他内容',
        description: `${savedText}覆盖后，标签上原来的内容无法恢复。`,
      }
    : {
        title: '这个标签保存过',
        description: `${savedText}替换后，原来保存的内容就没有了。`,
      };
}

/** Returns `{label, variant, answers}` for each way to write the tag. */
function listAnswers({isAboutContent, savedTag}) {
  const contentAnswer = isAboutContent ? {contentPolicy: 'overwrite'} : {};
  if (!savedTag) {
    return [{label: '覆盖这个标签', variant: 'danger', answers: contentAnswer}];
  }
  const verb = isAboutContent ? '覆盖' : '写入';
  return [
    {
      label: `${verb}，两个都保留`,
      variant: 'tonal',
      answers: {...contentAnswer, duplicatePolicy: 'keepBoth'},
    },
    {
      label: `${verb}，并替换已保存的`,
      variant: 'danger',
      answers: {...contentAnswer, duplicatePolicy: 'replace'},
    },
  ];
}

function getComparison(mode, item, {tagState, question}) {
  const tagRecords = getReadableRecords(tagState);
  if (mode === 'update') {
    // The entry itself may have been edited during a pause.
    const savedLabel = '这一批开始时保存的内容';
    return {
      savedLabel,
      savedRecords: item.savedRecords,
      currentRecords: tagRecords,
    };
  }
  const newContent = {savedLabel: '要写入的内容', savedRecords: item.records};
  return question.isAboutContent
    ? {...newContent, currentRecords: tagRecords}
    : {
        ...newContent,
        currentLabel: '保存的内容',
        currentRecords: question.savedTag.records,
      };
}

/** Asks about a tag with other content, or one that is already saved. */
export default function QuestionView({runner}) {
  const {batches} = useServices();
  const runWrite = useStorageWrite();
  const [isForRest, setIsForRest] = useState(false);
  // The sheet keeps this view while it slides out, when the batch may have ended.
  const [{mode}] = useState(batches.getState().batch);
  const {uid, item, error} = runner.state;
  const message = describeQuestion(mode, item, error.question);
  useAnnouncement(message.title);

  const answerQuestion = answers =>
    runWrite(async () => {
      await batches.answerQuestion(uid, answers, {isForRest});
      runner.resume();
    });

  const skipTag = () =>
    runWrite(async () => {
      if (isForRest) {
        const answers = error.question.isAboutContent
          ? {contentPolicy: 'skip'}
          : {duplicatePolicy: 'skip'};
        await batches.answerQuestion(uid, answers, {isForRest});
      }
      await runner.skipTag();
    });

  return (
    <>
      <StatusMessage {...message} />
      <RecordComparison {...getComparison(mode, item, error)} />
      {mode === 'write' && (
        <SwitchRow
          isInline
          title="之后的都这样处理"
          value={isForRest}
          onChange={setIsForRest}
        />
      )}
      <AppButton label="跳过这个标签" variant="neutral" onPress={skipTag} />
      {listAnswers(error.question).map(({answers, ...button}) => (
        <AppButton
          key={button.label}
          {...button}
          onPress={() => answerQuestion(answers)}
        />
      ))}
    </>
  );
}
