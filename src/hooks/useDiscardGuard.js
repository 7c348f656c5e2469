import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import useConfirmation from './useConfirmation';

export const DISCARD_QUESTION = {
  title: '放弃修改？',
  description: '刚才填写的内容不会保存。',
  cancelLabel: '继续编辑',
  confirmLabel: '放弃',
  isDestructive: true,
};

/**
 * Requires a confirmation to leave the screen while `isDirty`. Returns
 * `allowExit`, which disables the guard after a save.
 */
export default function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const confirmAction = useConfirmation();
  const isExitAllowedRef = useRef(false);

  usePreventRemove(isDirty, async ({data}) => {
    const shouldLeave =
      isExitAllowedRef.current || (await confirmAction(DISCARD_QUESTION));
    if (shouldLeave) {
      navigation.dispatch(data.action);
    }
  });

  return function allowExit() {
    isExitAllowedRef.current = true;
  };
}
