import {useEffect, useState} from 'react';
import {View} from 'react-native';
import useLoadedData from '../../hooks/useLoadedData';
import useServices from '../../hooks/useServices';
import useStorageWrite from '../../hooks/useStorageWrite';
import AppButton from '../base/AppButton';
import AppIcon from '../base/AppIcon';
import LoadState from '../base/LoadState';
import Sheet from '../overlay/Sheet';
import SheetRow from '../overlay/SheetRow';
import SheetTitle from '../overlay/SheetTitle';
import GroupNameForm from './GroupNameForm';

/**
 * Lets the user choose a group, create one or choose none. After a choice it
 * calls `onClose()`, then `onSelect` with the TagGroup or null. `groupId` is the
 * choice to tick: an id, null for none, or undefined.
 */
export default function GroupPickerSheet({
  isVisible,
  groupId,
  onSelect,
  onClose,
}) {
  const {storage} = useServices();
  const runWrite = useStorageWrite();
  const loaded = useLoadedData(storage.groups.list);
  const {data: groups, reload} = loaded;
  const [isCreating, setIsCreating] = useState(false);

  useEffect(() => {
    if (isVisible) {
      reload();
    }
  }, [isVisible, reload]);

  function closeSheet() {
    setIsCreating(false);
    onClose();
  }

  function selectGroup(group) {
    closeSheet();
    onSelect(group);
  }

  const createGroup = name =>
    runWrite(() => storage.groups.findOrCreate(name).then(selectGroup));

  function renderChoice(group, rowProps) {
    return (
      <SheetRow
        key={group?.id}
        {...rowProps}
        isChecked={groupId === (group?.id ?? null)}
        numberOfLines={2}
        onPress={() => selectGroup(group)}
      />
    );
  }

  function renderChoices() {
    return (
      <>
        <SheetTitle>选择分组</SheetTitle>
        {groups ? (
          <View>
            <SheetRow
              icon="folder-plus-outline"
              title="新建分组"
              onPress={() => setIsCreating(true)}
              trailing={<AppIcon name="chevron-right" />}
            />
            {groups.map(group =>
              renderChoice(group, {
                icon: 'folder-outline',
                color: 'teal',
                title: group.name,
                caption: `${group.tagCount} 个标签`,
              }),
            )}
            {renderChoice(null, {
              icon: 'folder-off-outline',
              color: 'slate',
              title: '不分组',
            })}
          </View>
        ) : (
          <LoadState {...loaded} />
        )}
        <AppButton label="取消" variant="neutral" onPress={closeSheet} />
      </>
    );
  }

  return (
    <Sheet
      isVisible={isVisible}
      isBackdropClosing={!isCreating}
      onClose={closeSheet}>
      {isCreating ? (
        <GroupNameForm
          title="新建分组"
          submitLabel="创建"
          onSubmit={createGroup}
          onCancel={() => setIsCreating(false)}
        />
      ) : (
        renderChoices()
      )}
    </Sheet>
  );
}
