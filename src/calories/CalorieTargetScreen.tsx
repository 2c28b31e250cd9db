import { router } from 'expo-router';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Cat } from '../cats/cat';
import { useSelectedCat } from '../cats/CatsContext';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Divider } from '../components/Divider';
import { ListRow } from '../components/ListRow';
import { MissingRecordSheet } from '../components/MissingRecordSheet';
import { Notice } from '../components/Notice';
import { QueryView } from '../components/QueryView';
import { SectionHeader } from '../components/SectionHeader';
import { Sheet } from '../components/Sheet';
import type { Reader } from '../database/statements';
import { useQuery } from '../database/useQuery';
import { useWeightUnit } from '../settings/useWeightUnit';
import { GUTTER, SPACING } from '../theme/tokens';
import { formatWeight } from '../utils/units';
import { getLatestWeightEntry } from '../weight/weightRepository';
import { calculateCalorieTarget, getBasisWeightKg } from './calorieTarget';
import { describeFactor, describeUnusualTarget, GUIDELINE_SOURCES } from './targetWording';

const TITLE = 'Daily target';

function TargetExplanation({ cat, weightKg }: { cat: Cat; weightKg: number }) {
  const unit = useWeightUnit();
  const input = { ...cat, weightKg };
  const {
    rer,
    factor,
    kcalTarget: calculatedKcal,
  } = calculateCalorieTarget({ ...input, kcalOverride: null });
  const kcalTarget = cat.kcalOverride ?? calculatedKcal;
  const basisKg = getBasisWeightKg(input);
  const warning = describeUnusualTarget(kcalTarget);
  const steps = [
    {
      title: 'Resting need',
      subtitle: `What a cat uses at rest at ${basisKg === weightKg ? '' : 'the target weight of '}${formatWeight(basisKg, unit)}`,
      figure: `${Math.round(rer)} kcal`,
    },
    { title: 'Factor', subtitle: `For ${describeFactor(input)}`, figure: `× ${factor}` },
    {
      title: 'Calculated target',
      subtitle: 'Rounded to the nearest 5 kcal',
      figure: `${calculatedKcal} kcal`,
    },
  ];

  return (
    <>
      <View style={styles.text}>
        <AppText isNumeric variant="metric" color="primary">
          {kcalTarget}
          <AppText variant="heading" color="textMuted">
            {' kcal a day'}
          </AppText>
        </AppText>
        {cat.kcalOverride !== null && (
          <AppText>This is your vet’s figure. It replaces the calculation below.</AppText>
        )}
      </View>
      {warning ? (
        <Notice isInset tone="warning">
          {warning}
        </Notice>
      ) : null}
      {steps.map(({ title, subtitle, figure }) => (
        <View key={title}>
          <Divider />
          <ListRow
            title={title}
            subtitle={subtitle}
            value={
              <AppText isStrong isNumeric>
                {figure}
              </AppText>
            }
          />
        </View>
      ))}
      <Divider />
      <SectionHeader title="A starting estimate" />
      <View style={styles.text}>
        <AppText>
          Cats of the same weight can need quite different amounts. Weigh {cat.name} every week, watch the
          trend, and adjust with your vet.
        </AppText>
        <AppText variant="label" color="textMuted">
          The resting need is 70 × the weight in kg to the power of 0.75. The method follows the{' '}
          {GUIDELINE_SOURCES.join(' and the ')}.
        </AppText>
      </View>
    </>
  );
}

function CalorieTargetSheet({ cat }: { cat: Cat }) {
  const state = useQuery(useCallback((reader: Reader) => getLatestWeightEntry(reader, cat.id), [cat.id]));
  const openEditor = () => router.replace({ pathname: '/cat-editor', params: { catId: cat.id } });
  return (
    <Sheet
      title={TITLE}
      subtitle={`For ${cat.name}, today`}
      layout="rows"
      footer={<Button variant="secondary" label="Change the plan" onPress={openEditor} />}
    >
      <QueryView state={state}>
        {({ weightKg }) => <TargetExplanation cat={cat} weightKg={weightKg} />}
      </QueryView>
    </Sheet>
  );
}

export function CalorieTargetScreen() {
  const cat = useSelectedCat();
  return cat ? <CalorieTargetSheet cat={cat} /> : <MissingRecordSheet title={TITLE} recordName="cat" />;
}

const styles = StyleSheet.create({
  text: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
