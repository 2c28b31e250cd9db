import { useCallback, useSyncExternalStore } from 'react';

import { toLocalDate, type LocalDate } from '../utils/localDate';
import { useServices } from './ServicesContext';

const MS_PER_MINUTE = 60_000;

/** Returns the local date. It is checked at each full minute, which covers midnight and time zone changes. */
export function useToday(): LocalDate {
  const { clock, subscribeToForeground } = useServices();

  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout>;
      function scheduleCheck() {
        const delayMs = MS_PER_MINUTE - (clock.now().getTime() % MS_PER_MINUTE);
        timer = setTimeout(() => {
          onChange();
          scheduleCheck();
        }, delayMs);
      }
      scheduleCheck();
      const unsubscribe = subscribeToForeground(onChange);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [clock, subscribeToForeground],
  );

  return useSyncExternalStore(subscribe, () => toLocalDate(clock.now()));
}
