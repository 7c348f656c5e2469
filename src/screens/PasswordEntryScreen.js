import {StyleSheet} from 'react-native';
import AppButton from '../components/base/AppButton';
import AppCard from '../components/base/AppCard';
import Notice from '../components/base/Notice';
import ScreenLayout from '../components/base/ScreenLayout';
import FormFields from '../components/form/FormFields';
import NfcSheet from '../components/nfc/NfcSheet';
import {TOOLS} from '../constants/tools';
import {parseTagPassword} from '../forms/passwordForms';
import useFieldsForm from '../hooks/useFieldsForm';
import useAttempt from '../hooks/useAttempt';

export default function PasswordEntryScreen({navigation, route}) {
  const {operation, expectedUid} = route.params;
  const {title, passwordFields, passwordNotice, start} = TOOLS[operation];
  const {control, handleSubmit} = useFieldsForm(passwordFields);
  const attempt = useAttempt({onSuccessClose: navigation.goBack});

  const startTool = ({password, scope}) =>
    start(attempt, {expectedUid, password: parseTagPassword(password), scope});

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
        <FormFields control={control} fields={passwordFields} />
      </AppCard>
      <Notice text={passwordNotice} />
      <NfcSheet attempt={attempt} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  form: {gap: 16},
});
