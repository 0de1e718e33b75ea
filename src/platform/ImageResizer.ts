export interface ImageResizer {
  /**
   * Writes the image at `source` to the cache directory as an upright JPEG without location data, at most
   * `maxPixels` on each side, and returns its path. `quality` is 0 to 1. Rejects when `source` is no image.
   */
  resizeToJpeg(
    source: string,
    maxPixels: number,
    quality: number,
  ): Promise<string>;
}
