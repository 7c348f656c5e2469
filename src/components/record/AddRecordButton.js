import AppButton from '../base/AppButton';

export default function AddRecordButton({onPress}) {
  return (
    <AppButton label="添加记录" icon="plus" variant="tonal" onPress={onPress} />
  );
}
