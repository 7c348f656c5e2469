import {useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {PLACEHOLDER} from '../batch';
import AppButton from '../components/base/AppButton';
import AppCard from '../components/base/AppCard';
import AppText from '../components/base/AppText';
import ScreenLayout from '../components/base/ScreenLayout';
import FormFields from '../components/form/FormFields';
import {ROUTES} from '../constants/routes';
import {RECORD_FORMS, createRecordsFromForm} from '../forms';
import useDiscardGuard from '../hooks/useDiscardGuard';
import useFieldsForm from '../hooks/useFieldsForm';
import useServices from '../hooks/useServices';
import useStorageWrite from '../hooks/useStorageWrite';
import {encodeMessage} from '../ndef';

const PLACEHOLDER_KINDS = ['url', 'text'];
const PLACEHOLDER_SNIPPET = {label: '插入批量编号 {n}', text: PLACEHOLDER};

export default function RecordEditorScreen({navigation, route}) {
  const {formKind, draft} = route.params;
  const {fields} = RECORD_FORMS[formKind];
  const {drafts} = useServices().storage;
  const runWrite = useStorageWrite();
  const {control, formState, handleSubmit} = useFieldsForm(fields, draft?.data);
  const allowExit = useDiscardGuard(formState.isDirty);
  const records = createRecordsFromForm(formKind, useWatch({control}));

  const saveRecords = values =>
    runWrite(async () => {
      const newRecords = createRecordsFromForm(formKind, values);
      await (draft
        ? drafts.update(draft.id, newRecords[0])
        : drafts.add(newRecords));
      allowExit();
      navigation.popTo(ROUTES.composer);
    });

  return (
    <ScreenLayout
      footer={
        <>
          <AppText variant="caption" align="center">
            {`这条记录约 ${encodeMessage(records).length} 字节`}
          </AppText>
          <AppButton label="保存" onPress={handleSubmit(saveRecords)} />
        </>
      }>
      <AppCard contentStyle={styles.form}>
        <FormFields
          control={control}
          fields={fields}
          snippet={PLACEHOLDER_KINDS.includes(formKind) && PLACEHOLDER_SNIPPET}
        />
      </AppCard>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  form: {gap: 16},
});
