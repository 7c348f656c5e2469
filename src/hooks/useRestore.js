import {showErrorToast, showSuccessToast} from '../actions/toast';
import useExclusiveTask from './useExclusiveTask';
import useServices from './useServices';

const FAILURE_MESSAGES = {
  none: '没有可恢复的购买',
  expired: '之前购买的会员已到期，需要重新订阅',
  unavailable: '无法连接应用商店，请检查网络后重试',
};

export default function useRestore() {
  const {membership} = useServices();
  const {runTask, isRunning} = useExclusiveTask();

  async function restorePurchases() {
    const outcome = await runTask(membership.restore);
    if (outcome === 'restored') {
      showSuccessToast('会员已恢复');
    } else if (outcome in FAILURE_MESSAGES) {
      showErrorToast(FAILURE_MESSAGES[outcome]);
    }
  }

  return {restorePurchases, isRestoring: isRunning};
}
