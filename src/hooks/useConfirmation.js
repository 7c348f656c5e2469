import useDialog from './useDialog';

/** Returns `confirmAction(options)`, which resolves to true if the user confirms. */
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
