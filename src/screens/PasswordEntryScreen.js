import {StyleSheet} from 'react-native';
import AppButton from '../components/base/AppButton';
import AppCard from '../components/base/AppCard';
import Notice from '../components/base/Notice';
import ScreenLayout from '../components/base/ScreenLayout';
import FormFields from '../components/form/FormFields';
import TargetTagCard from '../components/tools/TargetTagCard';
import ToolSheet from '../components/tools/ToolSheet';
import {
  CURRENT_PASSWORD_FIELDS,
  NEW_PASSWORD_FIELDS,
  SCOPE_FIELD,
} from '../forms/passwordForms';
import useFieldsForm from '../hooks/useFieldsForm';
import usePasswordFields from '../hooks/usePasswordFields';
import useTool from '../hooks/useTool';

const FIELDS = {
  new: [...NEW_PASSWORD_FIELDS, SCOPE_FIELD],
  current: CURRENT_PASSWORD_FIELDS,
};

/** Its params are the ToolParams of src/hooks/useTool.js. */
export default function PasswordEntryScreen({route}) {
  const {expectedUid, tagName, scope} = route.params;
  const {tool, attempt, startTool} = useTool(route.params);
  const {fields, getPassword} = usePasswordFields(FIELDS[tool.passwordForm]);
  const {control, handleSubmit} = useFieldsForm(fields, scope && {scope});

  const submitForm = handleSubmit(values =>
    startTool({password: getPassword(values), scope: values.scope}),
  );

  return (
    <ScreenLayout
      footer={
        <AppButton label={tool.title} icon="nfc-variant" onPress={submitForm} />
      }>
      <TargetTagCard expectedUid={expectedUid} tagName={tagName} />
      <AppCard contentStyle={styles.form}>
        <FormFields control={control} fields={fields} />
      </AppCard>
      <Notice text={tool.passwordNotice} />
      <ToolSheet attempt={attempt} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  form: {gap: 16},
});
