import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

import { getUserMessage } from '../utils/errors';
import type { ProgressListener } from './progress';

/** Runs one long task at a time, with its progress and failure, and keeps the screen open meanwhile. */
export function useBackupTask() {
  const [fraction, setFraction] = useState<number | null>(null);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const isRunningRef = useRef(false);
  usePreventRemove(fraction !== null, () => undefined);

  async function runTask(task: (onProgress: ProgressListener) => Promise<void>, fallbackMessage: string) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setFailureMessage(null);
    try {
      await task(setFraction);
    } catch (error) {
      setFailureMessage(getUserMessage(error, fallbackMessage));
    }
    isRunningRef.current = false;
    setFraction(null);
  }

  /** `fraction` is null until the task first reports progress. */
  return { fraction, failureMessage, runTask };
}
