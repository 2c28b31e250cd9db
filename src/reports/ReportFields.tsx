import { useEffect } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { DateWindow } from '../charts/timeAxis';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { DateTimeField } from '../components/form/DateTimeField';
import { Field } from '../components/form/Field';
import { TextField } from '../components/form/TextField';
import { SegmentedControl } from '../components/SegmentedControl';
import { GUTTER, SPACING } from '../theme/tokens';
import { MAX_NOTE_LENGTH } from '../utils/formSchemas';
import { countCharacters } from '../utils/text';
import { RANGE_OPTIONS } from '../weight/chart/ranges';
import { formatPeriod } from './periodText';
import type { ReportInput } from './reportCommands';
import { getPresetPeriod, type PeriodLimits, type ReportFormValues } from './reportForm';

type Props = { form: UseFormReturn<ReportFormValues, unknown, ReportInput>; limits: PeriodLimits };

export function ReportFields({ form: { control, setValue, trigger }, limits }: Props) {
  const {
    field: { value: range, onChange },
  } = useController({ control, name: 'range' });
  const [from, to, note] = useWatch({ control, name: ['from', 'to', 'note'] });
  const presetPeriod = range === 'custom' ? null : getPresetPeriod(range, limits);
  const dateProps = {
    control,
    mode: 'date',
    minimumDate: limits.birthDate,
    maximumDate: limits.today,
  } as const;

  // The error at one date depends on the other date and on the range.
  useEffect(() => {
    void trigger(['from', 'to']);
  }, [trigger, range, from, to]);

  function startCustomPeriod(period: DateWindow) {
    setValue('from', period.from);
    setValue('to', period.to);
    onChange('custom');
  }

  return (
    <View style={styles.fields}>
      <Field label="Period">
        <SegmentedControl label="Period" options={RANGE_OPTIONS} value={range} onChange={onChange} />
        {presetPeriod && (
          <View style={styles.presetDates}>
            <AppText variant="label" color="textMuted">
              {formatPeriod(presetPeriod)}
            </AppText>
            <Button variant="text" label="Choose dates" onPress={() => startCustomPeriod(presetPeriod)} />
          </View>
        )}
      </Field>
      {range === 'custom' && (
        <>
          <DateTimeField {...dateProps} name="from" label="From" />
          <DateTimeField {...dateProps} name="to" label="To" />
        </>
      )}
      <TextField
        multiline
        control={control}
        name="note"
        label="Note for the vet (optional)"
        placeholder="Appetite, activity, questions…"
        hint={note ? `${countCharacters(note)} of ${MAX_NOTE_LENGTH} characters` : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg, paddingHorizontal: GUTTER, paddingBottom: SPACING.xl },
  presetDates: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.md,
  },
});
