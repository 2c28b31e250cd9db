import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { useServices } from '../../services/ServicesContext';
import { DELETE_FAILURE_MESSAGE, getUserMessage } from '../../utils/errors';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { closeScreen } from '../closeScreen';
import { Notice } from '../Notice';
import { Sheet, type SheetProps } from '../Sheet';
import { describeInvalidFields, InvalidFieldLabelsContext } from './invalidFieldLabels';
import { useDiscardGuard } from './useDiscardGuard';

const SAVE_FAILURE_MESSAGE = 'This could not be saved. What you entered is still here, so you can try again.';

/** Resolving to `cancelled` keeps the form open, as after a declined confirmation. */
export type SubmitResult = Promise<'cancelled' | void>;

type Props<Values extends FieldValues, Output> = Omit<SheetProps, 'footer' | 'layout'> & {
  form: UseFormReturn<Values, unknown, Output>;
  /** A one-line live result, docked above Save. */
  summary?: ReactNode;
  saveLabel?: string;
  /** The main action deletes data, so closing the form needs no confirmation. */
  isDestructive?: boolean;
  onSave(output: Output): SubmitResult;
  deleteAction?: { label: string; onDelete(): SubmitResult };
  /** Navigates away after a save or a deletion. The default goes back. */
  onDone?: () => void;
};

/** A sheet that validates and saves `form` once, reports a failure, and guards unsaved edits. */
export function FormSheet<Values extends FieldValues, Output>({
  form,
  summary,
  saveLabel = 'Save',
  isDestructive = false,
  onSave,
  deleteAction,
  onDone = closeScreen,
  children,
  ...sheetProps
}: Props<Values, Output>) {
  const { haptics } = useServices();
  const { isDirty, errors } = useFormState({ control: form.control });
  const [status, setStatus] = useState<'editing' | 'submitting' | 'done'>('editing');
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const [invalidLabels, setInvalidLabels] = useState<string[]>([]);
  // A second tap can arrive before `status` has rendered.
  const isLockedRef = useRef(false);

  useDiscardGuard(isDirty && !isDestructive && status !== 'done');

  // Navigation waits for the render that releases the discard guard.
  const navigateAway = useEffectEvent(onDone);
  useEffect(() => {
    if (status === 'done') navigateAway();
  }, [status]);

  async function runSubmission(action: () => SubmitResult, fallbackMessage: string) {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setStatus('submitting');
    setFailureMessage(null);
    try {
      if ((await action()) !== 'cancelled') {
        haptics.playSuccess();
        setStatus('done');
        return;
      }
    } catch (error) {
      setFailureMessage(getUserMessage(error, fallbackMessage));
    }
    isLockedRef.current = false;
    setStatus('editing');
  }

  function saveForm() {
    const fallbackMessage = isDestructive ? DELETE_FAILURE_MESSAGE : SAVE_FAILURE_MESSAGE;
    return form.handleSubmit((output) => runSubmission(() => onSave(output), fallbackMessage))();
  }

  const errorCount = Object.keys(errors).length;
  const footer = (
    <>
      {failureMessage ? <Notice tone="danger">{failureMessage}</Notice> : null}
      {errorCount > 0 ? (
        <AppText isCentered variant="control" color="danger">
          {describeInvalidFields(invalidLabels, errorCount)}
        </AppText>
      ) : (
        summary
      )}
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={saveLabel}
        isBusy={status !== 'editing'}
        onPress={saveForm}
      />
    </>
  );

  return (
    <Sheet {...sheetProps} footer={footer}>
      <InvalidFieldLabelsContext value={setInvalidLabels}>{children}</InvalidFieldLabelsContext>
      {deleteAction && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={deleteAction.label}
          onPress={() => runSubmission(deleteAction.onDelete, DELETE_FAILURE_MESSAGE)}
        />
      )}
    </Sheet>
  );
}
