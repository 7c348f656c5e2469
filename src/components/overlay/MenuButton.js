import {useState} from 'react';
import AppIconButton from '../base/AppIconButton';
import MenuSheet from './MenuSheet';

/** An icon button that opens a MenuSheet of `items`. */
export default function MenuButton({items, ...buttonProps}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <AppIconButton {...buttonProps} onPress={() => setIsOpen(true)} />
      <MenuSheet
        isVisible={isOpen}
        items={items}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
