import type {
  Images,
  LocalImage,
} from '../../../src/services/device/DeviceServices';

export function createLocalImage(blob: Blob): LocalImage {
  return {
    uri: URL.createObjectURL(blob),
    mimeType: blob.type,
    sizeBytes: blob.size,
  };
}

async function readBlob(image: LocalImage): Promise<Blob> {
  const response = await fetch(image.uri);
  return response.blob();
}

export const images: Images = {
  pickImages(maxImageCount) {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.multiple = maxImageCount > 1;
    return new Promise(resolve => {
      input.onchange = () =>
        resolve(
          Array.from(input.files ?? [])
            .slice(0, maxImageCount)
            .map(createLocalImage),
        );
      input.oncancel = () => resolve([]);
      input.click();
    });
  },

  async resizeImage(image, maxEdgePixels) {
    const bitmap = await createImageBitmap(await readBlob(image));
    const scale = Math.min(
      1,
      maxEdgePixels / Math.max(bitmap.width, bitmap.height),
    );
    const canvas = new OffscreenCanvas(
      Math.ceil(bitmap.width * scale),
      Math.ceil(bitmap.height * scale),
    );
    canvas
      .getContext('2d')!
      .drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    const type = image.mimeType === 'image/png' ? 'image/png' : 'image/jpeg';
    return createLocalImage(await canvas.convertToBlob({ type, quality: 0.9 }));
  },

  async appendImage(formData, fieldName, image) {
    const fileName = image.mimeType === 'image/png' ? 'image.png' : 'image.jpg';
    formData.append(fieldName, await readBlob(image), fileName);
  },

  async deleteImage(image) {
    URL.revokeObjectURL(image.uri);
  },
};
