import {useNavigation} from '@react-navigation/native';
import {formatUid} from '../../constants/tagLabels';
import useAttempt from '../../hooks/useAttempt';
import useConfirmation from '../../hooks/useConfirmation';
import useDiscardGuard from '../../hooks/useDiscardGuard';
import useMembership from '../../hooks/useMembership';
import {getRequiredByteCount} from '../../ndef';
import {getWriteLimit} from '../../nfc';
import {createEditJob} from '../../nfc/savedTagJobs';
import AppButton from '../base/AppButton';
import AppText from '../base/AppText';
import ListCard from '../base/ListCard';
import ListRow from '../base/ListRow';
import ScreenLayout from '../base/ScreenLayout';
import NfcSheet from '../nfc/NfcSheet';
import {hasChanges, listDroppedLabels} from './editedRecords';

function describeSize(records, snapshot, isMember) {
  if (records.length === 0) {
    return {text: '请至少添加一条记录', isWritable: false};
  }
  const byteCount = getRequiredByteCount(records);
  const availableByteCount = getWriteLimit(snapshot);
  const sizeText = `${byteCount} / ${availableByteCount} 字节`;
  if (byteCount > availableByteCount) {
    const text = `${sizeText}，这个标签装不下，请精简内容`;
    return {text, color: 'error', isWritable: false};
  }
  const text = isMember ? sizeText : `${sizeText} · 写回需要会员`;
  return {text, isWritable: true};
}

/**
 * The tag editor's frame: the target tag, `children`, and 写回标签 for `records`.
 *
 * @param {object} props
 * @param {import('../../hooks/useTagEditor').EditSource} props.source
 * @param {import('./editedRecords').EditedRecord[]} props.records
 * @param {Function} [props.handleSubmit] That of a form, which validates before the write.
 */
export default function WriteBackLayout({
  source,
  records,
  handleSubmit = onValid => onValid,
  children,
}) {
  const {snapshot, savedTag} = source;
  const navigation = useNavigation();
  const {isMember} = useMembership();
  const confirmAction = useConfirmation();
  const allowExit = useDiscardGuard(hasChanges(records, snapshot.records));
  const attempt = useAttempt({
    // After an undo the edit stays open, to be corrected or discarded.
    onSuccessClose({job}) {
      if (!job.isUndo) {
        allowExit();
        navigation.goBack();
      }
    },
  });
  const size = describeSize(records, snapshot, isMember);

  async function writeRecords() {
    const droppedLabels = listDroppedLabels(records);
    const isConfirmed =
      droppedLabels.length === 0 ||
      (await confirmAction({
        title: '有些信息无法保留',
        description: `写回后会丢掉：${droppedLabels.join('；')}。`,
        confirmLabel: '仍要写回',
      }));
    if (isConfirmed) {
      attempt.startJob(createEditJob(records, source));
    }
  }

  return (
    <ScreenLayout
      footer={
        <>
          <AppText variant="caption" align="center" color={size.color}>
            {size.text}
          </AppText>
          <AppButton
            label="写回标签"
            icon="nfc-variant"
            isDisabled={!size.isWritable}
            onPress={handleSubmit(writeRecords)}
          />
        </>
      }>
      <ListCard>
        <ListRow
          icon={savedTag ? 'bookmark-outline' : 'nfc-variant'}
          title={savedTag?.name ?? formatUid(snapshot.uid)}
          caption={savedTag ? '写回后，保存的内容一起更新' : '只写回这一个标签'}
        />
      </ListCard>
      {children}
      <NfcSheet attempt={attempt} />
    </ScreenLayout>
  );
}
