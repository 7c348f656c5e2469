import {showErrorToast} from '../../actions/toast';
import useServices from '../../hooks/useServices';
import AppButton from '../base/AppButton';

/** Calls `onPaste` with the clipboard's text, if it has any. */
export default function PasteButton({subject, onPaste}) {
  const {actions} = useServices();

  async function pasteText() {
    const text = await actions.readClipboard();
    if (text?.trim()) {
      onPaste(text);
    } else {
      showErrorToast('没有可以粘贴的文字，请先复制');
    }
  }

  return (
    <AppButton
      variant="link"
      label="粘贴"
      accessibilityLabel={`粘贴${subject}`}
      onPress={pasteText}
    />
  );
}
