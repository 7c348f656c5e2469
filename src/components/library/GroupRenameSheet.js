import useServices from '../../hooks/useServices';
import useStorageWrite from '../../hooks/useStorageWrite';
import Sheet from '../overlay/Sheet';
import GroupNameForm from './GroupNameForm';

/** Open while `group` is one of the TagGroups `groups`. */
export default function GroupRenameSheet({group, groups, onRenamed, onClose}) {
  const {storage} = useServices();
  const runWrite = useStorageWrite();
  const existingNames = groups
    .filter(({id}) => id !== group?.id)
    .map(({name}) => name);

  const renameGroup = name =>
    runWrite(async () => {
      await storage.groups.rename(group.id, name);
      onClose();
      onRenamed();
    });

  return (
    <Sheet
      isVisible={Boolean(group)}
      isBackdropClosing={false}
      onClose={onClose}>
      <GroupNameForm
        title="重命名分组"
        name={group?.name}
        existingNames={existingNames}
        submitLabel="保存"
        onSubmit={renameGroup}
        onCancel={onClose}
      />
    </Sheet>
  );
}
