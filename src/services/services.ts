import type { ComponentType } from 'react';

import type { SqlConnection } from '../database/connection';
import type { Database } from '../database/database';
import type { FoodLookup } from '../foods/foodLookup';
import type { Unsubscribe } from '../utils/emitter';
import type { BarcodeCamera } from './barcodeCamera';
import type { Billing } from './billing';
import type { DateTimePickerProps } from './dateTimePicker';
import type { Dialogs } from './dialogs';
import type { DocumentPicker } from './documentPicker';
import type { FileStorage } from './fileStorage';
import type { KeyValueStorage } from './keyValueStorage';
import type { Notifications } from './notifications';
import type { PdfPrinter } from './pdfPrinter';
import type { PhotoPicker } from './photoPicker';
import type { ReportPreviewProps } from './reportPreview';
import type { ShareSheet } from './shareSheet';

export type Clock = { now(): Date };

export type DeviceLocale = {
  /** ISO 3166-1 alpha-2 code. */
  regionCode: string | null;
  uses24HourClock: boolean;
};

/** Everything that the app takes from the platform. An entry point chooses the implementations. */
export type Services = {
  /** Resolves to the same connection on every call. */
  openConnection(): Promise<SqlConnection>;
  keyValueStorage: KeyValueStorage;
  files: FileStorage;
  clock: Clock;
  locale: DeviceLocale;
  /** Returns the system's current IANA time zone. */
  getTimeZoneId(): string | null;
  reloadApp(): void;
  createId(): string;
  subscribeToForeground(listener: () => void): Unsubscribe;
  openSystemSettings(): void;
  haptics: { playSuccess(): void; playSelection(): void };
  dialogs: Dialogs;
  photoPicker: PhotoPicker;
  documentPicker: DocumentPicker;
  shareSheet: ShareSheet;
  pdfPrinter: PdfPrinter;
  notifications: Notifications;
  billing: Billing;
  barcodeCamera: BarcodeCamera;
  createFoodLookup(database: Database): FoodLookup;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  ReportPreview: ComponentType<ReportPreviewProps>;
};
