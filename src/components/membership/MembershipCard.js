import {useNavigation} from '@react-navigation/native';
import {ActivityIndicator} from 'react-native';
import {useTheme} from 'react-native-paper';
import {PLANS} from '../../constants/plans';
import {ROUTES} from '../../constants/routes';
import useMembership from '../../hooks/useMembership';
import useRestore from '../../hooks/useRestore';
import useServices from '../../hooks/useServices';
import {formatDate} from '../../utils/dates';
import ListCard from '../base/ListCard';
import ListRow from '../base/ListRow';
import {showErrorToast} from '../../actions/toast';

function describeMembership({status, productId, expiresAt}, platform) {
  if (status === 'never') {
    return {
      title: '还不是会员',
      caption: '开通后可以写入、擦除、锁定和设置密码',
    };
  }
  if (status === 'expired') {
    return {title: '会员已到期', caption: '扫描、保存和二维码仍可免费使用'};
  }
  if (status === 'grace') {
    return {
      title: '会员暂时有效',
      caption: '还没能向应用商店确认续订，到期后 7 天内请联网一次',
    };
  }
  // Google Play reports no expiry date; the stored one is an estimate.
  const period =
    platform === 'ios' && expiresAt ? `本期至 ${formatDate(expiresAt)}` : '';
  return {
    title: '会员有效',
    caption: [PLANS[productId].title, period].filter(Boolean).join(' · '),
  };
}

export default function MembershipCard() {
  const navigation = useNavigation();
  const {colors} = useTheme();
  const {actions, platform} = useServices();
  const snapshot = useMembership();
  const {restorePurchases, isRestoring} = useRestore();
  const openPaywall = () => navigation.navigate(ROUTES.paywall);

  async function manageSubscription() {
    const outcome = await actions.openSubscriptionSettings(snapshot.productId);
    if (outcome === 'failed') {
      showErrorToast('没能打开应用商店，请在商店的“订阅”中管理');
    }
  }

  return (
    <ListCard>
      <ListRow
        icon="crown-outline"
        {...describeMembership(snapshot, platform)}
        onPress={snapshot.isMember ? undefined : openPaywall}
      />
      <ListRow
        icon="restore"
        color="blue"
        title={isRestoring ? '正在恢复…' : '恢复购买'}
        isDisabled={isRestoring}
        trailing={
          isRestoring ? (
            <ActivityIndicator aria-label="正在处理" color={colors.primary} />
          ) : undefined
        }
        onPress={restorePurchases}
      />
      {snapshot.status !== 'never' && (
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
