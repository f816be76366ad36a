import { screen } from '@testing-library/react-native';

import { capturedPhoto } from '../../../../dev/testing/createFakeDeviceServices';
import { openPracticeTile } from '../../../../dev/testing/practice';
import { pressControl, server } from '../../../../dev/testing/renderApp';

async function openPhotos(photoCount: number, pickedImages = [capturedPhoto]) {
  const items = Array.from({ length: photoCount }, (_, index) => ({
    id: `photo-${index}`,
  }));
  server.stubRoute('GET /clinic/photos', { items });
  const { images } = await openPracticeTile('Profile & photos');
  jest.mocked(images.pickImages).mockResolvedValue(pickedImages);
  await pressControl(/Photos/);
  return images;
}

it('shows an uploaded first photo as the cover', async () => {
  await openPhotos(0);
  await screen.findByText('No photos yet');

  await pressControl('Add photos');

  expect(
    await screen.findByRole('button', { name: 'Cover photo' }),
  ).toBeOnTheScreen();
});

it('shows progress during an upload', async () => {
  server.overrideRoute('POST /clinic/photos', () => undefined);
  await openPhotos(0);

  await pressControl('Add photos');

  expect(
    await screen.findByRole('progressbar', { name: 'Image 1' }),
  ).toBeOnTheScreen();
});

it('cancels a waiting upload', async () => {
  server.overrideRoute('POST /clinic/photos', () => undefined);
  await openPhotos(0, [capturedPhoto, { ...capturedPhoto }]);
  await pressControl('Add photos');

  await pressControl('Cancel Image 2');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

it('retries a failed upload', async () => {
  server.failRoute('POST /clinic/photos', 500, { code: 'internal_error' });
  await openPhotos(0);
  await pressControl('Add photos');
  await screen.findByRole('alert');

  server.restoreRoutes();
  await pressControl('Retry Image 1');

  expect(
    await screen.findByRole('button', { name: 'Cover photo' }),
  ).toBeOnTheScreen();
});

it('names the size of a photo that is too large', async () => {
  await openPhotos(0, [{ ...capturedPhoto, sizeBytes: 20 * 1024 * 1024 }]);

  await pressControl('Add photos');

  expect(await screen.findByText(/20 MB wasn't added/)).toBeOnTheScreen();
});

it('limits the picker to the photos that remain', async () => {
  const images = await openPhotos(7, []);

  await pressControl('Add photos');

  expect(images.pickImages).toHaveBeenCalledWith(3);
});

it('says why an eleventh photo cannot be added', async () => {
  await openPhotos(10);

  await screen.findByText(/up to 10 photos/);
  expect(screen.getByRole('button', { name: 'Add photos' })).toBeDisabled();
});

it('removes a photo after asking', async () => {
  await openPhotos(2);

  await pressControl('Photo 2');
  await pressControl('Remove photo');
  await pressControl('Remove');

  await screen.findByText('Photo removed');
  expect(server.getRequests('DELETE /clinic/photos/photo-1')).toHaveLength(1);
});
