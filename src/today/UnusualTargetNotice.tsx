import { describeUnusualTarget } from '../calories/targetWording';
import type { Cat } from '../cats/cat';
import { Notice } from '../components/Notice';
import { useRunAction } from '../components/useRunAction';
import { usePreference } from '../preferences/usePreference';
import { useServices } from '../services/ServicesContext';
import { DISMISSED_TARGET_WARNINGS } from './dismissedTargetWarnings';

/** Warns about a low or high target until it is dismissed. The Daily target sheet always shows the warning. */
export function UnusualTargetNotice({ cat, kcalTarget }: { cat: Cat; kcalTarget: number }) {
  const { preferences } = useServices();
  const runAction = useRunAction();
  const dismissedWarnings = usePreference(DISMISSED_TARGET_WARNINGS);
  const warning = describeUnusualTarget(kcalTarget);
  if (!warning || dismissedWarnings[cat.id] === warning) return null;

  const dismissWarning = () =>
    preferences.set(DISMISSED_TARGET_WARNINGS, { ...dismissedWarnings, [cat.id]: warning });
  return (
    <Notice
      isInset
      tone="warning"
      icon="information-circle-outline"
      title={`About ${cat.name}’s target`}
      actions={[{ label: 'Got it', onPress: () => runAction(dismissWarning) }]}
    >
      {warning}
    </Notice>
  );
}
