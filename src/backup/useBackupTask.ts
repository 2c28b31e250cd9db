import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { useRunExclusive } from '../components/useRunExclusive';
import { getUserMessage } from '../utils/errors';
import type { ProgressListener } from './progress';

type Task = (onProgress: ProgressListener) => Promise<void>;

/** Runs one long task at a time, with its progress and failure, and keeps the screen open meanwhile. */
export function useBackupTask() {
  const [fraction, setFraction] = useState<number | null>(null);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const runExclusive = useRunExclusive();
  usePreventRemove(fraction !== null, () => undefined);

  async function runAndReport(task: Task, fallbackMessage: string) {
    setFailureMessage(null);
    try {
      await task(setFraction);
    } catch (error) {
      setFailureMessage(getUserMessage(error, fallbackMessage));
    }
    setFraction(null);
  }

  const runTask = (task: Task, fallbackMessage: string) =>
    runExclusive(() => runAndReport(task, fallbackMessage));

  /** `fraction` is null until the task first reports progress. */
  return { fraction, failureMessage, runTask };
}
