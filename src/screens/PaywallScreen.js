import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {showSuccessToast} from '../actions/toast';
import {UNSETTLED_STATUSES} from '../billing/entitlement';
import AppButton from '../components/base/AppButton';
import LoadState from '../components/base/LoadState';
import Notice from '../components/base/Notice';
import HeaderAction from '../components/header/HeaderAction';
import PaywallLayout from '../components/membership/PaywallLayout';
import PlanOption from '../components/membership/PlanOption';
import UnsettledOrder from '../components/membership/UnsettledOrder';
import {NO_STORE_MESSAGES, PLANS} from '../constants/plans';
import {ROUTES} from '../constants/routes';
import useHasReader from '../hooks/useHasReader';
import useLoadedData from '../hooks/useLoadedData';
import useMembership from '../hooks/useMembership';
import useRestore from '../hooks/useRestore';
import useServices from '../hooks/useServices';

const SUCCESS_MESSAGES = {active: '会员已开通', restored: '会员已恢复'};

// A cancelled or refused purchase has no message: the store has shown one.
const FAILURE_MESSAGES = {
  unavailable: '无法连接应用商店，请检查网络后重试。',
  incomplete:
    '会员没有开通：应用商店没有给出有效的订单。请确认手机的日期正确，再试一次。',
};

function sortProducts(products = []) {
  return Object.keys(PLANS).flatMap(id =>
    products.filter(({productId}) => productId === id),
  );
}

/** With large text the plans need scrolling, so the button has the price. */
function getPurchaseLabel(product) {
  return product
    ? `订阅 ${product.price} / ${PLANS[product.productId].period}`
    : '订阅';
}

export default function PaywallScreen({navigation, route}) {
  const isComposerNext = route.params?.isComposerNext;
  const {membership, platform} = useServices();
  const {status, productId, isMember, purchasingProductId, isRestoring} =
    useMembership();
  const hasReader = useHasReader();
  const isFocused = useIsFocused();
  const {data, error, reload} = useLoadedData(membership.getProducts);
  const restorePurchases = useRestore();
  const [chosenProductId, setChosenProductId] = useState(purchasingProductId);
  const [outcome, setOutcome] = useState(null);

  // An old Play Store app reveals a suspension only in a purchase's outcome.
  const orderStatus = outcome === 'suspended' ? outcome : status;
  const isUnsettled = UNSETTLED_STATUSES.includes(orderStatus);
  const products = sortProducts(data);
  const selectedProductId = isUnsettled ? productId : chosenProductId;
  const selectedProduct =
    products.find(product => product.productId === selectedProductId) ??
    products[0];
  const isPurchasing = purchasingProductId !== null;
  const isBusy = isPurchasing || isRestoring;
  const hasNoStore = data?.length === 0;
  const failureMessage = FAILURE_MESSAGES[error ? 'unavailable' : outcome];

  // A purchase, a restore and a late approval all close the screen through this effect.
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
    if (nextOutcome in SUCCESS_MESSAGES) {
      showSuccessToast(SUCCESS_MESSAGES[nextOutcome]);
    }
  }

  function renderMainAction() {
    const purchaseButtonProps = {
      isLoading: isPurchasing,
      isDisabled: isBusy || !selectedProduct,
      onPress: purchasePlan,
    };
    if (error) {
      return <AppButton label="重试" onPress={reload} />;
    }
    if (isUnsettled) {
      return (
        <UnsettledOrder
          status={orderStatus}
          productId={productId}
          purchaseButtonProps={purchaseButtonProps}
        />
      );
    }
    const label = getPurchaseLabel(selectedProduct);
    return <AppButton label={label} {...purchaseButtonProps} />;
  }

  const footer = !hasNoStore && (
    <>
      {failureMessage && <Notice tone="error" text={failureMessage} />}
      {renderMainAction()}
    </>
  );

  return (
    <PaywallLayout footer={footer}>
      <HeaderAction>
        <AppButton
          variant="link"
          label="恢复购买"
          isLoading={isRestoring}
          isDisabled={isBusy}
          onPress={restorePurchases}
        />
      </HeaderAction>
      {!hasReader && <Notice text="这部手机没有 NFC，无法使用会员功能。" />}
      {!data && !error && <LoadState />}
      {hasNoStore && <Notice text={NO_STORE_MESSAGES[platform]} />}
      {products.map(product => (
        <PlanOption
          key={product.productId}
          product={product}
          isSelected={product === selectedProduct}
          isDisabled={isBusy || isUnsettled}
          onSelect={() => setChosenProductId(product.productId)}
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
    </PaywallLayout>
  );
}
