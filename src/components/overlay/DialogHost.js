import {useCallback, useEffect, useRef, useState} from 'react';
import {DialogContext} from '../../hooks/useDialog';
import AppDialog from './AppDialog';

// iOS drops a modal that is presented while another is being dismissed. An
// answered dialog stays mounted for this delay, and the next one reuses its modal.
const UNMOUNT_DELAY_MS = 150;

export default function DialogHost({children}) {
  const [dialog, setDialog] = useState(null);
  const resolveRef = useRef(null);

  const showDialog = useCallback(content => {
    resolveRef.current?.(undefined);
    return new Promise(resolve => {
      resolveRef.current = resolve;
      setDialog({...content, resolve, isOpen: true});
    });
  }, []);

  useEffect(() => {
    if (dialog && !dialog.isOpen) {
      const timer = setTimeout(
        () => setDialog(current => (current.isOpen ? current : null)),
        UNMOUNT_DELAY_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [dialog]);

  function answerDialog(value) {
    // A newer dialog that has not been rendered yet stays open.
    setDialog(current =>
      current === dialog ? {...dialog, isOpen: false} : current,
    );
    dialog.resolve(value);
  }

  return (
    <DialogContext value={showDialog}>
      {children}
      {dialog && <AppDialog {...dialog} onAnswer={answerDialog} />}
    </DialogContext>
  );
}
