import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';

import type { Cat } from '../../cats/cat';
import { AppText } from '../../components/AppText';
import { DateTimeField } from '../../components/form/DateTimeField';
import { Field } from '../../components/form/Field';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useServices } from '../../services/ServicesContext';
import { useToday } from '../../services/useToday';
import { logBcs, updateBcsEntry } from '../bcsCommands';
import type { BcsEntry, BcsInput } from '../bcsEntry';
import { describeScore } from '../scoreDescriptions';
import { useDeleteBcsEntry } from '../useDeleteBcsEntry';
import { VetAdvice } from '../VetAdvice';
import { createBcsFormDefaults, createBcsFormSchema } from './bcsForm';
import { BcsPhotoField } from './BcsPhotoField';
import { CheckGuide } from './CheckGuide';
import { ScoreDetails } from './ScoreDetails';
import { ScoreGrid } from './ScoreGrid';

export const LOG_TITLE = 'Log BCS';
export const EDIT_TITLE = 'Edit score';

export function BcsEditor({ cat, entry }: { cat: Cat; entry: BcsEntry | null }) {
  const services = useServices();
  const today = useToday();
  const deleteEntry = useDeleteBcsEntry();
  const form = useForm({
    defaultValues: createBcsFormDefaults(entry, today),
    resolver: zodResolver(createBcsFormSchema(cat.birthDate, today, entry?.date)),
  });
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'score' });
  const score = field.value;

  function selectScore(selectedScore: number) {
    services.haptics.playSelection();
    field.onChange(selectedScore);
  }

  function saveEntry(input: BcsInput) {
    return entry ? updateBcsEntry(services, entry, input) : logBcs(services, cat.id, input);
  }

  return (
    <FormSheet
      title={entry ? EDIT_TITLE : LOG_TITLE}
      subtitle={`Which body is most like ${cat.name}’s?`}
      form={form}
      onSave={saveEntry}
      summary={
        score !== null && (
          <AppText isCentered variant="control" color="textMuted">
            {describeScore(score)}
          </AppText>
        )
      }
      deleteAction={entry ? { label: 'Delete score', onDelete: () => deleteEntry(entry) } : undefined}
    >
      <Field error={fieldState.error?.message}>
        <ScoreGrid selectedScore={score} onSelect={selectScore} />
      </Field>
      {score !== null && (
        <>
          <ScoreDetails score={score} onSelect={selectScore} />
          <VetAdvice catName={cat.name} score={score} />
        </>
      )}
      <CheckGuide catName={cat.name} isExpandedByDefault={score === null} />
      <DateTimeField
        control={control}
        name="date"
        label="Date"
        mode="date"
        minimumDate={cat.birthDate}
        maximumDate={today}
      />
      <TextField control={control} name="note" label="Note (optional)" returnKeyType="done" />
      <BcsPhotoField control={control} />
    </FormSheet>
  );
}
