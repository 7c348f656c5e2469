import useDialog from './useDialog';

/** Returns a function that asks a yes-or-no question and resolves to true on yes. */
export default function useConfirmation() {
  const showDialog = useDialog();
  return ({confirmLabel, cancelLabel = '取消', isDestructive, ...texts}) =>
    showDialog({
      ...texts,
      buttons: [
        {label: cancelLabel},
        {
          label: confirmLabel,
          value: true,
          variant: isDestructive ? 'danger' : 'primary',
        },
      ],
    });
}
