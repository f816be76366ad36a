import type { Images, LocalImage } from './DeviceServices';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_IMAGE_BYTES = 15 * BYTES_PER_MEGABYTE;
const MIN_RESIZED_BYTES = BYTES_PER_MEGABYTE;
/** An A4 page at about 250 dpi, which keeps small print legible. */
const MAX_EDGE_PIXELS = 3000;

export type ImageRejection = 'tooLarge' | 'unsupportedType';

/** Why the original cannot be sent, or null if it can. The server checks the same limits. */
export function findImageRejection(image: LocalImage): ImageRejection | null {
  if (image.sizeBytes > MAX_IMAGE_BYTES) {
    return 'tooLarge';
  }
  return ['image/jpeg', 'image/png'].includes(image.mimeType)
    ? null
    : 'unsupportedType';
}

/** Rounded up to one decimal, so that a file over the limit never reads as 15. */
export function toMegabytes(sizeBytes: number): number {
  return Math.ceil((sizeBytes / BYTES_PER_MEGABYTE) * 10) / 10;
}

/**
 * Returns the file to send, and deletes `image` if that is a new one. A PNG stays
 * as it is, because resizing drops a scan's 16-bit tones.
 */
export async function shrinkImage(
  images: Images,
  image: LocalImage,
): Promise<LocalImage> {
  if (image.mimeType === 'image/png' || image.sizeBytes < MIN_RESIZED_BYTES) {
    return image;
  }
  const resizedImage = await images.resizeImage(image, MAX_EDGE_PIXELS);
  await images.deleteImage(image);
  return resizedImage;
}
