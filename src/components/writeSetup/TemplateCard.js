import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  hasColumn,
  listVisibleFields,
  setFieldSource,
} from '../../batch/writeSetup';
import {RECORD_FORM_TILES} from '../../constants/recordForms';
import {GAP, SCREEN_PADDING} from '../../constants/theme';
import {getFieldLabel} from '../../forms';
import AppButton from '../base/AppButton';
import AppText from '../base/AppText';
import IconTile from '../base/IconTile';
import ListCard from '../base/ListCard';
import Row from '../base/Row';
import SwitchRow from '../base/SwitchRow';
import FieldSourceChip from './FieldSourceChip';
import RemoveRecordButton from './RemoveRecordButton';
import SettingRow from './SettingRow';

function isInUse(template, field) {
  const isRequired = !field.isOptional && field.type !== 'switch';
  return (
    isRequired ||
    hasColumn(template, field) ||
    template.values[field.name] !== field.defaultValue
  );
}

/** One record of a table's tags, with the source of each field. */
export default function TemplateCard({template, source, onChange, onRemove}) {
  const [isExpanded, setIsExpanded] = useState(false);
  const {label, icon, color} = RECORD_FORM_TILES[template.formKind];
  const fields = listVisibleFields(template);
  const shownFields = fields.filter(
    field => isExpanded || isInUse(template, field),
  );
  const isSingleField = fields.length === 1;

  const renderChip = field => (
    <FieldSourceChip
      template={template}
      field={field}
      source={source}
      onChange={onChange}
    />
  );

  const renderField = field =>
    field.type === 'switch' ? (
      <View key={field.name} style={styles.switchRow}>
        <SwitchRow
          isInline
          title={field.label}
          caption={field.getHint?.(template.values)}
          value={template.values[field.name]}
          onChange={value => onChange(setFieldSource(template, field, {value}))}
        />
      </View>
    ) : (
      <SettingRow key={field.name} label={getFieldLabel(field)} variant="body">
        {renderChip(field)}
      </SettingRow>
    );

  return (
    <ListCard>
      <Row gap={0} style={styles.heading}>
        <Row justify="space-between" isWrapping style={styles.headingContent}>
          <Row style={styles.title}>
            <IconTile icon={icon} color={color} />
            <AppText variant="title" style={styles.title}>
              {label}
            </AppText>
          </Row>
          {isSingleField && renderChip(fields[0])}
        </Row>
        <RemoveRecordButton label={label} onPress={onRemove} />
      </Row>
      {!isSingleField && shownFields.map(renderField)}
      {fields.some(field => !isInUse(template, field)) && (
        <AppButton
          variant="link"
          label={isExpanded ? '收起' : '更多项目'}
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  heading: {paddingLeft: SCREEN_PADDING, paddingRight: 4, paddingVertical: GAP},
  headingContent: {flex: 1},
  title: {flexShrink: 1},
  switchRow: {
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 6,
  },
});
