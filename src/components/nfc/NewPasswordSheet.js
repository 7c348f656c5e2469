import {PASSWORD_SCOPE_LABELS} from '../../constants/tagLabels';
import {NEW_PASSWORD_FIELDS} from '../../forms/passwordForms';
import StatusMessage from '../base/StatusMessage';
import Sheet from '../overlay/Sheet';
import PasswordForm from './PasswordForm';

/** Asks twice for the password that a write also sets. Open while `scope` is given. */
export default function NewPasswordSheet({scope, onSubmit, onClose}) {
  return (
    <Sheet
      isVisible={Boolean(scope)}
      isBackdropClosing={false}
      onClose={onClose}>
      <StatusMessage
        title="输入要设置的密码"
        description={`保护方式不变：${PASSWORD_SCOPE_LABELS[scope]}。密码可以用原来的，也可以换一个，橙签不会保存它。`}
      />
      <PasswordForm
        fields={NEW_PASSWORD_FIELDS}
        onSubmit={onSubmit}
        onCancel={onClose}
      />
    </Sheet>
  );
}
