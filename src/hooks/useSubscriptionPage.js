import {showErrorToast} from '../actions/toast';
import useServices from './useServices';

/** Returns a function that opens the store's page for the plan `productId`. */
export default function useSubscriptionPage() {
  const {actions} = useServices();
  return async function openSubscriptionPage(productId) {
    if ((await actions.openSubscriptionSettings(productId)) === 'failed') {
      showErrorToast('没能打开应用商店，请在商店的“订阅”中管理');
    }
  };
}
