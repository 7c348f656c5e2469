import {useState} from 'react';
import {MAX_BACKUP_BYTE_COUNT} from '../storage';
import useExclusiveTask from './useExclusiveTask';
import useServices from './useServices';

const READ_FAILURES = {
  foreignFile: () => '这不是橙签的备份文件。请选择从橙签导出的 .json 文件。',
  damagedFile: ({tagIndex}) =>
    tagIndex === undefined
      ? '备份文件已损坏或不完整，请重新导出一份。'
      : `备份文件已损坏：第 ${tagIndex + 1} 个标签的数据不正确。请重新导出一份。`,
  newerVersion: () => '这份备份来自更新版本的橙签，请先更新应用。',
  fileTooLarge: () => '文件超过 50 MB，无法导入。',
};

function describeImport(addedCount, {newGroupCount}) {
  const groupText = newGroupCount > 0 ? `和 ${newGroupCount} 个空分组` : '';
  return `已导入 ${addedCount} 个标签${groupText}`;
}

/**
 * Exports and imports saved tags. The result holds at most one of `progress`
 * (`{label, fraction}`), `preview` of a picked file, and a closing `notice`.
 */
export default function useBackup(onImported) {
  const {actions, storage} = useServices();
  const {runTask} = useExclusiveTask();
  const [state, setState] = useState({});

  const showFailure = text => setState({notice: {tone: 'error', text}});

  function trackProgress(label) {
    const onProgress = fraction => setState({progress: {label, fraction}});
    onProgress(0);
    return {onProgress};
  }

  function showReadFailure(error) {
    const cause =
      READ_FAILURES[error.code]?.(error) ?? '没能读取这个文件，请重试。';
    showFailure(`${cause}已保存的标签没有改动。`);
  }

  async function exportTags() {
    try {
      const text = await storage.backup.exportText(trackProgress('正在导出'));
      setState({});
      if ((await actions.shareBackup(text)) === 'failed') {
        showFailure('没能分享备份文件，请重试。');
      }
    } catch ({code}) {
      showFailure(
        code === 'fileTooLarge'
          ? '备份会超过 50 MB，请先删除一些标签。'
          : '没能导出，请确认手机还有存储空间后重试。',
      );
    }
  }

  async function pickFile() {
    setState({});
    // No MIME filter: chat apps often store a forwarded JSON file as another type.
    const {outcome, text} = await actions.pickFile({
      maxByteCount: MAX_BACKUP_BYTE_COUNT,
      isText: true,
    });
    if (outcome === 'picked') {
      await storage.backup
        .parseText(text, trackProgress('正在检查文件'))
        .then(preview => setState({preview}), showReadFailure);
    } else if (outcome !== 'cancelled') {
      showReadFailure({code: outcome});
    }
  }

  async function importTags() {
    try {
      const addedCount = await storage.backup.importContents(
        state.preview,
        trackProgress('正在导入'),
      );
      await onImported();
      setState({
        notice: {
          tone: 'success',
          text: describeImport(addedCount, state.preview),
        },
      });
    } catch {
      showFailure(
        '没能导入，已保存的标签没有改动。请确认手机还有存储空间后重试。',
      );
    }
  }

  return {
    ...state,
    exportTags: () => runTask(exportTags),
    pickFile: () => runTask(pickFile),
    importTags: () => runTask(importTags),
    closePreview: () => setState({}),
  };
}
