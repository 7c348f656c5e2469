import {useState} from 'react';
import {
  MAX_FILE_BYTE_COUNT,
  describeTableError,
  parsePastedTable,
  readTableFile,
} from '../table';
import useServices from './useServices';

const EMPTY_CLIPBOARD_MESSAGE =
  '没有读到可以粘贴的内容。请先在表格软件里复制单元格，并允许橙签粘贴。';

/**
 * Reads a table from text, the clipboard or a file, and calls
 * `onRead({table, file})`. `progress` is a fraction while a file is being read.
 * `failure` is the last read's `{message, file, sheetNames}`.
 */
export default function useTableReader(onRead) {
  const {actions} = useServices();
  const [state, setState] = useState({});

  async function runReader(readTable, file) {
    try {
      const table = await readTable();
      setState({});
      onRead({table, file});
    } catch (error) {
      const message = describeTableError(error);
      setState({failure: {message, file, sheetNames: error.sheetNames}});
    }
  }

  const readText = text => runReader(() => parsePastedTable(text));

  function readFile(file, sheetName) {
    const onProgress = progress => setState({progress});
    onProgress(0);
    return runReader(() => readTableFile(file, {onProgress, sheetName}), file);
  }

  async function readClipboard() {
    const text = await actions.readClipboard();
    if (text?.trim()) {
      await readText(text);
    } else {
      setState({failure: {message: EMPTY_CLIPBOARD_MESSAGE}});
    }
  }

  async function pickFile() {
    // No MIME filter: chat apps often store a forwarded table as another type.
    const {outcome, name, bytes} = await actions.pickFile({
      maxByteCount: MAX_FILE_BYTE_COUNT,
    });
    if (outcome === 'picked') {
      await readFile({name, bytes});
    } else if (outcome !== 'cancelled') {
      setState({failure: {message: describeTableError({code: outcome})}});
    }
  }

  return {
    ...state,
    readText,
    readClipboard,
    readFile,
    pickFile,
    clearFailure: () => setState({}),
  };
}
