import AppButton from '../components/base/AppButton';
import ButtonPair from '../components/base/ButtonPair';
import ListCard from '../components/base/ListCard';
import ListRow from '../components/base/ListRow';
import LoadState from '../components/base/LoadState';
import Notice from '../components/base/Notice';
import ScreenLayout from '../components/base/ScreenLayout';
import SectionLabel from '../components/base/SectionLabel';
import HeaderMenu from '../components/header/HeaderMenu';
import Recognition from '../components/library/Recognition';
import SavedTagPickerSheet from '../components/library/SavedTagPickerSheet';
import NfcSheet from '../components/nfc/NfcSheet';
import ScanAdvice from '../components/scan/ScanAdvice';
import UnfinishedLock from '../components/scan/UnfinishedLock';
import RecordList from '../components/tag/RecordList';
import TagSummaryCard from '../components/tag/TagSummaryCard';
import {ROUTES} from '../constants/routes';
import {getScanAdvice} from '../constants/scanAdvice';
import useAttempt from '../hooks/useAttempt';
import useSavedMatches from '../hooks/useSavedMatches';
import useScanActions from '../hooks/useScanActions';
import useServices from '../hooks/useServices';
import useTagScanner from '../hooks/useTagScanner';
import {createWriteJob} from '../nfc/jobs';

export default function ScanResultScreen({navigation, route}) {
  const {scan} = route.params;
  const {snapshot, problem} = scan;
  const {platform} = useServices();
  const {attempt: scanAttempt, scanTag} = useTagScanner();
  const writeAttempt = useAttempt();
  const savedMatches = useSavedMatches(snapshot);
  const savedTag = savedMatches.matches[0]?.savedTag;
  const {buttons, picker} = useScanActions(scan, savedTag);
  const hasRecords = snapshot.records.length > 0;
  const isContentLost = !hasRecords && savedTag?.records.length > 0;

  const copyRecords = () =>
    writeAttempt.startJob(createWriteJob(snapshot.records));

  // Each layout is `{body, mainButton}`.
  function createRecordsLayout() {
    const body = (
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
    );
    return {body, mainButton: savedTag ? buttons.edit : buttons.save};
  }

  function createEmptyLayout() {
    if (isContentLost) {
      return {
        body: <TagSummaryCard scan={scan} />,
        mainButton: buttons.restore,
      };
    }
    const advice = getScanAdvice(scan, platform);
    const hasSaveLink = !problem && advice.mainAction !== 'save';
    const body = (
      <>
        <ScanAdvice advice={advice} />
        <SectionLabel action={hasSaveLink && buttons.save}>标签</SectionLabel>
        <TagSummaryCard scan={scan} />
      </>
    );
    return {body, mainButton: buttons[advice.mainAction]};
  }

  const {body, mainButton} = hasRecords
    ? createRecordsLayout()
    : createEmptyLayout();
  const scanButton = {label: '再扫一次', onPress: scanTag};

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
      {/* The lookup decides the main button, which must not change under a finger. */}
      {savedMatches.isLoading ? (
        <LoadState />
      ) : (
        <ScreenLayout
          footer={
            mainButton ? (
              <ButtonPair secondary={scanButton} primary={mainButton} />
            ) : (
              <AppButton {...scanButton} />
            )
          }>
          {isContentLost && (
            <Notice
              icon="alert-outline"
              text={`这个标签现在${problem ? '读不出内容' : '是空的'}。橙签里保存的可能是唯一的一份。`}
            />
          )}
          <Recognition scan={scan} savedMatches={savedMatches} />
          {body}
        </ScreenLayout>
      )}
      <SavedTagPickerSheet {...picker} />
      <NfcSheet attempt={scanAttempt} />
      <NfcSheet attempt={writeAttempt} />
    </>
  );
}
