import {PLANS} from '../../constants/plans';
import useServices from '../../hooks/useServices';
import useSubscriptionPage from '../../hooks/useSubscriptionPage';
import AppButton from '../base/AppButton';
import Notice from '../base/Notice';

const NOTICES = {
  pending: {
    icon: 'clock-outline',
    suffix: '正在等待批准或付款，完成后会自动生效。',
  },
  suspended: {
    icon: 'pause-circle-outline',
    suffix: '已被 Google Play 暂停。更新付款方式或恢复订阅后即可使用。',
  },
};

/** Replaces Subscribe while the order for `productId` has `status`. */
export default function UnsettledOrder({
  status,
  productId,
  purchaseButtonProps,
}) {
  const {platform} = useServices();
  const openSubscriptionPage = useSubscriptionPage();
  const {icon, suffix} = NOTICES[status];
  return (
    <>
      <Notice icon={icon} text={`${PLANS[productId].title}${suffix}`} />
      {platform === 'ios' ? (
        // Apple reports no refusal, and merges repeated requests for one plan.
        <AppButton
          variant="tonal"
          label="再次请求批准"
          {...purchaseButtonProps}
        />
      ) : (
        <AppButton
          label="前往 Google Play"
          onPress={() => openSubscriptionPage(productId)}
        />
      )}
    </>
  );
}
