import {useCallback} from 'react';
import {showSuccessToast} from '../actions/toast';
import AppButton from '../components/base/AppButton';
import LoadState from '../components/base/LoadState';
import ScreenLayout from '../components/base/ScreenLayout';
import SectionLabel from '../components/base/SectionLabel';
import SavedChipCard from '../components/library/SavedChipCard';
import SavedTagSummaryCard from '../components/library/SavedTagSummaryCard';
import NfcSheet from '../components/nfc/NfcSheet';
import ScanMessage from '../components/scan/ScanMessage';
import RecordList from '../components/tag/RecordList';
import {formatUid} from '../constants/tagLabels';
import useLoadedData from '../hooks/useLoadedData';
import useScanAttempt from '../hooks/useScanAttempt';
import useServices from '../hooks/useServices';
import useStorageWrite from '../hooks/useStorageWrite';
import {createReadJob} from '../nfc/jobs';
import {truncateText} from '../utils/text';

const MAX_BUTTON_NAME_LENGTH = 8;

/** Resolves to the tag's entry and the batch's group, where they exist. */
async function loadSavedTagAndGroup({storage, batches}, snapshot) {
  const {groupId} = await batches.load();
  const [match] = await storage.savedTags.listMatches(snapshot);
  const groups = await storage.groups.list();
  const group = groups.find(({id}) => id === groupId);
  return {savedTag: match?.savedTag, group};
}

function describeTag({snapshot, problem}, savedTag) {
  if (savedTag) {
    const {groupName} = savedTag;
    return {
      title: '它不在这次巡检里',
      description: groupName ? `它保存在“${groupName}”` : '它保存过，没有分组',
    };
  }
  if (!problem) {
    return {
      title: '橙签没有保存过它',
      description: '如果不是你贴的，请把它撕掉，别打开上面的链接',
    };
  }
  const uidText = snapshot.uid ? `\n${formatUid(snapshot.uid)}` : '';
  return {
    title: problem === 'protected' ? '它有密码，读不出内容' : '读不出它的内容',
    description: `如果不是你贴的，请把它撕掉${uidText}`,
  };
}

function getAddLabel({savedTag, group}) {
  if (!group) {
    return savedTag ? '加入这次巡检' : '保存这个标签';
  }
  const groupName = truncateText(group.name, MAX_BUTTON_NAME_LENGTH);
  return `${savedTag ? '移到' : '加入'}“${groupName}”`;
}

/** A tag that an inspection did not expect. The params are `{itemIndex, scan}`. */
export default function UnknownTagScreen({navigation, route}) {
  const {itemIndex, scan} = route.params;
  const {snapshot, problem} = scan;
  const services = useServices();
  const runWrite = useStorageWrite();
  const loaded = useLoadedData(
    useCallback(
      () => loadSavedTagAndGroup(services, snapshot),
      [services, snapshot],
    ),
  );
  const attempt = useScanAttempt(newScan =>
    navigation.setParams({scan: newScan}),
  );

  if (!loaded.data) {
    return <LoadState {...loaded} />;
  }

  async function addTag() {
    const {savedTags} = services.storage;
    // Read again, so that a retry does not save the tag twice.
    const {savedTag, group} = await loadSavedTagAndGroup(services, snapshot);
    const id = savedTag?.id ?? (await savedTags.add(snapshot));
    if (group) {
      await savedTags.move([id], group.id);
    }
    await services.batches.linkItemToSavedTag(
      itemIndex,
      await savedTags.get(id),
      scan,
    );
    showSuccessToast(group ? `已加入“${group.name}”` : '已加入这次巡检');
    navigation.goBack();
  }

  const {savedTag} = loaded.data;
  // The inspection sent it no password, which a rescan asks for.
  const isRescanNeeded = problem === 'protected' || (problem && !savedTag);
  const rescanButton = {
    label: '再扫一次',
    icon: 'nfc-variant',
    onPress: () => attempt.startJob(createReadJob({expectedUid: snapshot.uid})),
  };
  const addButton = {
    label: getAddLabel(loaded.data),
    icon: 'folder-plus-outline',
    onPress: () => runWrite(addTag),
  };

  return (
    <ScreenLayout
      footer={<AppButton {...(isRescanNeeded ? rescanButton : addButton)} />}>
      <ScanMessage
        icon="tag-off-outline"
        tone="slate"
        {...describeTag(scan, savedTag)}
      />
      {savedTag && <SavedTagSummaryCard savedTag={savedTag} />}
      {!problem && (
        <>
          <RecordList records={snapshot.records} />
          <SectionLabel>标签</SectionLabel>
          <SavedChipCard savedTag={snapshot} />
        </>
      )}
      <NfcSheet attempt={attempt} />
    </ScreenLayout>
  );
}
