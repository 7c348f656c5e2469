import {showErrorToast, showSuccessToast} from '../actions/toast';
import useServices from './useServices';

const FAILURE_MESSAGES = {
  none: '没有可恢复的购买',
  expired: '之前购买的会员已到期，需要重新订阅',
  pending: '购买还在等待批准',
  suspended: '会员已被暂停，请前往 Google Play 处理',
  unavailable: '无法连接应用商店，请检查网络后重试',
};

/** Returns a function that restores earlier purchases and shows the outcome. */
export default function useRestore() {
  const {membership} = useServices();
  return async function restorePurchases() {
    const outcome = await membership.restore();
    if (outcome === 'restored') {
      showSuccessToast('会员已恢复');
    } else if (outcome in FAILURE_MESSAGES) {
      showErrorToast(FAILURE_MESSAGES[outcome]);
    }
  };
}
