import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceChips } from '../../src/components/ChoiceChips';
import { ListRow } from '../../src/components/ListRow';
import { SectionHeader } from '../../src/components/SectionHeader';
import { usePreference } from '../../src/preferences/usePreference';
import { ENTITLEMENT } from '../../src/premium/entitlement';
import { refreshEntitlement } from '../../src/premium/storeRequests';
import { useServices } from '../../src/services/ServicesContext';
import { GUTTER } from '../../src/theme/tokens';
import { loadScenario } from '../scenarios/scenarios';
import { STORE_ACCOUNT_KEY, type FakeBilling, type StoreMode } from './fakeBilling';

const MODE_OPTIONS: { value: StoreMode; label: string }[] = [
  { value: 'grant', label: 'Grants' },
  { value: 'refuse', label: 'Refuses' },
  { value: 'cancel', label: 'Cancels' },
  { value: 'defer', label: 'Defers' },
  { value: 'hang', label: 'Hangs' },
  { value: 'unreachable', label: 'Unreachable' },
  { value: 'unavailable', label: 'Unavailable' },
];

/** The dev menu's commands for the fake store. */
export function BillingControls({ billing }: { billing: FakeBilling }) {
  const services = useServices();
  const { premium } = usePreference(ENTITLEMENT);
  const [mode, setMode] = useState(billing.getMode);

  function changeMode(nextMode: StoreMode) {
    billing.setMode(nextMode);
    setMode(nextMode);
  }

  /** The app learns of the change as it does in the foreground, so only from a reachable store. */
  async function runAndRefresh(command: () => Promise<void>) {
    await command();
    setMode(billing.getMode());
    await refreshEntitlement(services);
  }

  async function reinstallApp() {
    await billing.simulateReinstall();
    await loadScenario(services, 'empty');
    await services.preferences.removeWhere((key) => key !== STORE_ACCOUNT_KEY);
  }

  return (
    <>
      <SectionHeader title={`Fake store: ${premium ? 'premium' : 'free'}`} />
      <View style={styles.modes}>
        <ChoiceChips label="Store mode" options={MODE_OPTIONS} value={mode} onChange={changeMode} />
      </View>
      <ListRow title="Grant premium" onPress={() => runAndRefresh(() => billing.grantProduct('yearly'))} />
      <ListRow title="Lapse the purchase" onPress={() => runAndRefresh(billing.lapsePurchase)} />
      <ListRow
        title="Complete the hung or deferred purchase"
        onPress={() => runAndRefresh(billing.completePendingPurchase)}
      />
      <ListRow
        title="Simulate a reinstall"
        subtitle="Removes the cats and the preferences. The store keeps the purchase."
        onPress={reinstallApp}
      />
    </>
  );
}

const styles = StyleSheet.create({ modes: { padding: GUTTER } });
