import ImageResizer from '@bam.tech/react-native-image-resizer';
import { exists, unlink } from '@dr.pogodin/react-native-fs';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';

import type { Images, LocalImage } from '../DeviceServices';

/** High enough to keep small print on a scanned report legible. */
const JPEG_QUALITY = 90;

function convertAsset({ uri, type, fileSize }: Asset): LocalImage {
  if (!uri || !type || fileSize === undefined) {
    throw new Error(
      'launchImageLibrary returned an asset without uri, type or fileSize',
    );
  }
  // iOS reports a JPEG as the non-standard type `image/jpg`.
  const mimeType = type === 'image/jpg' ? 'image/jpeg' : type;
  return { uri, mimeType, sizeBytes: fileSize };
}

export const images: Images = {
  async pickImages(maxImageCount) {
    // No quality or size option: either would re-encode and change `fileSize`.
    const { assets = [], errorCode } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxImageCount,
      // Converts HEIC to JPEG on both platforms.
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new Error(`launchImageLibrary failed with errorCode ${errorCode}`);
    }
    // Android's document picker, used before Android 11, ignores selectionLimit.
    const pickedImages = assets.map(convertAsset);
    await Promise.all(
      pickedImages.slice(maxImageCount).map(images.deleteImage),
    );
    return pickedImages.slice(0, maxImageCount);
  },

  async resizeImage(image, maxEdgePixels) {
    const isPng = image.mimeType === 'image/png';
    const { uri, size } = await ImageResizer.createResizedImage(
      image.uri,
      maxEdgePixels,
      maxEdgePixels,
      isPng ? 'PNG' : 'JPEG',
      JPEG_QUALITY,
      0, // rotation, in addition to the EXIF orientation
      null, // outputPath: the cache directory
      false, // keepMeta
      { mode: 'contain', onlyScaleDown: true },
    );
    return {
      uri,
      mimeType: isPng ? 'image/png' : 'image/jpeg',
      sizeBytes: size,
    };
  },

  async appendImage(formData, fieldName, { uri, mimeType }) {
    const name = mimeType === 'image/png' ? 'image.png' : 'image.jpg';
    formData.append(fieldName, { uri, name, type: mimeType });
  },

  async deleteImage({ uri }) {
    const path = decodeURI(uri).replace('file://', '');
    if (await exists(path)) {
      await unlink(path);
    }
  },
};
