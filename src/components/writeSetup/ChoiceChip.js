import {useState} from 'react';
import PickerChip from '../base/PickerChip';
import MenuSheet from '../overlay/MenuSheet';

/** A PickerChip for the setting `subject`, whose `choices` are the items of a MenuSheet. */
export default function ChoiceChip({subject, choices, ...chipProps}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerChip
        {...chipProps}
        accessibilityLabel={`${subject}：${chipProps.label}`}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        isVisible={isOpen}
        title={subject}
        items={choices}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
