import { TextInput } from 'react-native';

import { createFakeBilling } from '../../dev/billing/fakeBilling';
import { createFoodLookup } from '../../src/foods/foodLookup';
import { createEmitter } from '../../src/utils/emitter';
import { createFakeBarcodeCamera } from './barcodeCamera';
import { createFakeDocumentPicker } from './documentPicker';
import { FakeReportPreview } from './FakeReportPreview';
import { createFakeNotifications } from './notifications';
import { createFakePdfPrinter } from './pdfPrinter';
import { createFakeKeyValueStorage, createFakeStorageServices } from './storage';

function FakeDateTimePicker({ label, value, onChange, onClose }) {
  function pickValue(text) {
    onChange(text);
    onClose();
  }
  return <TextInput aria-label={`${label} picker`} value={value} onChangeText={pickValue} />;
}

/** Dialogs confirm by default, and the photo picker returns a photo. */
export function createFakeServices() {
  const foregroundEvents = createEmitter();
  return {
    ...createFakeStorageServices(),
    subscribeToForeground: foregroundEvents.subscribe,
    emitForeground: foregroundEvents.emit,
    getTimeZoneId: jest.fn().mockReturnValue('Europe/London'),
    reloadApp: jest.fn(),
    openSystemSettings: jest.fn(),
    haptics: { playSuccess: jest.fn(), playSelection: jest.fn() },
    dialogs: { confirm: jest.fn().mockResolvedValue(true) },
    photoPicker: {
      pickPhoto: jest.fn().mockResolvedValue({ status: 'picked', uri: 'file:///cache/picked.jpg' }),
    },
    shareSheet: { shareFile: jest.fn().mockResolvedValue(undefined) },
    documentPicker: createFakeDocumentPicker(),
    pdfPrinter: createFakePdfPrinter(),
    notifications: createFakeNotifications(),
    billing: createFakeBilling(createFakeKeyValueStorage()),
    barcodeCamera: createFakeBarcodeCamera(),
    createFoodLookup,
    DateTimePicker: FakeDateTimePicker,
    ReportPreview: FakeReportPreview,
  };
}
