import useDialog from './useDialog';

/** Returns `showAlert({title, description})`, a dialog that can only be dismissed. */
export default function useAlert() {
  const showDialog = useDialog();
  return texts => showDialog({...texts, buttons: [{label: '知道了'}]});
}
