import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import AppButton from '../components/base/AppButton';
import AppIconButton from '../components/base/AppIconButton';
import AppText from '../components/base/AppText';
import LoadState from '../components/base/LoadState';
import Row from '../components/base/Row';
import ScreenLayout from '../components/base/ScreenLayout';
import NfcSheet from '../components/nfc/NfcSheet';
import HeaderMenu from '../components/header/HeaderMenu';
import Sheet from '../components/overlay/Sheet';
import RecordList from '../components/tag/RecordList';
import RenameForm from '../components/tag/RenameForm';
import TagSummaryCard from '../components/tag/TagSummaryCard';
import {ROUTES} from '../constants/routes';
import useLoadedData from '../hooks/useLoadedData';
import useNfcAvailability from '../hooks/useNfcAvailability';
import useAttempt from '../hooks/useAttempt';
import useServices from '../hooks/useServices';
import useStorageWrite from '../hooks/useStorageWrite';
import useTagRemover from '../hooks/useTagRemover';
import {createWriteJob} from '../nfc/jobs';
import {formatDateTime} from '../utils/dates';

export default function SavedDetailScreen({navigation, route}) {
  const {id} = route.params;
  const {savedTags} = useServices().storage;
  const loaded = useLoadedData(
    useCallback(() => savedTags.get(id), [savedTags, id]),
  );
  const attempt = useAttempt();
  const hasReader = useNfcAvailability() !== 'unsupported';
  const runWrite = useStorageWrite();
  const removeTag = useTagRemover(() => navigation.popTo(ROUTES.savedList));
  const [isRenaming, setIsRenaming] = useState(false);
  const openRename = () => setIsRenaming(true);
  const closeRename = () => setIsRenaming(false);
  const savedTag = loaded.data;

  const renameTag = name =>
    runWrite(async () => {
      await savedTags.updateDetails(id, {name});
      await loaded.reload();
      closeRename();
    });

  if (!savedTag) {
    return <LoadState {...loaded} />;
  }

  return (
    <ScreenLayout
      footer={
        hasReader &&
        savedTag.records.length > 0 && (
          <AppButton
            label="写入这些记录"
            icon="nfc-variant"
            onPress={() => attempt.startJob(createWriteJob(savedTag.records))}
          />
        )
      }>
      <HeaderMenu
        items={[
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
      <Row style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="heading" role="heading">
            {savedTag.name}
          </AppText>
          <AppText variant="caption">
            {`保存于 ${formatDateTime(savedTag.updatedAt)}`}
          </AppText>
        </View>
        <AppIconButton
          label="重命名"
          icon="pencil-outline"
          color="onSurface"
          background="surface"
          onPress={openRename}
        />
      </Row>
      <TagSummaryCard snapshot={savedTag} />
      <RecordList records={savedTag.records} />
      <Sheet
        isVisible={isRenaming}
        isBackdropClosing={false}
        onClose={closeRename}>
        <RenameForm
          name={savedTag.name}
          onSubmit={renameTag}
          onCancel={closeRename}
        />
      </Sheet>
      <NfcSheet attempt={attempt} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: {marginLeft: 4},
  titles: {flex: 1},
});
