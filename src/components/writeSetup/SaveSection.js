import {useState} from 'react';
import {NAME_FIELD, NOTE_FIELD} from '../../forms/savedTagForms';
import ListCard from '../base/ListCard';
import PickerChip from '../base/PickerChip';
import SectionLabel from '../base/SectionLabel';
import SwitchRow from '../base/SwitchRow';
import GroupPickerSheet from '../library/GroupPickerSheet';
import FieldSourceChip from './FieldSourceChip';
import SettingRow from './SettingRow';

/** The name, note and group of each tag. With `source`, the first two can be columns. */
export default function SaveSection({
  details,
  source,
  destination: {shouldSave, group},
  onChangeDetails,
  onChangeDestination,
}) {
  const [isPickingGroup, setIsPickingGroup] = useState(false);
  const chipProps = {template: details, source, onChange: onChangeDetails};
  const groupLabel = group?.name ?? '不分组';
  return (
    <>
      <SectionLabel>保存为</SectionLabel>
      <ListCard>
        <SettingRow label="名称">
          <FieldSourceChip
            {...chipProps}
            field={NAME_FIELD}
            emptyLabel="跟随内容"
          />
        </SettingRow>
        {shouldSave && (
          <SettingRow label="备注">
            <FieldSourceChip {...chipProps} field={NOTE_FIELD} />
          </SettingRow>
        )}
        {shouldSave && (
          <SettingRow label="分组">
            <PickerChip
              label={groupLabel}
              accessibilityLabel={`分组：${groupLabel}`}
              onPress={() => setIsPickingGroup(true)}
            />
          </SettingRow>
        )}
        <SwitchRow
          title="加入“已保存”"
          caption="以后可以批量更新和巡检"
          value={shouldSave}
          onChange={value => onChangeDestination({shouldSave: value})}
        />
      </ListCard>
      <GroupPickerSheet
        isVisible={isPickingGroup}
        groupId={group && group.id}
        onSelect={newGroup => onChangeDestination({group: newGroup})}
        onClose={() => setIsPickingGroup(false)}
      />
    </>
  );
}
