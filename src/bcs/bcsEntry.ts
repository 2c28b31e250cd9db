import type { PhotoValue } from '../files/photos';
import type { LocalDate } from '../utils/localDate';

export type BcsEntry = {
  id: string;
  catId: string;
  date: LocalDate;
  score: number;
  note: string | null;
  photoFile: string | null;
  createdAt: string;
};

export type BcsInput = Pick<BcsEntry, 'date' | 'score' | 'note'> & { photo: PhotoValue };

export type BcsPhotoEntry = BcsEntry & { photoFile: string };

export function hasPhoto(entry: BcsEntry): entry is BcsPhotoEntry {
  return entry.photoFile !== null;
}
