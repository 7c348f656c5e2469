import AppButton from '../base/AppButton';
import AppText from '../base/AppText';
import Sheet from '../overlay/Sheet';
import SheetTitle from '../overlay/SheetTitle';
import SavedTagChoices from './SavedTagChoices';

/** Asks which of the entries of one UID to update. Open while `savedTags` is a list. */
export default function SavedTagPickerSheet({savedTags, onSelect, onClose}) {
  return (
    <Sheet isVisible={Boolean(savedTags)} onClose={onClose}>
      <SheetTitle>更新哪一份？</SheetTitle>
      <AppText color="onSurfaceVariant" align="center">
        它的记录会换成标签现在的内容，分组和备注不变
      </AppText>
      <SavedTagChoices savedTags={savedTags} onSelect={onSelect} />
      <AppButton label="取消" variant="neutral" onPress={onClose} />
    </Sheet>
  );
}
