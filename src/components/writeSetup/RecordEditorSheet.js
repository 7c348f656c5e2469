import {StyleSheet, View} from 'react-native';
import {RECORD_FORM_TILES} from '../../constants/recordForms';
import {GAP} from '../../constants/theme';
import useConfirmation from '../../hooks/useConfirmation';
import {DISCARD_QUESTION} from '../../hooks/useDiscardGuard';
import useRecordForm from '../../hooks/useRecordForm';
import ButtonPair from '../base/ButtonPair';
import Sheet from '../overlay/Sheet';
import SheetTitle from '../overlay/SheetTitle';
import RecordForm from '../record/RecordForm';
import RecordSize from '../record/RecordSize';

/** Edits `records`, or creates those of `formKind`. Each edit needs its own `key`. */
export default function RecordEditorSheet({
  isVisible,
  formKind,
  records = [],
  onSubmit,
  onClose,
}) {
  const confirmAction = useConfirmation();
  const [record, ...otherRecords] = records;
  const form = useRecordForm({formKind, record});

  async function cancelEdit() {
    if (!form.isDirty || (await confirmAction(DISCARD_QUESTION))) {
      onClose();
    }
  }

  function submitRecords(result) {
    onClose();
    onSubmit([...result.records, ...otherRecords]);
  }

  return (
    <Sheet isVisible={isVisible} onClose={cancelEdit}>
      <SheetTitle>{RECORD_FORM_TILES[formKind].label}</SheetTitle>
      <View style={styles.form}>
        <RecordForm form={form} />
      </View>
      {!form.isEmpty && <RecordSize records={form.records} />}
      <ButtonPair
        secondary={{label: '取消', onPress: cancelEdit}}
        primary={{label: '确定', onPress: form.handleSubmit(submitRecords)}}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The form's card has the sheet's colour, so its padding would indent the fields.
  form: {margin: -GAP, marginBottom: 0},
});
