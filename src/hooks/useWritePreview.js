import {useEffect, useMemo, useState} from 'react';
import {
  createPreviewItem,
  createPreviewItems,
  getRowKey,
  reviewItems,
} from '../batch/writeSetup';

/** Keeps the last items while it creates those of new `rows` or a new `mapping`. */
function usePreviewItems(rows, mapping) {
  const [result, setResult] = useState({items: [], mapping});
  const [progress, setProgress] = useState(null);

  useEffect(() => {
    const controller = new AbortController();
    const {signal} = controller;
    function onProgress(fraction) {
      if (!signal.aborted) {
        setProgress(fraction < 1 ? fraction : null);
      }
    }
    createPreviewItems(rows, mapping, {signal, onProgress}).then(items => {
      if (!signal.aborted) {
        setProgress(null);
        setResult({items, rows, mapping});
      }
    });
    return () => controller.abort();
  }, [rows, mapping]);

  const isCurrent = result.rows === rows && result.mapping === mapping;
  return {result, progress, isCurrent};
}

function applyEdits({items, mapping}, editsByKey) {
  return items.map(item => {
    const key = getRowKey(item.row);
    const {row, isSkipped} = editsByKey[key] ?? {};
    return {...(row ? createPreviewItem(row, mapping) : item), key, isSkipped};
  });
}

/**
 * Returns the ReviewedItems of `rows`, each with a `key`, after the user's
 * corrections. `progress` is a fraction while a long preview is being created.
 * `editItem(item, {row?, isSkipped?})` corrects or skips one.
 */
export default function useWritePreview(rows, mapping) {
  const {result, progress, isCurrent} = usePreviewItems(rows, mapping);
  const [editsByKey, setEditsByKey] = useState({});
  const [acceptedCodes, setAcceptedCodes] = useState([]);
  const items = useMemo(
    () =>
      reviewItems(
        applyEdits(result, editsByKey),
        result.mapping,
        acceptedCodes,
      ),
    [result, editsByKey, acceptedCodes],
  );

  return {
    items,
    progress,
    isCurrent,
    acceptedCodes,
    hasEdits: Object.keys(editsByKey).length > 0,
    editItem: ({key}, edit) =>
      setEditsByKey({...editsByKey, [key]: {...editsByKey[key], ...edit}}),
    setAccepted: (code, isAccepted) =>
      setAcceptedCodes(
        isAccepted
          ? [...acceptedCodes, code]
          : acceptedCodes.filter(otherCode => otherCode !== code),
      ),
  };
}
