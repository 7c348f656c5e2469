import {getItemName} from '../../batch/model';
import {describeFailure} from '../../constants/nfcFailures';
import {CURRENT_PASSWORD_FIELDS} from '../../forms/passwordForms';
import useAnnouncement from '../../hooks/useAnnouncement';
import useServices from '../../hooks/useServices';
import useStorageWrite from '../../hooks/useStorageWrite';
import AppButton from '../base/AppButton';
import StatusMessage from '../base/StatusMessage';
import PasswordForm from '../nfc/PasswordForm';
import NewPasswordView from './NewPasswordView';

function describePrompt(state) {
  const {item} = state;
  const name = item?.uid === state.uid ? `${getItemName(item)} ` : '这个标签';
  if (state.error.code === 'passwordRequired') {
    return {
      icon: 'key-outline',
      title: `${name}需要密码`,
      description: '之后遇到有密码的标签，也会用这个密码。橙签不会保存它。',
    };
  }
  const {icon, title, advice} = describeFailure(state);
  const description = item?.isNewPasswordExpected
    ? `它上次没改完，可能仍是旧密码。${advice}`
    : advice;
  return {icon, tone: 'error', title: `${name}的${title}`, description};
}

/** Asks for a tag's current password, after the batch had none or it was refused. */
export default function BatchPasswordPrompt({attempt: runner}) {
  const {batches} = useServices();
  const runWrite = useStorageWrite();
  const message = describePrompt(runner.state);
  const previousPassword = batches.getPreviousPassword(runner.state.uid);
  useAnnouncement(message.title);

  if (runner.state.isPasswordCheck) {
    return (
      <NewPasswordView
        wasRefused
        onDone={runner.resume}
        onCancel={runner.closeSheet}
      />
    );
  }
  return (
    <>
      <StatusMessage {...message} />
      {previousPassword && (
        <AppButton
          label="用旧密码重试"
          variant="tonal"
          onPress={() => runner.submitPassword(previousPassword)}
        />
      )}
      <PasswordForm
        fields={CURRENT_PASSWORD_FIELDS}
        wasRefused={runner.state.error.code === 'authFailed'}
        onSubmit={runner.submitPassword}
        onCancel={runner.closeSheet}
      />
      <AppButton
        label="跳过这个标签"
        variant="link"
        onPress={() => runWrite(runner.skipTag)}
      />
    </>
  );
}
