import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { deleteAllData } from '../backup/deleteAllData';
import { AppText } from '../components/AppText';
import { FormSheet } from '../components/form/FormSheet';
import { TextField } from '../components/form/TextField';
import { Notice } from '../components/Notice';
import { useServices } from '../services/ServicesContext';

const CONFIRMATION_WORD = 'DELETE';

const formSchema = z.object({
  confirmation: z
    .string()
    .refine(
      (text) => text.trim().toUpperCase() === CONFIRMATION_WORD,
      `Type ${CONFIRMATION_WORD} to continue.`,
    ),
});

export function DeleteAllScreen() {
  const services = useServices();
  const form = useForm({ defaultValues: { confirmation: '' }, resolver: zodResolver(formSchema) });
  return (
    <FormSheet
      title="Delete all data"
      form={form}
      saveLabel="Delete everything"
      isDestructive
      onSave={() => deleteAllData(services)}
      onDone={() => router.dismissTo('/')}
    >
      <AppText>
        This removes every cat, weigh-in, meal, score, photo, report, food of your own, setting and reminder
        from this phone. A Premium purchase is kept.
      </AppText>
      <Notice
        tone="warning"
        title="It cannot be undone"
        actions={[{ label: 'Export a backup first', onPress: () => router.navigate('/export-backup') }]}
      >
        There is no account, so there is no other copy unless you have made one.
      </Notice>
      <TextField
        control={form.control}
        name="confirmation"
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </FormSheet>
  );
}
