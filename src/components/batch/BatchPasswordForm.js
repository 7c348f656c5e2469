import {NEW_PASSWORD_FIELDS} from '../../forms/passwordForms';
import StatusMessage from '../base/StatusMessage';
import PasswordForm from '../nfc/PasswordForm';

/** Asks twice, because nothing stored can tell a typo from the batch's password. */
export default function BatchPasswordForm({onSubmit, onCancel}) {
  return (
    <>
      <StatusMessage
        icon="key-outline"
        title="再输入这一批的密码"
        description="橙签不保存密码。剩下的标签会使用这次输入的密码。"
      />
      <PasswordForm
        fields={NEW_PASSWORD_FIELDS}
        onSubmit={onSubmit}
        onCancel={onCancel}
      />
    </>
  );
}
