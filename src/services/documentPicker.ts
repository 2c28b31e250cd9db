export type PickedDocument = { name: string; sizeBytes: number; readText(): Promise<string> };

export type DocumentPicker = {
  /** Resolves to null if the picker is cancelled. */
  pickDocument(): Promise<PickedDocument | null>;
};
