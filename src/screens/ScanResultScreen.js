import AppButton from '../components/base/AppButton';
import AppCard from '../components/base/AppCard';
import ButtonPair from '../components/base/ButtonPair';
import ScreenLayout from '../components/base/ScreenLayout';
import StatusMessage from '../components/base/StatusMessage';
import NfcSheet from '../components/nfc/NfcSheet';
import HeaderMenu from '../components/header/HeaderMenu';
import Recognition from '../components/library/Recognition';
import SavedTagPickerSheet from '../components/library/SavedTagPickerSheet';
import RecordList from '../components/tag/RecordList';
import TagSummaryCard from '../components/tag/TagSummaryCard';
import {ROUTES} from '../constants/routes';
import useAttempt from '../hooks/useAttempt';
import useServices from '../hooks/useServices';
import useTagSaver from '../hooks/useTagSaver';
import useTagScanner from '../hooks/useTagScanner';
import {createWriteJob} from '../nfc/jobs';

function describeProblem({problem, snapshot}, platform) {
  if (problem === 'damaged') {
    return {
      icon: 'file-alert-outline',
      title: '标签内容已损坏',
      description: snapshot.writable
        ? '读不出里面的记录。擦除或重新写入后，标签可以继续使用。'
        : '读不出里面的记录。标签是只读的，无法修复，请换一个标签。',
    };
  }
  if (problem === 'unformatted') {
    return {
      icon: 'tag-hidden',
      title: '标签还没有格式化',
      description:
        platform === 'ios'
          ? 'iPhone 无法为它格式化。用安卓手机写入一次后即可使用。'
          : '第一次写入时会自动格式化。',
    };
  }
  return {
    icon: 'tag-off-outline',
    title: '标签不兼容',
    description: '它可能是门禁卡、公交卡或银行卡，里面没有橙签能读的记录。',
  };
}

export default function ScanResultScreen({navigation, route}) {
  const {scan} = route.params;
  const {snapshot, problem} = scan;
  const {platform} = useServices();
  const {attempt: scanAttempt, scanTag} = useTagScanner();
  const writeAttempt = useAttempt();
  const {saveTag, picker} = useTagSaver(snapshot);
  const isDamaged = problem === 'damaged';

  function renderFooter() {
    const scanButton = {label: '再扫一次', onPress: scanTag};
    if (problem && !(isDamaged && snapshot.writable)) {
      return <AppButton {...scanButton} />;
    }
    const mainButton = isDamaged
      ? {
          label: '擦除标签',
          icon: 'eraser',
          onPress: () =>
            navigation.replace(ROUTES.toolWarning, {
              operation: 'erase',
              expectedUid: snapshot.uid,
            }),
        }
      : {
          label: '保存',
          icon: 'bookmark-plus-outline',
          onPress: saveTag,
        };
    return <ButtonPair secondary={scanButton} primary={mainButton} />;
  }

  return (
    <>
      <HeaderMenu
        items={[
          snapshot.records.length > 0 && {
            title: '写入这些记录',
            caption: '原样复制到另一个标签',
            icon: 'content-duplicate',
            onPress: () =>
              writeAttempt.startJob(createWriteJob(snapshot.records)),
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
      <ScreenLayout key={snapshot.uid} footer={renderFooter()}>
        <Recognition snapshot={snapshot} isUnreadable={Boolean(problem)} />
        <TagSummaryCard snapshot={snapshot} problem={problem} />
        {problem ? (
          <AppCard>
            <StatusMessage
              tone="warning"
              {...describeProblem(scan, platform)}
            />
          </AppCard>
        ) : (
          <RecordList records={snapshot.records} />
        )}
      </ScreenLayout>
      <SavedTagPickerSheet {...picker} />
      <NfcSheet attempt={scanAttempt} />
      <NfcSheet attempt={writeAttempt} />
    </>
  );
}
