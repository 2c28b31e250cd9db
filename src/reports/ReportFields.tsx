import { useEffect } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ChoiceChips } from '../components/ChoiceChips';
import { DateTimeField } from '../components/form/DateTimeField';
import { Field } from '../components/form/Field';
import { TextField } from '../components/form/TextField';
import { toOptions } from '../components/SegmentedControl';
import { GUTTER, SPACING } from '../theme/tokens';
import { MAX_NOTE_LENGTH } from '../utils/formSchemas';
import { countCharacters } from '../utils/text';
import { formatPeriod } from './periodText';
import type { ReportInput } from './reportCommands';
import {
  getPresetPeriod,
  REPORT_RANGE_LABELS,
  REPORT_RANGES,
  type PeriodLimits,
  type ReportFormValues,
} from './reportForm';

const RANGE_OPTIONS = toOptions(REPORT_RANGES, REPORT_RANGE_LABELS);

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

  function selectRange(nextRange: ReportFormValues['range']) {
    // The custom dates start from the preset that was showing.
    if (presetPeriod) {
      setValue('from', presetPeriod.from);
      setValue('to', presetPeriod.to);
    }
    onChange(nextRange);
  }

  return (
    <View style={styles.fields}>
      <Field label="Period" hint={presetPeriod ? formatPeriod(presetPeriod) : undefined}>
        <ChoiceChips label="Period" options={RANGE_OPTIONS} value={range} onChange={selectRange} />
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
});
