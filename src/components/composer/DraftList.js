import {useNavigation} from '@react-navigation/native';
import {getRecordSummary} from '../../constants/recordKinds';
import {ROUTES} from '../../constants/routes';
import useConfirmation from '../../hooks/useConfirmation';
import useServices from '../../hooks/useServices';
import useStorageWrite from '../../hooks/useStorageWrite';
import ListCard from '../base/ListCard';
import SectionLabel from '../base/SectionLabel';
import AddRecordButton from '../record/AddRecordButton';
import DraftRow from './DraftRow';
import LinkWarning from './LinkWarning';
import TapPreview from './TapPreview';
import {groupDrafts} from './draftEntries';

const getIds = entries => entries.flatMap(({ids}) => ids);

/** The drafts with their menus and tap preview. `onChange` follows each write. */
export default function DraftList({drafts, onChange}) {
  const navigation = useNavigation();
  const repository = useServices().storage.drafts;
  const confirmAction = useConfirmation();
  const runWrite = useStorageWrite();
  const entries = groupDrafts(drafts);
  const selectedEntries = entries.filter(({draft}) => draft.isSelected);

  const changeDrafts = write => runWrite(() => write().then(onChange));
  const moveEntry = ({ids}, targetIndex) =>
    changeDrafts(() => repository.move(ids, targetIndex));
  const setSelected = (changedEntries, isSelected) =>
    changeDrafts(() =>
      repository.setSelected(getIds(changedEntries), isSelected),
    );
  const editEntry = ({formKind, draft}) =>
    navigation.navigate(ROUTES.recordEditor, {formKind, draft});
  const showQrCode = record => navigation.navigate(ROUTES.qrCode, {record});

  async function removeEntries(removedEntries, question) {
    if (await confirmAction({...question, isDestructive: true})) {
      await changeDrafts(() => repository.remove(getIds(removedEntries)));
    }
  }

  const removeEntry = entry =>
    removeEntries([entry], {
      title: '删除这条记录？',
      description: getRecordSummary(entry.draft),
      confirmLabel: '删除',
    });
  const removeAllEntries = () =>
    removeEntries(entries, {
      title: `清空这 ${entries.length} 条记录？`,
      description: '已经写好的标签和已保存的标签不受影响。',
      confirmLabel: '全部删除',
    });

  return (
    <>
      <LinkWarning
        entries={selectedEntries}
        onMoveFirst={entry => moveEntry(entry, 0)}
        onDeselect={otherEntries => setSelected(otherEntries, false)}
      />
      <SectionLabel action={{label: '清空', onPress: removeAllEntries}}>
        按顺序写入已勾选的记录
      </SectionLabel>
      <ListCard>
        {entries.map((entry, index) => (
          <DraftRow
            key={entry.draft.id}
            entry={entry}
            onEdit={() => editEntry(entry)}
            onMoveUp={
              index > 0 &&
              (() => moveEntry(entry, entries[index - 1].startIndex))
            }
            onMoveDown={
              index < entries.length - 1 &&
              (() =>
                moveEntry(
                  entry,
                  entry.startIndex + entries[index + 1].ids.length,
                ))
            }
            onRemove={() => removeEntry(entry)}
            onSelect={isSelected => setSelected([entry], isSelected)}
          />
        ))}
      </ListCard>
      <AddRecordButton
        onPress={() => navigation.navigate(ROUTES.recordTypePicker)}
      />
      {selectedEntries.length > 0 && (
        <TapPreview
          records={selectedEntries.flatMap(entry => entry.drafts)}
          onShowQrCode={showQrCode}
        />
      )}
    </>
  );
}
