import {useNavigation} from '@react-navigation/native';
import {getRecordSummary} from '../../constants/recordKinds';
import {ROUTES} from '../../constants/routes';
import {canEditRecord} from '../../forms';
import useConfirmation from '../../hooks/useConfirmation';
import ListCard from '../base/ListCard';
import Notice from '../base/Notice';
import SectionLabel from '../base/SectionLabel';
import {groupDrafts} from '../composer/draftEntries';
import DraftRow from '../composer/DraftRow';
import TapPreview from '../composer/TapPreview';
import AddRecordButton from '../record/AddRecordButton';
import WriteBackLayout from './WriteBackLayout';

/** The rows of a tag's `records`. `onChange` and `onAddRecord` take the whole list. */
export default function RecordListEditor({
  source,
  records,
  onChange,
  onAddRecord,
}) {
  const navigation = useNavigation();
  const confirmAction = useConfirmation();
  const entries = groupDrafts(records);

  const setEntries = newEntries =>
    onChange(newEntries.flatMap(entry => entry.drafts));
  const omitEntry = entry => entries.filter(other => other !== entry);

  function moveEntry(entry, targetIndex) {
    const newEntries = omitEntry(entry);
    newEntries.splice(targetIndex, 0, entry);
    setEntries(newEntries);
  }

  async function removeEntry(entry) {
    const isConfirmed = await confirmAction({
      title: '删除这条记录？',
      description: `写回后，标签上不再有“${getRecordSummary(entry.draft)}”。`,
      confirmLabel: '删除',
      isDestructive: true,
    });
    if (isConfirmed) {
      setEntries(omitEntry(entry));
    }
  }

  const editEntry = ({formKind, startIndex}) =>
    navigation.navigate(ROUTES.tagRecordEditor, {
      formKind,
      records,
      index: startIndex,
    });

  return (
    <WriteBackLayout source={source} records={records}>
      {entries.length > 0 && (
        <>
          <SectionLabel>{`${records.length} 条记录，点按修改`}</SectionLabel>
          <ListCard>
            {entries.map((entry, index) => (
              <DraftRow
                key={index}
                entry={entry}
                onEdit={() => editEntry(entry)}
                onMoveUp={index > 0 && (() => moveEntry(entry, index - 1))}
                onMoveDown={
                  index < entries.length - 1 &&
                  (() => moveEntry(entry, index + 1))
                }
                onRemove={() => removeEntry(entry)}
              />
            ))}
          </ListCard>
        </>
      )}
      {!records.every(canEditRecord) && (
        <Notice text="橙签不认识的记录不能修改，写回时会原样保留。" />
      )}
      <AddRecordButton onPress={() => onAddRecord(records)} />
      {records.length > 0 && (
        <TapPreview
          records={records}
          onShowQrCode={record => navigation.navigate(ROUTES.qrCode, {record})}
        />
      )}
    </WriteBackLayout>
  );
}
