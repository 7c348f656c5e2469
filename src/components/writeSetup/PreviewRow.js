import {StyleSheet, View} from 'react-native';
import {SCREEN_PADDING} from '../../constants/theme';
import AppText from '../base/AppText';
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
        <AppText variant="caption" align="right" style={styles.size}>
          {sizeText}
        </AppText>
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
});
