import {useNavigation} from '@react-navigation/native';
import {showErrorToast} from '../actions/toast';
import {MAX_BATCH_SIZE, createInspectionPlan} from '../batch';
import {ROUTES} from '../constants/routes';
import useAlert from './useAlert';
import useBatchStart from './useBatchStart';
import useServices from './useServices';

/** Returns why a batch cannot take `savedTags`, as a dialog's texts, if there is a reason. */
function describeRefusal(savedTags) {
  if (savedTags.length > MAX_BATCH_SIZE) {
    return {
      title: `一批最多 ${MAX_BATCH_SIZE} 个标签`,
      description: `现在有 ${savedTags.length} 个。请按分组来做，或者少选一些。`,
    };
  }
  if (!savedTags.some(({uid}) => uid)) {
    return {
      title: '没有可以处理的标签',
      description: '批量操作靠序列号认出每个标签，所选的标签都没有序列号。',
    };
  }
}

/** Returns `inspectTags(selection)` and `updateTags(selection)`, which take a TagSelection. */
export default function useSelectionBatches() {
  const navigation = useNavigation();
  const {storage} = useServices();
  const showAlert = useAlert();
  const startBatch = useBatchStart();

  const createAction = runAction => async selection => {
    const savedTags = await storage.savedTags.list(selection).catch(() => null);
    if (!savedTags) {
      showErrorToast('没能读取标签，请重试');
      return;
    }
    const refusal = describeRefusal(savedTags);
    if (refusal) {
      await showAlert(refusal);
    } else {
      await runAction(savedTags, selection);
    }
  };

  function openUpdate(savedTags, selection) {
    // The group list is replaced by the form, also when it was opened from the form.
    const isOnGroupList =
      navigation.getState().routes.at(-1).name === ROUTES.batchSelection;
    const openRoute = isOnGroupList ? navigation.popTo : navigation.navigate;
    openRoute(ROUTES.batchUpdate, {selection});
  }

  return {
    inspectTags: createAction(savedTags =>
      startBatch(createInspectionPlan(savedTags)),
    ),
    updateTags: createAction(openUpdate),
  };
}
