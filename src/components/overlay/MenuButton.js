import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import AppButton from '../base/AppButton';
import AppIconButton from '../base/AppIconButton';
import ListRow from '../base/ListRow';
import Sheet from './Sheet';

/** Opens a sheet of `items` (`{title, icon, color, onPress}`); falsy items are skipped. */
export default function MenuButton({items, ...buttonProps}) {
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = () => setIsOpen(false);
  return (
    <>
      <AppIconButton {...buttonProps} onPress={() => setIsOpen(true)} />
      <Sheet isVisible={isOpen} onClose={closeMenu}>
        <View>
          {items.filter(Boolean).map(item => (
            <ListRow
              key={item.title}
              {...item}
              trailing={null}
              style={styles.row}
              onPress={() => {
                closeMenu();
                item.onPress();
              }}
            />
          ))}
        </View>
        <AppButton label="取消" variant="neutral" onPress={closeMenu} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: 0, paddingVertical: 7},
});
