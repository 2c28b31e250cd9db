import { Notice } from '../../components/Notice';
import { useRunGated } from '../../premium/useRunGated';

function describeLockedPhotos(hiddenPhotoCount: number): string {
  if (hiddenPhotoCount === 0) return 'With Premium, add a photo to each score and see the change over time.';
  const subject = hiddenPhotoCount === 1 ? '1 photo is' : `${hiddenPhotoCount} photos are`;
  return `${subject} kept on this phone, and hidden without Premium.`;
}

export function LockedPhotosNotice({
  hiddenPhotoCount,
  isInset,
}: {
  hiddenPhotoCount: number;
  isInset?: boolean;
}) {
  const runGated = useRunGated('bcsPhotos');
  // No action follows the purchase: the parent replaces this notice with the photos.
  const openPaywall = () => runGated(() => undefined);
  return (
    <Notice
      tone="neutral"
      icon="lock-closed-outline"
      isInset={isInset}
      actions={[{ label: 'Unlock photos', onPress: openPaywall }]}
    >
      {describeLockedPhotos(hiddenPhotoCount)}
    </Notice>
  );
}
