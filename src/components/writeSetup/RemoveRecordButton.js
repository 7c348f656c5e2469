import useConfirmation from '../../hooks/useConfirmation';
import AppIconButton from '../base/AppIconButton';

/** Calls `onPress` once the user has confirmed to remove the record `label`. */
export default function RemoveRecordButton({label, onPress}) {
  const confirmAction = useConfirmation();

  async function removeRecord() {
    const isConfirmed = await confirmAction({
      title: `不写“${label}”了？`,
      description: '这一批的标签都不会有这条记录。',
      confirmLabel: '移除',
      isDestructive: true,
    });
    if (isConfirmed) {
      onPress();
    }
  }

  return (
    <AppIconButton
      label={`移除${label}`}
      icon="close"
      size={18}
      onPress={removeRecord}
    />
  );
}
