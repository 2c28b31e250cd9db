import { z } from 'zod';

import type { DataContext } from '../services/dataContext';
import type { FileStorage } from '../services/fileStorage';

/** The photo of a form: already in the documents directory, or picked and still in the cache. */
export const photoSchema = z
  .union([z.object({ fileName: z.string() }), z.object({ pickedUri: z.string() })])
  .nullable();

export type PhotoValue = z.infer<typeof photoSchema>;

export function toPhotoValue(fileName: string | null): PhotoValue {
  return fileName === null ? null : { fileName };
}

export function getPhotoUri(files: FileStorage, photo: NonNullable<PhotoValue>): string {
  return 'fileName' in photo ? files.getUri('photos', photo.fileName) : photo.pickedUri;
}

/** Copies a picked `photo` into the documents directory, and resolves to the file name to store. */
export async function storePhoto(
  { files, createId }: DataContext,
  photo: PhotoValue,
): Promise<string | null> {
  if (photo === null) return null;
  if ('fileName' in photo) return photo.fileName;
  const fileName = `${createId()}.jpg`;
  await files.copyFrom(photo.pickedUri, 'photos', fileName);
  return fileName;
}
