import {NAME_FIELDS} from '../../forms/nameForm';
import {trimText} from '../../forms/repair';
import useFieldsForm from '../../hooks/useFieldsForm';
import AppText from '../base/AppText';
import ButtonPair from '../base/ButtonPair';
import FormFields from '../form/FormFields';

export default function RenameForm({name, onSubmit, onCancel}) {
  const {control, handleSubmit} = useFieldsForm(NAME_FIELDS, {name});
  return (
    <>
      <AppText variant="heading" role="heading" align="center">
        重命名
      </AppText>
      <FormFields control={control} fields={NAME_FIELDS} />
      <ButtonPair
        secondary={{label: '取消', onPress: onCancel}}
        primary={{
          label: '保存',
          onPress: handleSubmit(values => onSubmit(trimText(values.name))),
        }}
      />
    </>
  );
}
