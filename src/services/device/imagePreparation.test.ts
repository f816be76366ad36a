import { createFakeDeviceServices } from '../../../dev/testing/createFakeDeviceServices';
import {
  findImageRejection,
  shrinkImage,
  toMegabytes,
} from './imagePreparation';

const photo = {
  uri: 'file:///a.jpg',
  mimeType: 'image/jpeg',
  sizeBytes: 4_000_000,
};

it.each([
  ['image/jpeg', 15_728_640, null],
  ['image/png', 15_728_640, null],
  ['image/jpeg', 15_728_641, 'tooLarge'],
  ['image/gif', 1000, 'unsupportedType'],
])('judges %s of %d bytes as %s', (mimeType, sizeBytes, expected) => {
  expect(findImageRejection({ ...photo, mimeType, sizeBytes })).toBe(expected);
});

it('shows one byte over the limit as more than 15 MB', () => {
  expect(toMegabytes(15_728_641)).toBe(15.1);
});

it('replaces a large photo with a resized copy', async () => {
  const { images } = createFakeDeviceServices();

  const { uri } = await shrinkImage(images, photo);

  expect(uri).toBe('file:///a.jpg.resized');
  expect(images.deleteImage).toHaveBeenCalledWith(photo);
});

it.each([
  { ...photo, mimeType: 'image/png' },
  { ...photo, sizeBytes: 900_000 },
])('keeps $mimeType of $sizeBytes bytes unchanged', async image => {
  const { images } = createFakeDeviceServices();

  await expect(shrinkImage(images, image)).resolves.toBe(image);
});
