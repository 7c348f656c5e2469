import AppButton from '../components/base/AppButton';
import ScreenLayout from '../components/base/ScreenLayout';
import RecordForm from '../components/record/RecordForm';
import RecordSize from '../components/record/RecordSize';
import {ROUTES} from '../constants/routes';
import {RECORD_FORMS} from '../forms';
import useDiscardGuard from '../hooks/useDiscardGuard';
import useRecordForm from '../hooks/useRecordForm';
import useServices from '../hooks/useServices';
import useStorageWrite from '../hooks/useStorageWrite';

/**
 * Edits `draft` or adds a draft, then shows the composer. The params are
 * `{formKind, draft?, title?, shouldKeepSelection?}`. Without
 * `shouldKeepSelection`, a new draft is the only one selected.
 */
export default function RecordEditorScreen({navigation, route}) {
  const {formKind, draft, shouldKeepSelection} = route.params;
  const {drafts} = useServices().storage;
  const runWrite = useStorageWrite();
  const form = useRecordForm({formKind, record: draft});
  const allowExit = useDiscardGuard(form.isDirty);

  const saveRecords = ({records}) =>
    runWrite(async () => {
      await (draft
        ? drafts.update(draft.id, records[0])
        : drafts.add(records, {
            isOnlySelection: !shouldKeepSelection,
            isFirst: RECORD_FORMS[formKind].mustBeFirst,
          }));
      allowExit();
      navigation.popTo(ROUTES.composer);
    });

  return (
    <ScreenLayout
      footer={
        <>
          {!form.isEmpty && <RecordSize records={form.records} />}
          <AppButton label="保存" onPress={form.handleSubmit(saveRecords)} />
        </>
      }>
      <RecordForm form={form} />
    </ScreenLayout>
  );
}
