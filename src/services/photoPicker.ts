export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult = { status: 'picked'; uri: string } | { status: 'cancelled' | 'denied' };

export type PhotoPicker = {
  /** The `uri` of a picked photo is a resized JPEG in the cache. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
};
