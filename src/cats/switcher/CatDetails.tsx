import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useRunAction } from '../../components/useRunAction';
import { usePreference } from '../../preferences/usePreference';
import { ENTITLEMENT } from '../../premium/entitlement';
import { useIsCatEditable } from '../../premium/useGates';
import type { Confirmation } from '../../services/dialogs';
import { useServices } from '../../services/ServicesContext';
import { useToday } from '../../services/useToday';
import { useWeightUnit } from '../../settings/useWeightUnit';
import { GUTTER, RADII, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { useIsLargeText } from '../../theme/useIsLargeText';
import type { LocalDate } from '../../utils/localDate';
import { formatWeight, type WeightUnit } from '../../utils/units';
import type { Cat } from '../cat';
import { deleteCat } from '../catCommands';
import { createDeleteConfirmation } from '../catConfirmations';
import { formatAge, GOAL_LABELS, LIFE_STAGE_LABELS, SEX_LABELS } from '../catLabels';
import { archiveCat } from './archiveCommands';
import { useUnarchiveCat } from './useUnarchiveCat';

function listProfileFacts(cat: Cat, today: LocalDate, unit: WeightUnit) {
  const target = cat.targetWeightKg === null ? '' : `, target ${formatWeight(cat.targetWeightKg, unit)}`;
  return [
    { label: 'Age', value: formatAge(cat.birthDate, today) },
    { label: 'Sex', value: `${SEX_LABELS[cat.sex]}, ${cat.neutered ? 'neutered' : 'intact'}` },
    { label: 'Life stage', value: LIFE_STAGE_LABELS[cat.lifeStage] },
    { label: 'Goal', value: GOAL_LABELS[cat.goal] + target },
  ];
}

function createArchiveConfirmation({ name }: Cat, isPremium: boolean): Confirmation {
  const condition = isPremium ? 'at any time' : 'with Premium, or when you have no other active cat';
  return {
    title: `Archive ${name}?`,
    message: `${name}’s records are kept and reminders stop. You can unarchive ${name} ${condition}.`,
    confirmLabel: 'Archive',
  };
}

/** The profile of a cat and the actions that its state allows. */
export function CatDetails({ cat }: { cat: Cat }) {
  const colors = useColors();
  const services = useServices();
  const isLargeText = useIsLargeText();
  const facts = listProfileFacts(cat, useToday(), useWeightUnit());
  const { premium } = usePreference(ENTITLEMENT);
  const isEditable = useIsCatEditable(cat);
  const unarchiveCat = useUnarchiveCat();
  const runAction = useRunAction();

  async function confirmAndArchive() {
    if (!(await services.dialogs.confirm(createArchiveConfirmation(cat, premium)))) return;
    await runAction(
      () => archiveCat(services, cat.id),
      `${cat.name} could not be archived. Please try again.`,
    );
  }

  async function confirmAndDelete() {
    if (!(await services.dialogs.confirm(createDeleteConfirmation(cat)))) return;
    await runAction(() => deleteCat(services, cat.id), `${cat.name} could not be deleted. Please try again.`);
  }

  const openEditor = () => router.navigate({ pathname: '/cat-editor', params: { catId: cat.id } });
  const getButtonProps = (label: string) =>
    ({ variant: 'text', label, 'aria-label': `${label} ${cat.name}` }) as const;

  return (
    <View style={[styles.panel, { backgroundColor: colors.surfaceMuted }]}>
      <View style={styles.facts}>
        {facts.map(({ label, value }) => (
          <View key={label} accessible style={isLargeText ? styles.fullFact : styles.halfFact}>
            <AppText variant="caption" color="textMuted">
              {label}
            </AppText>
            <AppText isStrong variant="label">
              {value}
            </AppText>
          </View>
        ))}
      </View>
      <View style={[styles.actions, { borderColor: colors.divider }]}>
        {isEditable && <Button {...getButtonProps('Edit')} icon="create-outline" onPress={openEditor} />}
        {cat.archived ? (
          <Button
            {...getButtonProps('Unarchive')}
            icon="arrow-undo-outline"
            onPress={() => unarchiveCat(cat)}
          />
        ) : (
          <Button {...getButtonProps('Archive')} icon="archive-outline" onPress={confirmAndArchive} />
        )}
        <Button
          {...getButtonProps('Delete')}
          icon="trash-outline"
          color="danger"
          onPress={confirmAndDelete}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginHorizontal: GUTTER,
    marginBottom: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.button,
  },
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm, paddingVertical: SPACING.md },
  halfFact: { width: '50%' },
  fullFact: { width: '100%' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    borderTopWidth: 1,
  },
});
