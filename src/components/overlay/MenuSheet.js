import {StyleSheet, View} from 'react-native';
import AppButton from '../base/AppButton';
import AppIcon from '../base/AppIcon';
import ListRow from '../base/ListRow';
import Sheet from './Sheet';
import SheetTitle from './SheetTitle';

/**
 * A sheet of `items` (`{title, icon, color, onPress}`); falsy items are skipped.
 * An item with a boolean `isChecked` is a radio button.
 */
export default function MenuSheet({isVisible, title, items, onClose}) {
  return (
    <Sheet isVisible={isVisible} onClose={onClose}>
      {title && <SheetTitle>{title}</SheetTitle>}
      <View>
        {items.filter(Boolean).map(({isChecked, ...item}, index) => (
          <ListRow
            key={index}
            {...item}
            role={isChecked === undefined ? 'button' : 'radio'}
            aria-checked={isChecked}
            trailing={
              isChecked ? <AppIcon name="check" color="primary" /> : null
            }
            style={styles.row}
            onPress={() => {
              onClose();
              item.onPress();
            }}
          />
        ))}
      </View>
      <AppButton label="取消" variant="neutral" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: 0, paddingVertical: 7},
});
