import {StyleSheet, View} from 'react-native';
import AppButton from '../base/AppButton';
import ListRow from '../base/ListRow';
import Sheet from './Sheet';

/** A sheet of `items` (`{title, icon, color, onPress}`); falsy items are skipped. */
export default function MenuSheet({isVisible, items, onClose}) {
  return (
    <Sheet isVisible={isVisible} onClose={onClose}>
      <View>
        {items.filter(Boolean).map(item => (
          <ListRow
            key={item.title}
            {...item}
            trailing={null}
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
