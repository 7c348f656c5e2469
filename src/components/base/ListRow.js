import {StyleSheet, View} from 'react-native';
import {GAP, SCREEN_PADDING} from '../../constants/theme';
import AppIcon from './AppIcon';
import AppText from './AppText';
import IconTile from './IconTile';
import Touchable from './Touchable';

/** A row with an optional icon tile. With `onPress` it is a button. */
export default function ListRow({
  icon,
  color,
  title,
  caption,
  value,
  numberOfLines,
  onPress,
  trailing = onPress && <AppIcon name="chevron-right" />,
  style,
  ...touchableProps
}) {
  const content = (
    <>
      {icon && <IconTile icon={icon} color={color} />}
      <View style={styles.texts}>
        <AppText variant="title" numberOfLines={numberOfLines}>
          {title}
        </AppText>
        {Boolean(caption) && (
          <AppText variant="caption" numberOfLines={numberOfLines}>
            {caption}
          </AppText>
        )}
      </View>
      {Boolean(value) && (
        <AppText variant="caption" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <Touchable
      label={[title, caption, value].filter(Boolean).join('，')}
      onPress={onPress}
      style={[styles.row, style]}
      {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: 56,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: GAP,
  },
  texts: {flex: 1},
  value: {maxWidth: '40%'},
});
