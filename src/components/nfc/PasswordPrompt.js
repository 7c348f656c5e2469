import {describeFailure} from '../../constants/nfcFailures';
import {CURRENT_PASSWORD_FIELDS} from '../../forms/passwordForms';
import useAnnouncement from '../../hooks/useAnnouncement';
import StatusMessage from '../base/StatusMessage';
import PasswordForm from './PasswordForm';

function describePrompt(state) {
  if (state.error.code === 'authFailed') {
    const {icon, title, advice} = describeFailure(state);
    return {icon, tone: 'error', title, description: advice};
  }
  return {
    icon: 'key-outline',
    title:
      state.job.operation === 'setPwd' ? '请先输入旧密码' : '这个标签需要密码',
    description: state.job.isPasswordRequired
      ? '输入后，请将手机顶部靠近它。'
      : '输入后，请再靠近同一个标签。',
  };
}

/** Asks for the tag's current password after `passwordRequired` or `authFailed`. */
export default function PasswordPrompt({attempt}) {
  const message = describePrompt(attempt.state);
  useAnnouncement(message.title);
  return (
    <>
      <StatusMessage {...message} />
      <PasswordForm
        fields={CURRENT_PASSWORD_FIELDS}
        wasRefused={attempt.state.error.code === 'authFailed'}
        onSubmit={attempt.submitPassword}
        onCancel={attempt.closeSheet}
      />
    </>
  );
}
