import {useState} from 'react';
import PickerChip from '../base/PickerChip';
import GroupPickerSheet from './GroupPickerSheet';

/**
 * Shows and picks the group of a batch. `group` is null for none, and has no
 * `id` when the batch will create it. `onChange` receives a TagGroup or null.
 */
export default function GroupChip({group, onChange}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerChip
        subject="分组"
        label={group?.name ?? '不分组'}
        onPress={() => setIsOpen(true)}
      />
      <GroupPickerSheet
        isVisible={isOpen}
        groupId={group && group.id}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
