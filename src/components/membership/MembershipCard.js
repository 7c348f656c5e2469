import {useNavigation} from '@react-navigation/native';
import {ActivityIndicator} from 'react-native';
import {useTheme} from 'react-native-paper';
import {PLANS} from '../../constants/plans';
import {ROUTES} from '../../constants/routes';
import useMembership from '../../hooks/useMembership';
import useRestore from '../../hooks/useRestore';
import useServices from '../../hooks/useServices';
import useSubscriptionPage from '../../hooks/useSubscriptionPage';
import {formatDate} from '../../utils/dates';
import ListCard from '../base/ListCard';
import ListRow from '../base/ListRow';

const STATUS_TEXTS = {
  never: {title: '还不是会员', caption: '开通后可以写入、修改和保护标签'},
  grace: {
    title: '会员暂时有效',
    caption: '还没能向应用商店确认续订，到期后 7 天内请联网一次',
  },
  expired: {title: '会员已到期', caption: '只读取标签的功能仍可免费使用'},
  pending: {title: '购买正在等待批准', caption: '批准或付款后会员会自动生效'},
  suspended: {
    title: '会员已暂停',
    caption: '前往 Google Play 恢复订阅',
  },
};

function describeMembership({status, productId, expiresAt}, platform) {
  if (status !== 'active') {
    return STATUS_TEXTS[status];
  }
  const {title} = PLANS[productId];
  // Google Play reports no expiry date; the stored one is an estimate.
  const caption =
    platform === 'ios' ? `${title} · 本期至 ${formatDate(expiresAt)}` : title;
  return {title: '会员有效', caption};
}

export default function MembershipCard() {
  const navigation = useNavigation();
  const {colors} = useTheme();
  const {platform} = useServices();
  const state = useMembership();
  const restorePurchases = useRestore();
  const openSubscriptionPage = useSubscriptionPage();
  const {status, productId, isMember, purchasingProductId, isRestoring} = state;
  const manageSubscription = () => openSubscriptionPage(productId);
  const startMembership =
    status === 'suspended'
      ? manageSubscription
      : () => navigation.navigate(ROUTES.paywall);

  return (
    <ListCard>
      <ListRow
        icon="crown-outline"
        {...describeMembership(state, platform)}
        onPress={isMember ? undefined : startMembership}
      />
      <ListRow
        icon="restore"
        color="blue"
        title={isRestoring ? '正在恢复…' : '恢复购买'}
        isDisabled={isRestoring || purchasingProductId !== null}
        trailing={
          isRestoring ? (
            <ActivityIndicator aria-label="正在处理" color={colors.primary} />
          ) : undefined
        }
        onPress={restorePurchases}
      />
      {(isMember || status === 'expired') && (
        <ListRow
          icon="credit-card-outline"
          color="violet"
          title="管理订阅"
          onPress={manageSubscription}
        />
      )}
    </ListCard>
  );
}
