import { ActivityIndicator } from 'react-native';

import { Divider } from '../components/Divider';
import { ListRow } from '../components/ListRow';
import { SectionHeader } from '../components/SectionHeader';
import { usePreference } from '../preferences/usePreference';
import { useColors } from '../theme/useColors';
import { ENTITLEMENT, FREE_REPORT_USED, hasLapsed, type Entitlement } from './entitlement';
import { PLAN_LABELS } from './paywall/paywallWording';
import { StoreNotice } from './StoreNotice';
import { useStoreActions } from './useStoreActions';
import { useUpgradeAction } from './useUpgradeAction';

function describeStatus(entitlement: Entitlement, isFreeReportUsed: boolean) {
  const { premium, productId } = entitlement;
  if (premium) {
    const terms = productId === 'lifetime' ? 'nothing renews' : 'manage or cancel it in your store account';
    return {
      title: 'Premium is active',
      subtitle: productId && `${PLAN_LABELS[productId].name} plan, ${terms}`,
    };
  }
  if (hasLapsed(entitlement)) {
    return {
      title: 'Premium has ended',
      subtitle: 'Extra cats are read-only and body condition photos are hidden, but nothing has been deleted',
    };
  }
  return {
    title: 'Free version',
    subtitle: isFreeReportUsed ? 'One cat, free vet report used' : 'One cat and one vet report',
  };
}

/** The Premium section of Settings. */
export function PremiumSettings() {
  const colors = useColors();
  const entitlement = usePreference(ENTITLEMENT);
  const isFreeReportUsed = usePreference(FREE_REPORT_USED);
  const upgradeAction = useUpgradeAction();
  const { runningAction, outcome, startRestore } = useStoreActions();
  // A purchase or a lapse since the restore contradicts its result.
  const isOutcomeStale = outcome === (entitlement.premium ? 'nothingToRestore' : 'restored');

  return (
    <>
      <SectionHeader title="Premium" />
      <ListRow
        icon={entitlement.premium ? 'checkmark-circle' : 'ribbon-outline'}
        {...describeStatus(entitlement, isFreeReportUsed)}
      />
      <Divider />
      {!entitlement.premium && (
        <>
          <ListRow
            hasChevron
            icon="sparkles-outline"
            title={upgradeAction.label}
            subtitle="More cats, scanning, photos and reports"
            onPress={upgradeAction.onPress}
          />
          <Divider />
        </>
      )}
      <ListRow
        icon="refresh-outline"
        title="Restore purchase"
        aria-label="Restore purchase"
        subtitle={runningAction ? 'Asking the store…' : 'After a reinstall or on a new phone'}
        value={runningAction && <ActivityIndicator aria-label="Restoring" color={colors.primary} />}
        onPress={startRestore}
      />
      {outcome && !isOutcomeStale && <StoreNotice isInset outcome={outcome} />}
    </>
  );
}
