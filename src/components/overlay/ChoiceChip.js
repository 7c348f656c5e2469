import {useState} from 'react';
import PickerChip from '../base/PickerChip';
import MenuSheet from './MenuSheet';

/** A PickerChip for the setting `subject`, whose `choices` are the items of a MenuSheet. */
export default function ChoiceChip({subject, choices, ...chipProps}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerChip
        {...chipProps}
        subject={subject}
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
