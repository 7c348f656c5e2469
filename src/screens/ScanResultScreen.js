import AppButton from '../components/base/AppButton';
import ButtonPair from '../components/base/ButtonPair';
import ListCard from '../components/base/ListCard';
import ListRow from '../components/base/ListRow';
import Notice from '../components/base/Notice';
import ScreenLayout from '../components/base/ScreenLayout';
import SectionLabel from '../components/base/SectionLabel';
import HeaderMenu from '../components/header/HeaderMenu';
import Recognition from '../components/library/Recognition';
import SavedTagPickerSheet from '../components/library/SavedTagPickerSheet';
import NfcSheet from '../components/nfc/NfcSheet';
import NextSteps from '../components/scan/NextSteps';
import ScanMessage from '../components/scan/ScanMessage';
import UnfinishedLock from '../components/scan/UnfinishedLock';
import RecordList from '../components/tag/RecordList';
import TagSummaryCard from '../components/tag/TagSummaryCard';
import {ROUTES} from '../constants/routes';
import {getScanState} from '../constants/scanStates';
import useAttempt from '../hooks/useAttempt';
import useSavedMatches from '../hooks/useSavedMatches';
import useServices from '../hooks/useServices';
import useTagEditor from '../hooks/useTagEditor';
import useTagSaver from '../hooks/useTagSaver';
import useTagScanner from '../hooks/useTagScanner';
import {createWriteJob} from '../nfc/jobs';

export default function ScanResultScreen({navigation, route}) {
  const {scan} = route.params;
  const {snapshot, problem} = scan;
  const {platform} = useServices();
  const {attempt: scanAttempt, scanTag} = useTagScanner();
  const writeAttempt = useAttempt();
  const {saveTag, picker} = useTagSaver(snapshot);
  const {editScannedTag} = useTagEditor();
  const savedMatches = useSavedMatches(snapshot);
  const savedTag = savedMatches.matches[0]?.savedTag;
  const hasRecords = snapshot.records.length > 0;
  const state = hasRecords ? null : getScanState(scan, platform);
  const isContentLost = !hasRecords && savedTag?.records.length > 0;

  const copyRecords = () =>
    writeAttempt.startJob(createWriteJob(snapshot.records));

  const buttons = {
    scan: {label: '再扫一次', onPress: scanTag},
    save: {label: '保存', icon: 'bookmark-plus-outline', onPress: saveTag},
    edit: {
      label: '编辑',
      icon: 'pencil-outline',
      onPress: () => editScannedTag(snapshot),
    },
    write: {
      label: '写入内容',
      icon: 'pencil-outline',
      onPress: () => navigation.navigate(ROUTES.composer),
    },
    erase: {
      label: '擦除标签',
      icon: 'eraser',
      onPress: () =>
        navigation.navigate(ROUTES.toolWarning, {
          operation: 'erase',
          expectedUid: snapshot.uid,
          tagName: savedTag?.name,
        }),
    },
    openSaved: {
      label: '查看保存的内容',
      onPress: () => navigation.navigate(ROUTES.savedDetail, {id: savedTag.id}),
    },
  };

  function getMainButton() {
    if (hasRecords) {
      return savedTag ? buttons.edit : buttons.save;
    }
    return isContentLost ? buttons.openSaved : buttons[state.mainAction];
  }

  const mainButton = getMainButton();
  const canSaveBlank = !problem && mainButton !== buttons.save;

  return (
    <>
      <HeaderMenu
        items={[
          hasRecords && {
            title: '写入这些记录',
            caption: '原样复制到另一个标签',
            icon: 'content-duplicate',
            onPress: copyRecords,
          },
          {
            title: '技术详情',
            icon: 'chip',
            color: 'slate',
            onPress: () => navigation.navigate(ROUTES.tagDetails, {scan}),
          },
        ]}
      />
      {/* Another tag starts from the top, where its recognition is shown. */}
      <ScreenLayout
        key={snapshot.uid}
        footer={
          mainButton ? (
            <ButtonPair secondary={buttons.scan} primary={mainButton} />
          ) : (
            <AppButton {...buttons.scan} />
          )
        }>
        {isContentLost && !problem && (
          <Notice
            icon="alert-outline"
            text="这个标签现在是空的。橙签里保存的内容可能是唯一的一份。"
          />
        )}
        <Recognition scan={scan} savedMatches={savedMatches} />
        {hasRecords ? (
          <>
            <TagSummaryCard scan={scan} />
            <UnfinishedLock scan={scan} tagName={savedTag?.name} />
            <RecordList
              records={snapshot.records}
              action={savedTag ? buttons.save : buttons.edit}
            />
            {!snapshot.writable && (
              <ListCard>
                <ListRow
                  icon="content-duplicate"
                  title="复制到新标签"
                  caption="这个标签不能再改写"
                  onPress={copyRecords}
                />
              </ListCard>
            )}
          </>
        ) : (
          <>
            {(problem || !isContentLost) && (
              <>
                <ScanMessage {...state.message} />
                <NextSteps state={state} />
                <SectionLabel action={canSaveBlank && buttons.save}>
                  标签
                </SectionLabel>
              </>
            )}
            <TagSummaryCard scan={scan} />
          </>
        )}
      </ScreenLayout>
      <SavedTagPickerSheet {...picker} />
      <NfcSheet attempt={scanAttempt} />
      <NfcSheet attempt={writeAttempt} />
    </>
  );
}
