import {StyleSheet, View} from 'react-native';
import {RECORD_FORM_TILES} from '../../constants/recordForms';
import {GAP} from '../../constants/theme';
import useRecordForm from '../../hooks/useRecordForm';
import ButtonPair from '../base/ButtonPair';
import RecordForm from '../record/RecordForm';
import RecordSize from '../record/RecordSize';
import SheetTitle from '../overlay/SheetTitle';

/** The content of a sheet that edits `records`, or creates those of `formKind`. */
export default function RecordEditorForm({
  formKind,
  records = [],
  onSubmit,
  onCancel,
}) {
  const [record, ...otherRecords] = records;
  const form = useRecordForm({formKind, record});
  return (
    <>
      <SheetTitle>{RECORD_FORM_TILES[formKind].label}</SheetTitle>
      <View style={styles.form}>
        <RecordForm form={form} />
      </View>
      {!form.isEmpty && <RecordSize records={form.records} />}
      <ButtonPair
        secondary={{label: '取消', onPress: onCancel}}
        primary={{
          label: '确定',
          onPress: form.handleSubmit(result =>
            onSubmit([...result.records, ...otherRecords]),
          ),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The form's card has the sheet's colour, so its padding would indent the fields.
  form: {margin: -GAP, marginBottom: 0},
});
