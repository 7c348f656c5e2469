import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {getRegisteredName} from '../batch/modes/register';
import AppButton from '../components/base/AppButton';
import AppCard from '../components/base/AppCard';
import AppText from '../components/base/AppText';
import ListCard from '../components/base/ListCard';
import ListRow from '../components/base/ListRow';
import Notice from '../components/base/Notice';
import ScreenLayout from '../components/base/ScreenLayout';
import FormFields from '../components/form/FormFields';
import GroupChip from '../components/library/GroupChip';
import {findFieldError} from '../forms/fields';
import {REGISTER_FIELDS, getRegisterOptions} from '../forms/registerForm';
import useBatchStart from '../hooks/useBatchStart';
import useFieldsForm from '../hooks/useFieldsForm';
import {formatDate} from '../utils/dates';

export default function BatchRegisterScreen() {
  const {control, handleSubmit} = useFieldsForm(REGISTER_FIELDS);
  const startBatch = useBatchStart();
  // Undefined until the user picks a TagGroup, or null for none.
  const [pickedGroup, setPickedGroup] = useState(undefined);
  const values = useWatch({control});
  const options = getRegisterOptions(values);
  const defaultGroupName =
    options.namePrefix || `${formatDate(new Date())}登记`;
  const group =
    pickedGroup === undefined ? {name: defaultGroupName} : pickedGroup;

  const startRegistration = () =>
    startBatch({
      mode: 'register',
      title: group?.name,
      groupName: group?.name,
      options,
      items: [],
    });

  return (
    <ScreenLayout
      footer={
        <AppButton
          label="开始登记"
          icon="nfc-variant"
          onPress={handleSubmit(startRegistration)}
        />
      }>
      <AppCard>
        <FormFields control={control} fields={REGISTER_FIELDS} />
        {!findFieldError(REGISTER_FIELDS, values) && (
          <AppText variant="caption">
            {`依次保存为 ${getRegisteredName(options, 0)}、${getRegisteredName(options, 1)}……`}
          </AppText>
        )}
      </AppCard>
      <ListCard>
        <ListRow
          title="分组"
          trailing={<GroupChip group={group} onChange={setPickedGroup} />}
        />
      </ListCard>
      <Notice
        tone="primary"
        text="登记只读取标签，不会改动它们。已经保存过的标签不会重复登记。"
      />
    </ScreenLayout>
  );
}
