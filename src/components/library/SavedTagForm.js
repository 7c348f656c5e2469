import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {NAME_FIELD, NOTE_FIELD} from '../../forms/savedTagForms';
import useDiscardGuard from '../../hooks/useDiscardGuard';
import useFieldsForm from '../../hooks/useFieldsForm';
import useServices from '../../hooks/useServices';
import useStorageWrite from '../../hooks/useStorageWrite';
import {getDefaultTagName} from '../../storage';
import AppButton from '../base/AppButton';
import AppCard from '../base/AppCard';
import ListCard from '../base/ListCard';
import ListRow from '../base/ListRow';
import ScreenLayout from '../base/ScreenLayout';
import FormFields from '../form/FormFields';
import GroupPickerSheet from './GroupPickerSheet';

/** Edits the name, group and note of `savedTag`, then leaves the screen. */
export default function SavedTagForm({savedTag}) {
  const {id, name, isNameTyped, note, groupId, groupName, records} = savedTag;
  const {savedTags} = useServices().storage;
  const runWrite = useStorageWrite();
  const {goBack} = useNavigation();
  const {control, handleSubmit, formState} = useFieldsForm(
    [NAME_FIELD, NOTE_FIELD],
    {
      name: isNameTyped ? name : '',
      note,
    },
  );
  const [group, setGroup] = useState(groupId && {id: groupId, name: groupName});
  const [isPickingGroup, setIsPickingGroup] = useState(false);
  const nextGroupId = group?.id ?? null;
  const allowExit = useDiscardGuard(
    formState.isDirty || nextGroupId !== groupId,
  );
  const nameField = {
    ...NAME_FIELD,
    placeholder: isNameTyped ? getDefaultTagName(records) : name,
    isAutoFocused: !isNameTyped,
  };

  const saveDetails = values =>
    runWrite(async () => {
      await savedTags.updateDetails(id, {...values, groupId: nextGroupId});
      allowExit();
      goBack();
    });

  return (
    <ScreenLayout
      footer={<AppButton label="保存" onPress={handleSubmit(saveDetails)} />}>
      <AppCard>
        <FormFields control={control} fields={[nameField]} />
      </AppCard>
      <ListCard>
        <ListRow
          icon="folder-outline"
          color="teal"
          title="分组"
          value={group?.name ?? '不分组'}
          onPress={() => setIsPickingGroup(true)}
        />
      </ListCard>
      <AppCard>
        <FormFields control={control} fields={[NOTE_FIELD]} />
      </AppCard>
      <GroupPickerSheet
        isVisible={isPickingGroup}
        groupId={nextGroupId}
        onSelect={setGroup}
        onClose={() => setIsPickingGroup(false)}
      />
    </ScreenLayout>
  );
}
