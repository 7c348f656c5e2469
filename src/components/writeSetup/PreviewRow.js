import {StyleSheet, View} from 'react-native';
import {SCREEN_PADDING} from '../../constants/theme';
import AppText from '../base/AppText';
import Row from '../base/Row';
import Touchable from '../base/Touchable';
import {describePreviewItem} from './describePreviewItem';

/** One ReviewedItem: its source row, name, content or problem, and size. */
export default function PreviewRow({item, onPress}) {
  const {row, problem, isSkipped, byteCount} = item;
  const {title, caption} = describePreviewItem(item);
  const sizeText = !isSkipped && !problem && `${byteCount} 字节`;
  const label = [`第 ${row.rowNumber} 行`, title, caption, sizeText];
  return (
    <Touchable
      label={label.filter(Boolean).join('，')}
      accessibilityHint="修改或跳过"
      onPress={onPress}
      style={styles.row}>
      <AppText variant="caption" style={styles.rowNumber}>
        {row.rowNumber}
      </AppText>
      <View style={styles.texts}>
        <AppText
          variant="title"
          color={isSkipped ? 'onSurfaceVariant' : undefined}
          numberOfLines={2}
          style={isSkipped && styles.skippedTitle}>
          {title}
        </AppText>
        <AppText
          variant="caption"
          color={problem && 'error'}
          numberOfLines={problem ? undefined : 3}>
          {caption}
        </AppText>
      </View>
      {sizeText ? (
        <Row gap={0} justify="flex-end" isWrapping style={styles.size}>
          <AppText variant="caption">{byteCount}</AppText>
          <AppText variant="caption" style={styles.unit}>
            字节
          </AppText>
        </Row>
      ) : (
        <AppText variant="labelBold" color="onPrimaryContainer">
          修改
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 10,
  },
  rowNumber: {minWidth: 22},
  texts: {flex: 1},
  skippedTitle: {textDecorationLine: 'line-through'},
  size: {maxWidth: '25%'},
  unit: {marginLeft: 3},
});
