import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { createPhoneServices } from '../src/services/phone/phoneServices';
import type { Services } from '../src/services/services';
import { createAdjustableClock } from './adjustableClock';
import { createFakeBilling } from './billing/fakeBilling';
import { createBrowserStandIns } from './standIns/browserStandIns';

export type DevServices = ReturnType<typeof createDevServices>;

/** The phone's services with a fake store and an adjustable clock, and stand-ins for what a browser lacks. */
export function createDevServices() {
  const phoneServices = createPhoneServices();
  const clock = createAdjustableClock();
  return {
    ...phoneServices,
    ...(Platform.OS === 'web' ? createBrowserStandIns() : {}),
    billing: createFakeBilling(AsyncStorage),
    clock,
    // The app learns of a clock change as it does on a phone: by returning to the foreground.
    subscribeToForeground(listener: () => void) {
      const subscriptions = [phoneServices.subscribeToForeground(listener), clock.subscribe(listener)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  } satisfies Services;
}
