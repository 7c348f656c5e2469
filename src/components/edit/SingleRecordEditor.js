import {RECORD_FORM_TILES} from '../../constants/recordForms';
import useRecordForm from '../../hooks/useRecordForm';
import SectionLabel from '../base/SectionLabel';
import AddRecordButton from '../record/AddRecordButton';
import RecordForm from '../record/RecordForm';
import {replaceRecord} from './editedRecords';
import WriteBackLayout from './WriteBackLayout';

/** The form of a tag's first record. `onAddRecord` takes the edited records. */
export default function SingleRecordEditor({source, formKind, onAddRecord}) {
  const loadedRecords = source.snapshot.records;
  const form = useRecordForm({
    record: loadedRecords[0],
    formKind,
    isLiteral: true,
  });
  const records = replaceRecord(loadedRecords, 0, form);

  return (
    <WriteBackLayout
      source={source}
      records={records}
      handleSubmit={form.handleSubmit}>
      <SectionLabel>{`1 条记录 · ${RECORD_FORM_TILES[formKind].label}`}</SectionLabel>
      <RecordForm form={form} />
      <AddRecordButton
        onPress={form.handleSubmit(() => onAddRecord(records))}
      />
    </WriteBackLayout>
  );
}
