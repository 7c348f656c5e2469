import {StyleSheet} from 'react-native';
import AppButton from '../components/base/AppButton';
import AppCard from '../components/base/AppCard';
import Notice from '../components/base/Notice';
import ScreenLayout from '../components/base/ScreenLayout';
import FormFields from '../components/form/FormFields';
import NfcSheet from '../components/nfc/NfcSheet';
import {TOOLS} from '../constants/tools';
import useAttempt from '../hooks/useAttempt';
import useFieldsForm from '../hooks/useFieldsForm';
import usePasswordFields from '../hooks/usePasswordFields';

export default function PasswordEntryScreen({navigation, route}) {
  const {operation, expectedUid} = route.params;
  const {title, passwordFields, passwordNotice, start} = TOOLS[operation];
  const {fields, getPassword} = usePasswordFields(passwordFields);
  const {control, handleSubmit} = useFieldsForm(fields);
  const attempt = useAttempt({onSuccessClose: navigation.goBack});

  const startTool = values =>
    start(attempt, {
      expectedUid,
      password: getPassword(values),
      scope: values.scope,
    });

  return (
    <ScreenLayout
      footer={
        <AppButton
          label={title}
          icon="nfc-variant"
          onPress={handleSubmit(startTool)}
        />
      }>
      <AppCard contentStyle={styles.form}>
        <FormFields control={control} fields={fields} />
      </AppCard>
      <Notice text={passwordNotice} />
      <NfcSheet attempt={attempt} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  form: {gap: 16},
});
