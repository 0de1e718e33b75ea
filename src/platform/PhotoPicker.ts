export type PhotoOrigin = 'camera' | 'library';

export type PhotoPickResult =
  /** `source` is a path or URI that `ImageResizer` accepts. */
  | { status: 'picked'; source: string }
  | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface PhotoPicker {
  pickPhoto(origin: PhotoOrigin): Promise<PhotoPickResult>;
}
