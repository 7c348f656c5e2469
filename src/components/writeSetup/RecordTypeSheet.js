import AppButton from '../base/AppButton';
import Sheet from '../overlay/Sheet';
import RecordTypePicker from '../record/RecordTypePicker';
import SheetTitle from '../overlay/SheetTitle';

/** After a choice it calls `onClose()`, then `onSelect(formKind)`. */
export default function RecordTypeSheet({isVisible, onSelect, onClose}) {
  return (
    <Sheet isVisible={isVisible} onClose={onClose}>
      <SheetTitle>添加记录</SheetTitle>
      <RecordTypePicker
        onSelect={formKind => {
          onClose();
          onSelect(formKind);
        }}
      />
      <AppButton label="取消" variant="neutral" onPress={onClose} />
    </Sheet>
  );
}
