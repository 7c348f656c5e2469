import {useNavigation} from '@react-navigation/native';
import {
  describeEarlyEnd,
  describeBatch,
  describeProgress,
} from '../batch/messages';
import {isComplete} from '../batch/model';
import {isFreeMode} from '../batch/series';
import {BATCH_SETUP_ROUTES, ROUTES} from '../constants/routes';
import useDialog from './useDialog';
import useMemberGate from './useMemberGate';
import useServices from './useServices';
import useStorageWrite from './useStorageWrite';

function createUnfinishedDialog(batch) {
  return {
    title: '上一批还没做完',
    description: `${describeBatch(batch)}，${describeProgress(batch)}。${describeEarlyEnd(batch)}`,
    buttons: [
      {label: '先做完上一批', value: 'resume'},
      {label: '结束它，开始新的', value: 'replace', variant: 'danger'},
      {label: '取消'},
    ],
  };
}

/**
 * Returns `startBatch(plan, passwords)`; see `start` in src/batch/service.js. It
 * checks the membership, asks about an unfinished batch, and opens the progress
 * screen instead of the setup screens. `onLeave` runs just before those close.
 */
export default function useBatchStart({onLeave} = {}) {
  const navigation = useNavigation();
  const {batches} = useServices();
  const showDialog = useDialog();
  const runAsMember = useMemberGate();
  const runWrite = useStorageWrite();

  function openProgress() {
    const routes = navigation
      .getState()
      .routes.filter(({name}) => !BATCH_SETUP_ROUTES.includes(name));
    onLeave?.();
    navigation.reset({
      index: routes.length,
      routes: [
        ...routes,
        {name: ROUTES.batchProgress, params: {shouldStart: true}},
      ],
    });
  }

  async function replaceBatch(plan, passwords) {
    const batch = await batches.load();
    const choice =
      batch && !isComplete(batch)
        ? await showDialog(createUnfinishedDialog(batch))
        : 'replace';
    if (choice === 'resume') {
      navigation.navigate(ROUTES.batchProgress);
    } else if (choice === 'replace') {
      await batches.start(plan, passwords);
      openProgress();
    }
  }

  return function startBatch(plan, passwords) {
    const start = () => runWrite(() => replaceBatch(plan, passwords));
    return isFreeMode(plan.mode) ? start() : runAsMember(start);
  };
}
