import AppButton from '../components/base/AppButton';
import AppText from '../components/base/AppText';
import ButtonPair from '../components/base/ButtonPair';
import ScreenLayout from '../components/base/ScreenLayout';
import SectionLabel from '../components/base/SectionLabel';
import TaskProgress from '../components/base/TaskProgress';
import HeaderMenu from '../components/header/HeaderMenu';
import ReplaceStickerCard from '../components/library/ReplaceStickerCard';
import SavedChipCard from '../components/library/SavedChipCard';
import SavedTagHeading from '../components/library/SavedTagHeading';
import SavedTagLoadState from '../components/library/SavedTagLoadState';
import NfcSheet from '../components/nfc/NfcSheet';
import RemedyLink from '../components/remedy/RemedyLink';
import RecordList from '../components/tag/RecordList';
import {ROUTES} from '../constants/routes';
import {INSPECTION_LABELS, getProtectionChips} from '../constants/tagLabels';
import useAttempt from '../hooks/useAttempt';
import useHasReader from '../hooks/useHasReader';
import useSavedTag from '../hooks/useSavedTag';
import useTagEditor from '../hooks/useTagEditor';
import useTagExport from '../hooks/useTagExport';
import useTagRemover from '../hooks/useTagRemover';
import {hasInspectionProblem} from '../nfc/inspection';
import {createWriteJob} from '../nfc/jobs';
import {formatDateTime, formatRelativeDay} from '../utils/dates';

function getInspectionChip({inspectionResult, inspectedAt}) {
  const chip = INSPECTION_LABELS[inspectionResult];
  const activity = inspectionResult === 'unfinished' ? '' : '巡检';
  return (
    chip && {
      ...chip,
      label: `${formatRelativeDay(inspectedAt)}${activity}${chip.label}`,
    }
  );
}

function describeHistory({updatedAt, inspectionResult, lastIntactAt}) {
  const savedLine = `保存于 ${formatDateTime(updatedAt)}`;
  return lastIntactAt && inspectionResult !== 'intact'
    ? `${savedLine}\n上次巡检正常是 ${formatDateTime(lastIntactAt)}`
    : savedLine;
}

export default function SavedDetailScreen({navigation, route}) {
  const {id} = route.params;
  const loaded = useSavedTag(id);
  const attempt = useAttempt({onSuccessClose: loaded.reload});
  const hasReader = useHasReader();
  const {removeTag} = useTagRemover(navigation.goBack);
  const {progress, printCards} = useTagExport();
  const {editSavedTag} = useTagEditor();
  const savedTag = loaded.data;

  if (!savedTag) {
    return <SavedTagLoadState loaded={loaded} />;
  }

  const hasRecords = savedTag.records.length > 0;
  const editButton = {
    label: '编辑',
    icon: 'pencil-outline',
    onPress: () => editSavedTag(savedTag),
  };
  const writeButton = {
    label: '写入这些记录',
    onPress: () => attempt.startJob(createWriteJob(savedTag.records)),
  };
  const buttons = hasRecords ? (
    <ButtonPair secondary={writeButton} primary={editButton} />
  ) : (
    <AppButton {...editButton} />
  );

  return (
    <ScreenLayout
      footer={progress ? <TaskProgress {...progress} /> : hasReader && buttons}>
      <HeaderMenu
        items={[
          hasRecords && {
            title: '打印',
            caption: '一张带名称的二维码卡片',
            icon: 'printer-outline',
            color: 'blue',
            onPress: () => printCards({ids: [id]}),
          },
          {
            title: '技术详情',
            icon: 'chip',
            color: 'slate',
            onPress: () =>
              navigation.navigate(ROUTES.tagDetails, {
                scan: {snapshot: savedTag},
              }),
          },
          {
            title: '删除',
            icon: 'trash-can-outline',
            color: 'error',
            onPress: () => removeTag(savedTag),
          },
        ]}
      />
      <SavedTagHeading
        savedTag={savedTag}
        chips={[...getProtectionChips(savedTag), getInspectionChip(savedTag)]}
        button={{
          label: '重命名、分组和备注',
          icon: 'pencil-outline',
          onPress: () => navigation.navigate(ROUTES.savedTagEditor, {id}),
        }}
      />
      {hasReader && hasInspectionProblem(savedTag) && (
        <RemedyLink savedTag={savedTag} result={savedTag.inspectionResult} />
      )}
      <RecordList records={savedTag.records} />
      <SectionLabel>标签</SectionLabel>
      <SavedChipCard savedTag={savedTag} />
      {hasReader && (
        <ReplaceStickerCard
          onPress={() => navigation.navigate(ROUTES.replaceSticker, {id})}
        />
      )}
      <AppText variant="caption" align="center">
        {describeHistory(savedTag)}
      </AppText>
      <NfcSheet attempt={attempt} />
    </ScreenLayout>
  );
}
