import {useCallback, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {showErrorToast} from '../actions/toast';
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
import {
  REGISTER_FIELDS,
  findRepeatedName,
  getRegisterOptions,
} from '../forms/registerForm';
import {trimText} from '../forms/repair';
import useBatchStart from '../hooks/useBatchStart';
import useFieldsForm from '../hooks/useFieldsForm';
import useLoadedData from '../hooks/useLoadedData';
import useServices from '../hooks/useServices';
import {formatDate} from '../utils/dates';

export default function BatchRegisterScreen() {
  const {control, handleSubmit} = useFieldsForm(REGISTER_FIELDS);
  const {savedTags} = useServices().storage;
  const startBatch = useBatchStart();
  // Undefined until the user picks a TagGroup, or null for none.
  const [pickedGroup, setPickedGroup] = useState(undefined);
  const values = useWatch({control});
  const defaultGroupName =
    trimText(values.namePrefix) || `${formatDate(new Date())}登记`;
  const group =
    pickedGroup === undefined ? {name: defaultGroupName} : pickedGroup;
  const groupName = group?.name ?? null;
  const {data: existingNames = [], reload} = useLoadedData(
    useCallback(
      () => savedTags.listTypedNames(groupName),
      [savedTags, groupName],
    ),
  );
  const options = getRegisterOptions(values, existingNames);
  const isValid = !findFieldError(REGISTER_FIELDS, values);
  const repeatedName = isValid && findRepeatedName(options, existingNames);

  async function startRegistration() {
    // `existingNames` may still be those of the previous group.
    const currentNames = await reload();
    if (!currentNames) {
      showErrorToast('没能读取已保存的标签，请重试');
      return;
    }
    await startBatch({
      mode: 'register',
      title: group?.name,
      groupName,
      options: getRegisterOptions(values, currentNames),
      items: [],
    });
  }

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
        {isValid && (
          <AppText variant="caption">
            {`依次保存为 ${getRegisteredName(options, 0)}、${getRegisteredName(options, 1)}……`}
          </AppText>
        )}
      </AppCard>
      {repeatedName && (
        <Notice
          text={`已经有“${repeatedName}”了，编到这个号会重名。起始编号不填，就会接着最大的编号。`}
        />
      )}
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
