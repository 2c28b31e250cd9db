export type ShareSheet = {
  shareFile(uri: string, fileType: 'pdf' | 'json'): Promise<void>;
};
