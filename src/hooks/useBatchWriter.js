import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {writeNextTag} from '../batch';
import {showErrorToast} from '../actions/toast';
import {getBatchTagName} from '../constants/tagLabels';
import useExclusiveTask from './useExclusiveTask';
import useMemberGate from './useMemberGate';
import useNfcRunner from './useNfcRunner';
import useServices from './useServices';

/**
 * Writes the stored batch tag after tag until it is finished, paused or fails.
 * `reloadBatch` resolves to the stored batch, or undefined if it cannot be read.
 */
export default function useBatchWriter(reloadBatch) {
  const navigation = useNavigation();
  const {storage, membership} = useServices();
  const {runAttempt, cancelJob, step, isCancellable} = useNfcRunner();
  const {runTask, isRunning} = useExclusiveTask();
  const runAsMember = useMemberGate();
  const [state, setState] = useState({});
  const passwordRef = useRef(undefined);
  // The confirmation lasts through the retries of that tag.
  const overwriteUidRef = useRef(undefined);
  const isPausedRef = useRef(false);

  function createJob({finishedCount, plan}) {
    return {
      operation: 'write',
      waitingMessage: {
        title: `第 ${finishedCount + 1} 个，共 ${plan.values.length} 个`,
        description: '请将手机顶部靠近标签',
      },
      run: tag =>
        writeNextTag({
          tag,
          overwriteUid: overwriteUidRef.current,
          batchRepository: storage.batch,
          password: passwordRef.current,
          getTagName: getBatchTagName,
        }),
    };
  }

  function canContinue(batch) {
    const hasWork = batch && batch.finishedCount < batch.plan.values.length;
    return hasWork && !isPausedRef.current && navigation.isFocused();
  }

  async function writeTags() {
    isPausedRef.current = false;
    let batch = await reloadBatch();
    if (batch?.plan.passwordScope && !passwordRef.current) {
      setState({isPasswordNeeded: true});
      return;
    }
    let wasRepeated = false;
    while (canContinue(batch)) {
      if (!membership.isMember()) {
        runAsMember(resume);
        return;
      }
      const job = createJob(batch);
      setState({job});
      const settledState = await runAttempt({job, request: {}});
      const {result, error} = settledState;
      if (error?.code === 'authFailed') {
        // A tag of this batch refused it, so no further tag may receive it.
        passwordRef.current = undefined;
      }
      batch = await reloadBatch();
      // The first repeat of a finished tag continues without a tap.
      const isRepeated = error?.code === 'alreadyWritten';
      if (isRepeated && !wasRepeated) {
        showErrorToast('这个标签已经写好了，请换下一个');
      } else if (!result) {
        setState({job, failure: error && settledState});
        return;
      }
      wasRepeated = isRepeated;
    }
  }

  function resume({password, overwriteUid} = {}) {
    passwordRef.current = password ?? passwordRef.current;
    overwriteUidRef.current = overwriteUid ?? overwriteUidRef.current;
    setState({});
    runAsMember(() => runTask(writeTags));
  }

  return {
    isPasswordNeeded: false,
    ...state,
    step,
    isRunning,
    isCancellable,
    resume,
    pause() {
      isPausedRef.current = true;
      cancelJob();
    },
    closeSheet: () => setState({}),
  };
}
