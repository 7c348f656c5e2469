import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {getRegisteredName} from '../batch/modes/register';
import AppButton from '../components/base/AppButton';
import AppCard from '../components/base/AppCard';
import AppText from '../components/base/AppText';
import ListCard from '../components/base/ListCard';
import ListRow from '../components/base/ListRow';
import Notice from '../components/base/Notice';
import PickerChip from '../components/base/PickerChip';
import ScreenLayout from '../components/base/ScreenLayout';
import FormFields from '../components/form/FormFields';
import GroupPickerSheet from '../components/library/GroupPickerSheet';
import {findFieldError} from '../forms/fields';
import {REGISTER_FIELDS, getRegisterOptions} from '../forms/registerForm';
import useBatchStart from '../hooks/useBatchStart';
import useFieldsForm from '../hooks/useFieldsForm';
import {formatDate} from '../utils/dates';

export default function BatchRegisterScreen() {
  const {control, handleSubmit} = useFieldsForm(REGISTER_FIELDS);
  const startBatch = useBatchStart();
  // Undefined until the user picks a TagGroup, or null for none.
  const [group, setGroup] = useState(undefined);
  const [isPickingGroup, setIsPickingGroup] = useState(false);
  const values = useWatch({control});
  const options = getRegisterOptions(values);
  const defaultGroupName =
    options.namePrefix || `${formatDate(new Date())}登记`;
  const groupName = group === undefined ? defaultGroupName : group?.name;

  const startRegistration = () =>
    startBatch({
      mode: 'register',
      title: groupName,
      groupName,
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
          trailing={
            <PickerChip
              label={groupName ?? '不分组'}
              accessibilityLabel={`分组：${groupName ?? '不分组'}`}
              onPress={() => setIsPickingGroup(true)}
            />
          }
        />
      </ListCard>
      <Notice
        tone="primary"
        text="登记只读取标签，不会改动它们。已经保存过的标签不会重复登记。"
      />
      <GroupPickerSheet
        isVisible={isPickingGroup}
        groupId={group && group.id}
        onSelect={setGroup}
        onClose={() => setIsPickingGroup(false)}
      />
    </ScreenLayout>
  );
}
