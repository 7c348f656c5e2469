import {StyleSheet, View} from 'react-native';
import {Divider, useTheme} from 'react-native-paper';
import {RADIUS, SCREEN_PADDING} from '../../constants/theme';

/** A row of a FlatList. Together the rows look like one ListCard. */
export default function ListCardItem({isFirst, isLast, children}) {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.item,
        {backgroundColor: colors.surface},
        isFirst && styles.firstItem,
        isLast && styles.lastItem,
      ]}>
      {!isFirst && <Divider style={styles.divider} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: {overflow: 'hidden'},
  firstItem: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastItem: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  divider: {marginHorizontal: SCREEN_PADDING},
});
