import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { Cat } from '../../cats/cat';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FormSheet, type SubmitResult } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import type { Reader } from '../../database/statements';
import { useQuery } from '../../database/useQuery';
import { useServices } from '../../services/ServicesContext';
import { useToday } from '../../services/useToday';
import { useWeightUnit } from '../../settings/useWeightUnit';
import { useDeleteWeightEntry } from '../useDeleteWeightEntry';
import { createLargeChangeConfirmation } from '../weightChange';
import { logWeight, updateWeightEntry } from '../weightCommands';
import type { WeightEntry, WeightInput } from '../weightEntry';
import { getAdjacentWeightEntries } from '../weightRepository';
import { MeasurementFields } from './MeasurementFields';
import { createMeasurementSchema, createWeightFormDefaults, createWeightFormSchema } from './weightForm';
import { describePreviousWeight, describeWeightResult, loadWeightContext } from './weightPreview';

export const LOG_TITLE = 'Log weight';
export const EDIT_TITLE = 'Edit weigh-in';

export function WeightEditor({ cat, entry }: { cat: Cat; entry: WeightEntry | null }) {
  const services = useServices();
  const unit = useWeightUnit();
  const today = useToday();
  const deleteEntry = useDeleteWeightEntry();
  const options = { unit, today, entry, birthDate: cat.birthDate };
  const form = useForm({
    defaultValues: createWeightFormDefaults(options),
    resolver: zodResolver(createWeightFormSchema(options)),
  });
  const values = useWatch({ control: form.control });
  const date = values.date ?? today;

  const state = useQuery(
    useCallback((reader: Reader) => loadWeightContext(reader, cat.id, date, entry), [cat.id, date, entry]),
  );
  const weightContext = state.status === 'ready' ? state.data : null;
  const weightKg = createMeasurementSchema(options).safeParse(values).data?.weightKg;
  const result =
    weightContext && weightKg ? describeWeightResult({ cat, weightKg, unit, today, ...weightContext }) : null;

  async function saveEntry(input: WeightInput): SubmitResult {
    const { previous, next } = await services.database.read((reader) =>
      getAdjacentWeightEntries(reader, cat.id, input.date, entry),
    );
    const neighbor = previous ?? next;
    const confirmation =
      neighbor &&
      input.weightKg !== entry?.weightKg &&
      createLargeChangeConfirmation(
        cat,
        { weightKg: neighbor.weightKg, position: previous ? 'previous' : 'next' },
        input.weightKg,
        unit,
      );
    if (confirmation && !(await services.dialogs.confirm(confirmation))) return 'cancelled';
    await (entry ? updateWeightEntry(services, entry, input) : logWeight(services, cat.id, input));
  }

  const hasOtherEntries = !!(weightContext?.previous ?? weightContext?.next);
  return (
    <FormSheet
      title={entry ? EDIT_TITLE : LOG_TITLE}
      subtitle={describePreviousWeight(cat, weightContext?.previous ?? null, unit, today)}
      form={form}
      onSave={saveEntry}
      deleteAction={
        entry && hasOtherEntries
          ? { label: 'Delete weigh-in', onDelete: () => deleteEntry(entry) }
          : undefined
      }
    >
      <MeasurementFields
        control={form.control}
        unit={unit}
        catName={cat.name}
        previousKg={weightContext?.previous?.weightKg ?? null}
        autoFocus={!entry}
        weightKg={weightKg}
      />
      {result && <Notice title={result.title}>{result.message}</Notice>}
      <DateTimeField
        control={form.control}
        name="date"
        label="Date"
        mode="date"
        minimumDate={cat.birthDate}
        maximumDate={today}
      />
      <TextField control={form.control} name="note" label="Note (optional)" returnKeyType="done" />
    </FormSheet>
  );
}
