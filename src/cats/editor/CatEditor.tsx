import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FormSheet, type SubmitResult } from '../../components/form/FormSheet';
import { useServices } from '../../services/ServicesContext';
import { useToday } from '../../services/useToday';
import { useWeightUnit } from '../../settings/useWeightUnit';
import { toWeightText } from '../../weight/weightText';
import type { Cat } from '../cat';
import { addCat, deleteCat, updateCat, type CatInput } from '../catCommands';
import { createDeleteConfirmation, listSaveConfirmations } from '../catConfirmations';
import {
  createCatFormDefaults,
  createCatFormSchema,
  parseCatDraft,
  type CatFormValues,
  type StoredCat,
} from './catForm';
import { PlanFields } from './PlanFields';
import { ProfileFields } from './ProfileFields';
import { TargetPreview } from './TargetPreview';

type Props = { stored: StoredCat | null; suggestedTargetKg: number | null };

export function CatEditor({ stored, suggestedTargetKg }: Props) {
  const services = useServices();
  const unit = useWeightUnit();
  const options = { unit, today: useToday(), stored };
  const form = useForm({
    defaultValues: createCatFormDefaults(options),
    resolver: zodResolver(createCatFormSchema(options)),
  });
  const { control, setValue, trigger, formState } = form;
  const values = useWatch({ control }) as CatFormValues;
  const draft = parseCatDraft(values, options);

  useEffect(() => {
    if (suggestedTargetKg === null) return;
    setValue('goal', 'lose', { shouldDirty: true });
    setValue('targetWeight', toWeightText(suggestedTargetKg, unit), { shouldDirty: true });
  }, [setValue, suggestedTargetKg, unit]);

  // Rules span fields, and react-hook-form revalidates only the field that changed.
  useEffect(() => {
    if (formState.isSubmitted) void trigger();
  }, [values, unit, formState.isSubmitted, trigger]);

  async function saveCat(input: CatInput): SubmitResult {
    for (const confirmation of listSaveConfirmations(input, stored, unit)) {
      if (!(await services.dialogs.confirm(confirmation))) return 'cancelled';
    }
    if (stored) await updateCat(services, stored.cat.id, input);
    else await addCat(services, input);
  }

  async function confirmAndDelete(cat: Cat): SubmitResult {
    if (!(await services.dialogs.confirm(createDeleteConfirmation(cat)))) return 'cancelled';
    await deleteCat(services, cat.id);
  }

  return (
    <FormSheet
      title={stored ? `Edit ${stored.cat.name}` : 'Add your cat'}
      form={form}
      onSave={saveCat}
      onDone={() => router.dismissTo('/')}
      deleteAction={
        stored
          ? { label: `Delete ${stored.cat.name}`, onDelete: () => confirmAndDelete(stored.cat) }
          : undefined
      }
      summary={<TargetPreview draft={draft} />}
    >
      <ProfileFields control={control} values={values} draft={draft} options={options} />
      <PlanFields control={control} values={values} draft={draft} options={options} />
    </FormSheet>
  );
}
