import {ITEM_STATUS, getItemName} from '../../batch/model';
import useConfirmation from '../../hooks/useConfirmation';
import useServices from '../../hooks/useServices';
import useStorageWrite from '../../hooks/useStorageWrite';
import AppButton from '../base/AppButton';

const RELEASE_CONFIRMATION = {
  title: '放弃那张贴纸？',
  description:
    '这份内容会写到下一个标签上。那张贴纸上可能已有同样的内容，请不要再使用它。',
  confirmLabel: '放弃',
  isDestructive: true,
};

/** Makes `item` the next one. A started item needs a confirmation, as it is unbound from its tag. */
export default function PickItemButton({item}) {
  const {batches} = useServices();
  const confirmAction = useConfirmation();
  const runWrite = useStorageWrite();
  const isStarted = item.status === ITEM_STATUS.STARTED;
  const label = isStarted ? '放弃' : '写这个';

  async function pickItem() {
    if (!isStarted || (await confirmAction(RELEASE_CONFIRMATION))) {
      await runWrite(() => batches.pickItem(item.index));
    }
  }

  return (
    <AppButton
      variant="link"
      label={label}
      accessibilityLabel={`${label}：${getItemName(item)}`}
      onPress={pickItem}
    />
  );
}
