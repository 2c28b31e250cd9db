export function createDocument(text: string) {
  return { name: 'backup.json', sizeBytes: Buffer.byteLength(text), readText: async () => text };
}

/** The picker is cancelled until a test sets `document`. */
export function createFakeDocumentPicker() {
  const picker = {
    document: null as ReturnType<typeof createDocument> | null,
    pickDocument: async () => picker.document,
  };
  return picker;
}
