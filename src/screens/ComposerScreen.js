import {useCallback} from 'react';
import AppButton from '../components/base/AppButton';
import EmptyState from '../components/base/EmptyState';
import LoadState from '../components/base/LoadState';
import ScreenLayout from '../components/base/ScreenLayout';
import DraftList from '../components/composer/DraftList';
import SizeSummary from '../components/composer/SizeSummary';
import NfcSheet from '../components/nfc/NfcSheet';
import HeaderAction from '../components/header/HeaderAction';
import {ROUTES} from '../constants/routes';
import {isValidWithoutBatch} from '../forms';
import useDialog from '../hooks/useDialog';
import useLoadedData from '../hooks/useLoadedData';
import useAttempt from '../hooks/useAttempt';
import useServices from '../hooks/useServices';
import {hasPlaceholder} from '../ndef/placeholder';
import {createWriteJob} from '../nfc/jobs';

function createPlaceholderDialog(records) {
  return {
    title: '记录里有 {n}',
    description: '只有批量写入会把它换成编号。',
    buttons: [
      {label: '去批量写入', value: 'batch'},
      records.every(isValidWithoutBatch) && {
        label: '原样写入',
        value: 'write',
        variant: 'tonal',
      },
      {label: '取消'},
    ].filter(Boolean),
  };
}

async function loadComposer(storage) {
  const drafts = await storage.drafts.list();
  const records = drafts.filter(draft => draft.isSelected);
  return {drafts, records};
}

export default function ComposerScreen({navigation}) {
  const {storage} = useServices();
  const loaded = useLoadedData(
    useCallback(() => loadComposer(storage), [storage]),
  );
  const attempt = useAttempt();
  const showDialog = useDialog();

  if (!loaded.data) {
    return <LoadState {...loaded} />;
  }

  const {drafts, records} = loaded.data;

  const openBatch = () =>
    navigation.navigate(ROUTES.batchCounter, {shouldUseDrafts: true});

  // The list on screen can be stale, so it is read again.
  async function writeRecords() {
    const selectedRecords = (await loaded.reload())?.records ?? [];
    if (selectedRecords.length === 0) {
      return;
    }
    const choice = hasPlaceholder(selectedRecords)
      ? await showDialog(createPlaceholderDialog(selectedRecords))
      : 'write';
    if (choice === 'write') {
      attempt.startJob(createWriteJob(selectedRecords, {isDraft: true}));
    } else if (choice === 'batch') {
      openBatch();
    }
  }

  return (
    <ScreenLayout
      footer={
        drafts.length > 0 && (
          <>
            <SizeSummary records={records} />
            <AppButton
              label="写入"
              icon="nfc-variant"
              isDisabled={records.length === 0}
              onPress={writeRecords}
            />
          </>
        )
      }>
      {records.length > 0 && (
        <HeaderAction>
          <AppButton variant="link" label="批量" onPress={openBatch} />
        </HeaderAction>
      )}
      {drafts.length > 0 ? (
        <DraftList drafts={drafts} onChange={loaded.reload} />
      ) : (
        <EmptyState
          icon="pencil-plus-outline"
          title="还没有要写入的记录"
          description="添加网址、Wi-Fi 或名片，再写入标签"
          action={{
            label: '添加记录',
            icon: 'plus',
            onPress: () => navigation.navigate(ROUTES.recordTypePicker),
          }}
        />
      )}
      <NfcSheet attempt={attempt} />
    </ScreenLayout>
  );
}
