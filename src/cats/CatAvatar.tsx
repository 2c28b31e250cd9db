import { CatMark } from '../components/artwork/CatMark';
import { Photo } from '../components/Photo';
import { useServices } from '../services/ServicesContext';
import { useColors } from '../theme/useColors';
import type { Cat } from './cat';

/** A round photo, or the drawn cat face if `uri` is null or its file is missing. */
export function Avatar({ uri, size }: { uri: string | null; size: number }) {
  const colors = useColors();
  const circle = { width: size, height: size, borderRadius: size / 2 };
  const drawnFace = <CatMark size={size} color={colors.primary} backgroundColor={colors.primaryTint} />;
  return uri === null ? (
    drawnFace
  ) : (
    <Photo uri={uri} label="Photo of your cat" style={circle} fallback={drawnFace} />
  );
}

export function CatAvatar({ cat, size }: { cat: Cat; size: number }) {
  const { files } = useServices();
  return <Avatar uri={cat.photoFile === null ? null : files.getUri('photos', cat.photoFile)} size={size} />;
}
