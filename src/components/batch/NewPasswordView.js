import {useState} from 'react';
import {listProtectedItems} from '../../batch/modes/passwordCheck';
import {
  NEW_PASSWORD_FIELDS,
  createCurrentPasswordFields,
} from '../../forms/passwordForms';
import useServices from '../../hooks/useServices';
import useStorageWrite from '../../hooks/useStorageWrite';
import SegmentedControl from '../base/SegmentedControl';
import StatusMessage from '../base/StatusMessage';
import PasswordForm from '../nfc/PasswordForm';

const SAME_PASSWORD_FIELDS = createCurrentPasswordFields({
  label: '这一批的密码',
});
const CHOICES = [
  {value: true, label: '还是原来的'},
  {value: false, label: '换一个新的'},
];

function getDescription(hasFinishedTags, isSamePassword) {
  if (!hasFinishedTags) {
    return '橙签不保存密码。剩下的标签会使用这次输入的密码。';
  }
  return isSamePassword
    ? '橙签不保存密码。输入后，先靠近一个已完成的标签来核对。'
    : '已完成的标签仍用原来的密码，列表会标出每个标签用的是哪个。';
}

/** Asks again for the password that a resumed batch sets. */
export default function NewPasswordView({
  wasRefused = false,
  onDone,
  onCancel,
}) {
  const {batches} = useServices();
  const runWrite = useStorageWrite();
  const [hasFinishedTags] = useState(
    () => listProtectedItems(batches.getState().batch).length > 0,
  );
  const [isSamePassword, setIsSamePassword] = useState(hasFinishedTags);

  const submitPassword = password =>
    runWrite(async () => {
      if (isSamePassword) {
        batches.checkNewPassword(password);
      } else {
        await batches.replaceNewPassword(password);
      }
      onDone({skippedUid: undefined});
    });

  return (
    <>
      <StatusMessage
        icon={wasRefused ? 'key-alert-outline' : 'key-outline'}
        tone={wasRefused ? 'error' : 'primary'}
        title={
          wasRefused ? '已完成的标签没有接受这个密码' : '再输入这一批的密码'
        }
        description={getDescription(hasFinishedTags, isSamePassword)}
      />
      {hasFinishedTags && (
        <SegmentedControl
          label="这一批的密码是"
          options={CHOICES}
          value={isSamePassword}
          onChange={setIsSamePassword}
        />
      )}
      <PasswordForm
        key={String(isSamePassword)}
        fields={isSamePassword ? SAME_PASSWORD_FIELDS : NEW_PASSWORD_FIELDS}
        wasRefused={wasRefused}
        onSubmit={submitPassword}
        onCancel={onCancel}
      />
    </>
  );
}
