import { createEmitter } from '../src/utils/emitter';

/** A clock that runs at real speed from an adjustable offset, until the app reloads. */
export function createAdjustableClock() {
  const changes = createEmitter();
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    subscribe: changes.subscribe,
    setTime(instant: Date) {
      offsetMs = instant.getTime() - Date.now();
      changes.emit();
    },
  };
}
