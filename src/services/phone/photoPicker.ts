import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker } from '../photoPicker';

const MAX_SIDE_PIXELS = 1280;
const JPEG_QUALITY = 0.75;

/** Re-encoding also drops the EXIF data, which can hold a location. */
async function resizePhoto({ uri, width, height }: ImagePicker.ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize(width > height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return result.uri;
}

export const phonePhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    // The system's library picker runs outside the app and needs no permission.
    if (source === 'camera') {
      const { granted } = await ImagePicker.requestCameraPermissionsAsync();
      if (!granted) return { status: 'denied' };
    }
    const launchPicker =
      source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const { assets } = await launchPicker({ mediaTypes: ['images'] });
    const asset = assets?.[0];
    return asset ? { status: 'picked', uri: await resizePhoto(asset) } : { status: 'cancelled' };
  },
};
