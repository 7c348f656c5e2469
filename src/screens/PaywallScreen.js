import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import AppButton from '../components/base/AppButton';
import LoadState from '../components/base/LoadState';
import Notice from '../components/base/Notice';
import ScreenLayout from '../components/base/ScreenLayout';
import HeaderAction from '../components/header/HeaderAction';
import MemberBenefits from '../components/membership/MemberBenefits';
import PlanOption from '../components/membership/PlanOption';
import RenewalTerms from '../components/membership/RenewalTerms';
import {showSuccessToast} from '../actions/toast';
import {NO_STORE_MESSAGES, PLANS} from '../constants/plans';
import {ROUTES} from '../constants/routes';
import useExclusiveTask from '../hooks/useExclusiveTask';
import useLoadedData from '../hooks/useLoadedData';
import useMembership from '../hooks/useMembership';
import useNfcAvailability from '../hooks/useNfcAvailability';
import useRestore from '../hooks/useRestore';
import useServices from '../hooks/useServices';

// A cancelled or refused purchase has no notice: the store has said it already.
const NOTICES = {
  unavailable: {tone: 'error', text: '无法连接应用商店，请检查网络后重试。'},
  pending: {
    icon: 'clock-outline',
    text: '购买正在等待批准。批准后会员会自动生效，不用再次购买。',
  },
};

function sortProducts(products = []) {
  return Object.keys(PLANS).flatMap(id =>
    products.filter(({productId}) => productId === id),
  );
}

/** On a small screen the plans need scrolling, so the button has the price. */
function getPurchaseLabel(product) {
  return product
    ? `订阅 ${product.price} / ${PLANS[product.productId].period}`
    : '订阅';
}

export default function PaywallScreen({navigation, route}) {
  const isComposerNext = route.params?.isComposerNext;
  const {membership, platform} = useServices();
  const {isMember} = useMembership();
  const hasReader = useNfcAvailability() !== 'unsupported';
  const isFocused = useIsFocused();
  const {data, error, reload} = useLoadedData(membership.getProducts);
  const {runTask, isRunning: isPurchasing} = useExclusiveTask();
  const {restorePurchases, isRestoring} = useRestore();
  const [chosenId, setChosenId] = useState(null);
  const [outcome, setOutcome] = useState(null);
  const products = sortProducts(data);
  const selectedProduct =
    products.find(({productId}) => productId === chosenId) ?? products[0];
  const isBusy = isPurchasing || isRestoring;
  const hasNoStore = data?.length === 0;
  const notice = error ? NOTICES.unavailable : NOTICES[outcome];

  // A purchase, a restore and a late approval all end here.
  useEffect(() => {
    if (!isMember || !isFocused) {
      return;
    }
    if (isComposerNext) {
      navigation.replace(ROUTES.composer);
    } else {
      navigation.goBack();
    }
  }, [isMember, isFocused, isComposerNext, navigation]);

  async function purchasePlan() {
    setOutcome(null);
    const nextOutcome = await membership.purchase(selectedProduct.productId);
    setOutcome(nextOutcome);
    if (nextOutcome === 'active') {
      showSuccessToast('会员已开通');
    }
  }

  const footer = !hasNoStore && (
    <>
      {notice && <Notice {...notice} />}
      {error ? (
        <AppButton label="重试" onPress={reload} />
      ) : (
        <AppButton
          label={getPurchaseLabel(selectedProduct)}
          isLoading={isPurchasing}
          isDisabled={isBusy || !selectedProduct}
          onPress={() => runTask(purchasePlan)}
        />
      )}
      <RenewalTerms />
    </>
  );

  return (
    <ScreenLayout footer={footer}>
      <HeaderAction>
        <AppButton
          variant="link"
          label="恢复购买"
          isLoading={isRestoring}
          isDisabled={isBusy}
          onPress={restorePurchases}
        />
      </HeaderAction>
      <MemberBenefits />
      {!hasReader && <Notice text="这部手机没有 NFC，无法使用会员功能。" />}
      {!data && !error && <LoadState />}
      {hasNoStore && <Notice text={NO_STORE_MESSAGES[platform]} />}
      {products.map(product => (
        <PlanOption
          key={product.productId}
          product={product}
          isSelected={product === selectedProduct}
          isDisabled={isBusy}
          onSelect={() => setChosenId(product.productId)}
        />
      ))}
      {isComposerNext && (
        <AppButton
          variant="link"
          label="先编辑内容"
          isDisabled={isBusy}
          onPress={() => navigation.replace(ROUTES.composer)}
        />
      )}
    </ScreenLayout>
  );
}
