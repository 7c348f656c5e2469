import {NAME_FIELD, NOTE_FIELD} from '../../forms/savedTagForms';
import ListCard from '../base/ListCard';
import SectionLabel from '../base/SectionLabel';
import SwitchRow from '../base/SwitchRow';
import GroupChip from '../library/GroupChip';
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
  const chipProps = {template: details, source, onChange: onChangeDetails};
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
            <GroupChip
              group={group}
              onChange={newGroup => onChangeDestination({group: newGroup})}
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
    </>
  );
}
