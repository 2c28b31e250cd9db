import { useEffect, useState } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';

import { Button } from '../src/components/Button';
import { IconButton } from '../src/components/IconButton';
import { ListRow } from '../src/components/ListRow';
import { SectionHeader } from '../src/components/SectionHeader';
import { useServices } from '../src/services/ServicesContext';
import { useColors } from '../src/theme/useColors';
import { formatFullDate } from '../src/utils/dateFormat';
import { shiftDays, toInstant, toLocalDate, toLocalTime } from '../src/utils/localDate';
import { formatCount } from '../src/utils/text';
import { BillingControls } from './billing/BillingControls';
import { createDevHandle } from './devHandle';
import type { DevServices } from './devServices';
import { loadScenario, SCENARIO_LABELS, type ScenarioName } from './scenarios/scenarios';

const CLOCK_STEP_DAY_COUNTS = [1, 7, 30, 365];

/** A floating button that loads sample data, moves the clock and controls the fake store. */
export function DevMenu({ devServices }: { devServices: DevServices }) {
  const colors = useColors();
  const services = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const { clock, billing } = devServices;

  useEffect(() => {
    globalThis.tabbyweight = createDevHandle({ ...services, ...devServices });
  }, [services, devServices]);

  async function runAndClose(action: () => unknown) {
    await action();
    setIsOpen(false);
  }

  function advanceClock(dayCount: number) {
    const now = clock.now();
    clock.setTime(toInstant(shiftDays(toLocalDate(now), dayCount), toLocalTime(now)));
  }

  if (!isOpen) {
    return (
      <IconButton
        testID="dev-menu-button"
        icon="construct-outline"
        label="Dev menu"
        color="accent"
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
    );
  }
  return (
    <Modal onRequestClose={() => setIsOpen(false)}>
      <ScrollView style={{ backgroundColor: colors.background }} contentContainerStyle={styles.content}>
        <SectionHeader
          title="Replace all cats with"
          trailing={<Button variant="text" label="Close" onPress={() => setIsOpen(false)} />}
        />
        {Object.entries(SCENARIO_LABELS).map(([name, label]) => (
          <ListRow
            key={name}
            title={label}
            onPress={() => runAndClose(() => loadScenario(services, name as ScenarioName))}
          />
        ))}
        <SectionHeader title={`Clock: ${formatFullDate(toLocalDate(clock.now()))}`} />
        {CLOCK_STEP_DAY_COUNTS.map((dayCount) => (
          <ListRow
            key={dayCount}
            title={`Forward ${formatCount(dayCount, 'day')}`}
            onPress={() => runAndClose(() => advanceClock(dayCount))}
          />
        ))}
        <ListRow title="Back to the real time" onPress={() => runAndClose(() => clock.setTime(new Date()))} />
        <BillingControls billing={billing} />
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', left: -8, top: '45%', opacity: 0.7 },
  content: { paddingVertical: 48 },
});
