import {StyleSheet, View} from 'react-native';
import {
  INSPECTION_LABELS,
  getChipLabel,
  getProtectionChips,
} from '../../constants/tagLabels';
import {GAP, SCREEN_PADDING} from '../../constants/theme';
import {getDefaultTagName} from '../../storage';
import {formatRelativeDay} from '../../utils/dates';
import AppIcon from '../base/AppIcon';
import AppText from '../base/AppText';
import IconTile from '../base/IconTile';
import Row from '../base/Row';
import StatusChip from '../base/StatusChip';
import Touchable from '../base/Touchable';
import {describeContent} from './describeContent';

/** With a boolean `isSelected`, the row is a checkbox instead of a button. */
export default function SavedTagRow({savedTag, isSelected, ...touchableProps}) {
  const {name, records, updatedAt, inspectionResult} = savedTag;
  const {kind, icon, color, summary} = describeContent(savedTag);
  const isCheckbox = isSelected !== undefined;
  // A default name equals the summary, which is then omitted.
  const hasSummary = name !== getDefaultTagName(records);
  // Typed names and links often differ only at the end.
  const isNameTruncated = !hasSummary && kind !== 'url';
  const chipText = `${getChipLabel(savedTag)} · ${records.length} 条记录`;
  const date = formatRelativeDay(updatedAt);
  const protections = getProtectionChips(savedTag);
  const inspection = INSPECTION_LABELS[inspectionResult];
  const label = [
    name,
    hasSummary && summary,
    chipText,
    date,
    ...protections.map(protection => protection.label),
    inspection && `巡检${inspection.label}`,
  ];

  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      label={label.filter(Boolean).join('，')}
      style={styles.row}
      {...touchableProps}>
      {isCheckbox ? (
        <View style={styles.checkbox}>
          <AppIcon
            name={isSelected ? 'check-circle' : 'checkbox-blank-circle-outline'}
            size={26}
            color={isSelected ? 'primary' : 'onSurfaceVariant'}
          />
        </View>
      ) : (
        <IconTile icon={icon} color={color} />
      )}
      <View style={styles.texts}>
        <Row gap={8} style={styles.titleLine}>
          <AppText
            variant="title"
            numberOfLines={isNameTruncated ? 2 : undefined}
            style={styles.texts}>
            {name}
          </AppText>
          <AppText
            variant="footnote"
            color="onSurfaceVariant"
            style={styles.date}>
            {date}
          </AppText>
        </Row>
        {hasSummary && (
          <AppText variant="caption" numberOfLines={1} ellipsizeMode="middle">
            {summary}
          </AppText>
        )}
        <Row gap={4} isWrapping>
          <AppText variant="footnote" color="onSurfaceVariant">
            {chipText}
          </AppText>
          {protections.map(protection => (
            <AppIcon key={protection.icon} name={protection.icon} size={14} />
          ))}
          {inspection && (
            <View style={styles.inspection}>
              <StatusChip {...inspection} />
            </View>
          )}
        </Row>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 10,
  },
  // As wide as the icon tile, so that the text does not move.
  checkbox: {width: 42, alignItems: 'center'},
  texts: {flex: 1, minWidth: 0},
  titleLine: {alignItems: 'baseline'},
  date: {flexShrink: 0, maxWidth: '45%', textAlign: 'right'},
  inspection: {marginLeft: 'auto'},
});
