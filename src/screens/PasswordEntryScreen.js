import {StyleSheet} from 'react-native';
import AppButton from '../components/base/AppButton';
import AppCard from '../components/base/AppCard';
import Notice from '../components/base/Notice';
import ScreenLayout from '../components/base/ScreenLayout';
import FormFields from '../components/form/FormFields';
import NfcSheet from '../components/nfc/NfcSheet';
import {TOOLS} from '../constants/tools';
import {
  CURRENT_PASSWORD_FIELDS,
  NEW_PASSWORD_FIELDS,
  SCOPE_FIELD,
  parseTagPassword,
} from '../forms/passwordForms';
import useFieldsForm from '../hooks/useFieldsForm';
import useGoBack from '../hooks/useGoBack';
import useAttempt from '../hooks/useAttempt';
import {createRemovePasswordJob, createSetPasswordJob} from '../nfc/jobs';

export default function PasswordEntryScreen({route}) {
  const {operation} = route.params;
  const isSetting = operation === 'setPwd';
  const fields = isSetting
    ? [...NEW_PASSWORD_FIELDS, SCOPE_FIELD]
    : CURRENT_PASSWORD_FIELDS;
  const {control, handleSubmit} = useFieldsForm(fields);
  const attempt = useAttempt({onSuccessClose: useGoBack()});

  function startTool(values) {
    const password = parseTagPassword(values.password);
    if (isSetting) {
      attempt.startJob(createSetPasswordJob(password, values.scope));
    } else {
      attempt.startJob(createRemovePasswordJob(), {password});
    }
  }

  return (
    <ScreenLayout
      footer={
        <AppButton
          label={TOOLS[operation].title}
          icon="nfc-variant"
          onPress={handleSubmit(startTool)}
        />
      }>
      <AppCard contentStyle={styles.form}>
        <FormFields control={control} fields={fields} />
      </AppCard>
      <Notice
        text={
          isSetting
            ? '请把密码记在安全的地方。橙签不保存密码，忘记后无法找回。'
            : '密码是 8 位十六进制字符。在其他应用里用文字设置的密码，需要先换算成十六进制。'
        }
      />
      <NfcSheet attempt={attempt} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  form: {gap: 16},
});
