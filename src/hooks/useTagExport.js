import {useState} from 'react';
import {showErrorToast} from '../actions/toast';
import {MAX_CARD_COUNT, createCards, createCardsHtml} from '../export/cards';
import {createWorkbook} from '../export/workbook';
import {containsWifiPassword, getQrText} from '../ndef';
import {waitMs} from '../utils/timers';
import useAlert from './useAlert';
import useConfirmation from './useConfirmation';
import useExclusiveTask from './useExclusiveTask';
import useServices from './useServices';

const UNPRINTABLE_CAUSE = '是空白的，或者内容放不进二维码';

function describePrintCaveats(cards, tagCount) {
  const passwordCount = cards.filter(({record}) =>
    containsWifiPassword(getQrText(record)),
  ).length;
  const skippedCount = tagCount - cards.length;
  return [
    passwordCount > 0 && `${passwordCount} 张的二维码包含 Wi-Fi 密码。`,
    skippedCount > 0 &&
      `另有 ${skippedCount} 个标签${UNPRINTABLE_CAUSE}，会跳过。`,
  ]
    .filter(Boolean)
    .join('');
}

/**
 * Returns `exportWorkbook(selection)` and `printCards(selection)`, which take a
 * TagSelection, and `exportTags(savedTags)`. They open the share sheet and report
 * their own failures. `progress` is `{label, fraction}` while a file is being
 * made, for `<TaskProgress />`.
 */
export default function useTagExport() {
  const {actions, storage} = useServices();
  const confirmAction = useConfirmation();
  const showAlert = useAlert();
  const {runTask} = useExclusiveTask();
  const [progress, setProgress] = useState(null);

  async function startProgress(label) {
    const onProgress = fraction => setProgress({label, fraction});
    onProgress(0);
    // Lets the progress render before the work blocks the thread.
    await waitMs(0);
    return onProgress;
  }

  async function shareWorkbook(loadSavedTags) {
    const onProgress = await startProgress('正在生成表格');
    const savedTags = await loadSavedTags();
    return actions.shareWorkbook(await createWorkbook(savedTags, onProgress));
  }

  async function shareCards(selection) {
    const savedTags = await storage.savedTags.list(selection);
    if (savedTags.length > MAX_CARD_COUNT) {
      return showAlert({
        title: `一次最多打印 ${MAX_CARD_COUNT} 个标签`,
        description: `现在有 ${savedTags.length} 个。请按分组打印，或者少选一些。`,
      });
    }
    const cards = createCards(savedTags);
    if (cards.length === 0) {
      return showAlert({
        title: '没有可以打印的内容',
        description: `所选的标签${UNPRINTABLE_CAUSE}。`,
      });
    }
    const caveats = describePrintCaveats(cards, savedTags.length);
    const isConfirmed =
      !caveats ||
      (await confirmAction({
        title: `打印 ${cards.length} 张二维码卡片？`,
        description: caveats,
        confirmLabel: '生成 PDF',
      }));
    if (!isConfirmed) {
      return 'cancelled';
    }
    const onProgress = await startProgress('正在生成二维码');
    return actions.sharePdf(await createCardsHtml(cards, onProgress));
  }

  const createTask = (shareFile, failureMessage) => source =>
    runTask(async () => {
      const outcome = await shareFile(source).catch(() => 'failed');
      setProgress(null);
      if (outcome === 'failed') {
        showErrorToast(failureMessage);
      }
    });

  const runExport = createTask(shareWorkbook, '没能导出表格，请重试');
  return {
    progress,
    exportWorkbook: selection =>
      runExport(() => storage.savedTags.list(selection)),
    exportTags: savedTags => runExport(() => savedTags),
    printCards: createTask(shareCards, '没能生成 PDF，请重试'),
  };
}
