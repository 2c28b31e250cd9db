import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { closeScreen } from '../../components/closeScreen';
import { Skeleton } from '../../components/Skeleton';
import { useShowSnackbar } from '../../components/Snackbar';
import { PRODUCT_IDS, type ProductId } from '../../services/billing';
import { FONTS, GUTTER, SPACING } from '../../theme/tokens';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { OUTCOME_WORDING } from '../outcomeWording';
import { StoreNotice } from '../StoreNotice';
import { useStoreActions } from '../useStoreActions';
import { BenefitList } from './BenefitList';
import { PaywallLayout } from './PaywallLayout';
import type { PaywallReason } from './paywallReason';
import { describeTerms, getHeadline } from './paywallWording';
import { PLAN_HEIGHT, PlanPicker } from './PlanPicker';
import { useProducts } from './useProducts';
import { useUsableHeight } from './useUsableHeight';

/** Keeps a notice in large text from pushing the button off the screen. */
const MAX_NOTICE_HEIGHT_FRACTION = 0.35;

/** Offers the plans. Its parent replaces it as soon as premium is active. */
export function Paywall({ reason }: { reason?: PaywallReason }) {
  const isLargeText = useIsLargeText();
  const maxNoticeHeight = useUsableHeight() * MAX_NOTICE_HEIGHT_FRACTION;
  const showSnackbar = useShowSnackbar();
  const productsState = useProducts();
  const [selectedId, setSelectedId] = useState<ProductId>();
  const { runningAction, outcome, clearOutcome, startPurchase, startRestore } = useStoreActions((success) => {
    // With a reason, the owner is already on the next screen.
    if (reason) showSnackbar({ text: `${OUTCOME_WORDING[success].title}. Thank you!` });
  });

  const products = productsState.status === 'ready' ? productsState.products : [];
  const product = products.find(({ id }) => id === selectedId) ?? products[0];
  const loadFailure = productsState.status === 'error' ? productsState.failure : null;
  const noticeOutcome = outcome ?? loadFailure;
  // The owner has paid, so the footer must not offer a second purchase.
  const isPurchaseUnsaved = outcome === 'notSaved';

  function renderPrimaryButton() {
    if (isPurchaseUnsaved) return <Button label="Restore purchase" onPress={startRestore} />;
    if (product) {
      return (
        <Button
          label={runningAction === 'purchase' ? 'Waiting for the store' : 'Continue'}
          isBusy={runningAction === 'purchase'}
          disabled={runningAction === 'restore'}
          onPress={() => startPurchase(product.id)}
        />
      );
    }
    if (productsState.status !== 'error') return <Button isBusy label="Loading prices" />;
    if (loadFailure === 'unavailable')
      return <Button label="Keep using the free version" onPress={closeScreen} />;
    return (
      <Button
        label="Try again"
        onPress={() => {
          clearOutcome();
          productsState.retry();
        }}
      />
    );
  }

  const restoreButton = loadFailure !== 'unavailable' && !isPurchaseUnsaved && (
    <Button
      variant="text"
      label="Restore purchase"
      isBusy={runningAction === 'restore'}
      disabled={runningAction === 'purchase'}
      onPress={startRestore}
      style={styles.restore}
    />
  );

  const footer = (
    <>
      {noticeOutcome && (
        <ScrollView tabIndex={0} style={{ maxHeight: maxNoticeHeight }}>
          <StoreNotice outcome={noticeOutcome} />
        </ScrollView>
      )}
      {product && !isPurchaseUnsaved && (
        <AppText isCentered variant="control" color="textMuted" style={styles.terms}>
          {describeTerms(product)}
        </AppText>
      )}
      {renderPrimaryButton()}
      {!isLargeText && restoreButton}
    </>
  );

  return (
    <PaywallLayout {...getHeadline(reason)} footer={footer} isHeroLarge={loadFailure !== null}>
      <BenefitList reason={reason} />
      {productsState.status === 'loading' && (
        <View style={styles.skeleton}>
          <Skeleton blockHeights={PRODUCT_IDS.map(() => PLAN_HEIGHT)} />
        </View>
      )}
      {product && (
        <PlanPicker
          products={products}
          selectedId={product.id}
          isDisabled={runningAction !== null}
          onSelect={setSelectedId}
        />
      )}
      {isLargeText && restoreButton}
      {product && (
        <AppText isCentered variant="caption" color="textMuted">
          Your store account is charged today. Monthly and yearly plans renew automatically unless you cancel
          in your store account at least 24 hours before the period ends. If Premium ends, nothing is deleted.
          Weigh-ins, meals, scores and reminders for one cat stay free.
        </AppText>
      )}
    </PaywallLayout>
  );
}

const styles = StyleSheet.create({
  skeleton: { margin: -GUTTER },
  terms: { fontFamily: FONTS.regular },
  restore: { marginVertical: -SPACING.sm },
});
