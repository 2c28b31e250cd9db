import { useLocalSearchParams, useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { Button } from '../../components/Button';
import { closeScreen } from '../../components/closeScreen';
import { usePreference } from '../../preferences/usePreference';
import { ENTITLEMENT } from '../entitlement';
import { OUTCOME_WORDING } from '../outcomeWording';
import { BenefitList } from './BenefitList';
import { Paywall } from './Paywall';
import { PaywallLayout } from './PaywallLayout';
import { parsePaywallReason } from './paywallReason';

/** The paywall as a route. After a purchase it returns to the `feature` that opened it, or confirms premium. */
export function PaywallScreen() {
  const reason = parsePaywallReason(useLocalSearchParams().feature);
  const isFocused = useIsFocused();
  const { premium } = usePreference(ENTITLEMENT);
  const [wasPremiumAtOpen] = useState(premium);

  const shouldReturn = premium && !wasPremiumAtOpen && reason !== undefined && isFocused;
  useEffect(() => {
    if (shouldReturn) closeScreen();
  }, [shouldReturn]);

  if (!premium) return <Paywall reason={reason} />;
  const { title, message } = OUTCOME_WORDING.purchased;
  return (
    <PaywallLayout
      isHeroLarge
      title={title}
      message={message}
      footer={<Button label="Done" onPress={closeScreen} />}
    >
      <BenefitList isUnlocked />
    </PaywallLayout>
  );
}
