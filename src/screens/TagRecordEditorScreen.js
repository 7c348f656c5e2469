import AppButton from '../components/base/AppButton';
import ScreenLayout from '../components/base/ScreenLayout';
import {replaceRecord} from '../components/edit/editedRecords';
import RecordForm from '../components/record/RecordForm';
import {ROUTES} from '../constants/routes';
import {insertFormItems} from '../forms';
import useDiscardGuard from '../hooks/useDiscardGuard';
import useRecordForm from '../hooks/useRecordForm';

/**
 * Edits `records[index]`, or adds a record without an `index`, then returns the
 * list to the tag editor. The params are `{formKind, records, index?}`.
 */
export default function TagRecordEditorScreen({navigation, route}) {
  const {formKind, records, index} = route.params;
  const record = records[index];
  const form = useRecordForm({formKind, record, isLiteral: true});
  const allowExit = useDiscardGuard(form.isDirty);

  function mergeRecords(formResult) {
    return record
      ? replaceRecord(records, index, formResult)
      : insertFormItems(records, formKind, formResult.records);
  }

  function returnRecords(formResult) {
    allowExit();
    navigation.popTo(
      ROUTES.tagEditor,
      {records: mergeRecords(formResult)},
      {merge: true},
    );
  }

  return (
    <ScreenLayout
      footer={
        <AppButton label="确定" onPress={form.handleSubmit(returnRecords)} />
      }>
      <RecordForm form={form} />
    </ScreenLayout>
  );
}
