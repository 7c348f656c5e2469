import AppButton from '../components/base/AppButton';
import AppCard from '../components/base/AppCard';
import IconLine from '../components/base/IconLine';
import ScreenLayout from '../components/base/ScreenLayout';
import StatusMessage from '../components/base/StatusMessage';
import SavedTagLoadState from '../components/library/SavedTagLoadState';
import SavedTagSummaryCard from '../components/library/SavedTagSummaryCard';
import NewPasswordSheet from '../components/nfc/NewPasswordSheet';
import NfcSheet from '../components/nfc/NfcSheet';
import RecordSize from '../components/record/RecordSize';
import useSavedTag from '../hooks/useSavedTag';
import useSavedTagWrite from '../hooks/useSavedTagWrite';
import useServices from '../hooks/useServices';
import {createReplaceJob} from '../nfc/savedTagJobs';

function listPoints({writable, locked, passwordScope}) {
  return [
    {
      icon: 'check-circle-outline',
      color: 'success',
      text: '名称、分组、备注和内容都不变',
    },
    passwordScope && {
      icon: 'key-outline',
      text: '下一步给新贴纸设置密码',
    },
    !writable && {
      icon: 'lock-open-variant-outline',
      color: 'warning',
      text: locked
        ? '旧贴纸已锁定。新贴纸不会自动锁定，写好后再由你决定'
        : '旧贴纸已部分锁定，新贴纸不会锁定',
    },
    {
      icon: 'lightbulb-on-outline',
      color: 'warning',
      text: '旧贴纸不会失效，还在的话请撕掉',
    },
  ].filter(Boolean);
}

/** Writes the saved tag `id` to a new sticker, and moves the entry to its UID. */
export default function ReplaceStickerScreen({route}) {
  const {savedTags} = useServices().storage;
  const loaded = useSavedTag(route.params.id);
  const savedTag = loaded.data;
  const {attempt, startWrite, passwordSheet} = useSavedTagWrite(protection =>
    createReplaceJob(savedTags, savedTag, protection),
  );

  if (!savedTag) {
    return <SavedTagLoadState loaded={loaded} />;
  }

  return (
    <ScreenLayout
      footer={
        <>
          <RecordSize records={savedTag.records} />
          <AppButton
            label="写入新贴纸"
            icon="nfc-variant"
            onPress={() => startWrite(savedTag.passwordScope)}
          />
        </>
      }>
      <StatusMessage
        icon="swap-horizontal"
        title="准备一张空白贴纸"
        description="写好后，橙签就认这张新的"
      />
      <SavedTagSummaryCard savedTag={savedTag} />
      <AppCard>
        {listPoints(savedTag).map(point => (
          <IconLine key={point.icon} {...point} />
        ))}
      </AppCard>
      <NewPasswordSheet {...passwordSheet} />
      <NfcSheet attempt={attempt} />
    </ScreenLayout>
  );
}
