import {View} from 'react-native';
import AppButton from '../base/AppButton';
import Sheet from './Sheet';
import SheetRow from './SheetRow';
import SheetTitle from './SheetTitle';

/** A sheet of `items`, each the props of a SheetRow. Falsy items are skipped. */
export default function MenuSheet({isVisible, title, items, onClose}) {
  return (
    <Sheet isVisible={isVisible} onClose={onClose}>
      {title && <SheetTitle>{title}</SheetTitle>}
      <View>
        {items.filter(Boolean).map((item, index) => (
          <SheetRow
            key={index}
            {...item}
            onPress={() => {
              onClose();
              return item.onPress();
            }}
          />
        ))}
      </View>
      <AppButton label="取消" variant="neutral" onPress={onClose} />
    </Sheet>
  );
}
