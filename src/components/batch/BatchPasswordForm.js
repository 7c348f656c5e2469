import {NEW_PASSWORD_FIELDS, parseTagPassword} from '../../forms/passwordForms';
import useFieldsForm from '../../hooks/useFieldsForm';
import ButtonPair from '../base/ButtonPair';
import StatusMessage from '../base/StatusMessage';
import FormFields from '../form/FormFields';

/** Asks twice, because nothing stored can tell a typo from the batch's password. */
export default function BatchPasswordForm({onSubmit, onCancel}) {
  const {control, handleSubmit} = useFieldsForm(NEW_PASSWORD_FIELDS);
  return (
    <>
      <StatusMessage
        icon="key-outline"
        title="再输入这一批的密码"
        description="橙签不保存密码。剩下的标签会使用这次输入的密码。"
      />
      <FormFields control={control} fields={NEW_PASSWORD_FIELDS} />
      <ButtonPair
        secondary={{label: '取消', onPress: onCancel}}
        primary={{
          label: '继续',
          onPress: handleSubmit(({password}) =>
            onSubmit(parseTagPassword(password)),
          ),
        }}
      />
    </>
  );
}
