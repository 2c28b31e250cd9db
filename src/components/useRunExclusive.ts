import { useRef } from 'react';

/** Returns a function that runs `task` unless an earlier one is pending. A ref holds the lock, because a second tap can precede a render. */
export function useRunExclusive() {
  const isLockedRef = useRef(false);
  return async function runExclusive(task: () => Promise<unknown>): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    await task().finally(() => (isLockedRef.current = false));
  };
}
