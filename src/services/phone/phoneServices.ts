import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import { createFoodLookup } from '../../foods/foodLookup';
import type { Services } from '../services';
import { createPhoneBarcodeCamera } from './barcodeCamera';
import { createUnavailableBilling } from './billing';
import { createConnectionOpener } from './connection';
import { phoneDialogs } from './dialogs';
import { createPhoneDocumentPicker } from './documentPicker';
import { phoneFileStorage } from './fileStorage';
import { createPhoneNotifications } from './notifications';
import { createPhonePdfPrinter } from './pdfPrinter';
import { PhoneDateTimePicker } from './PhoneDateTimePicker';
import { PhoneReportPreview } from './PhoneReportPreview';
import { phonePhotoPicker } from './photoPicker';
import { phoneShareSheet } from './shareSheet';

export function createPhoneServices(): Services {
  return {
    openConnection: createConnectionOpener(),
    keyValueStorage: AsyncStorage,
    files: phoneFileStorage,
    clock: { now: () => new Date() },
    locale: {
      regionCode: getLocales()[0].regionCode,
      uses24HourClock: getCalendars()[0].uses24hourClock ?? false,
    },
    getTimeZoneId: () => getCalendars()[0].timeZone,
    reloadApp: () => void reloadAppAsync(),
    createId: randomUUID,
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
    openSystemSettings: () => void openSettings(),
    haptics: {
      playSuccess: () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
      playSelection: () => void Haptics.selectionAsync(),
    },
    dialogs: phoneDialogs,
    photoPicker: phonePhotoPicker,
    documentPicker: createPhoneDocumentPicker(),
    shareSheet: phoneShareSheet,
    pdfPrinter: createPhonePdfPrinter(phoneFileStorage),
    notifications: createPhoneNotifications(),
    billing: createUnavailableBilling(),
    barcodeCamera: createPhoneBarcodeCamera(),
    createFoodLookup,
    DateTimePicker: PhoneDateTimePicker,
    ReportPreview: PhoneReportPreview,
  };
}
