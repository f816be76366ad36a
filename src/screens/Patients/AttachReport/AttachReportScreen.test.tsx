import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { text } from 'node:stream/consumers';

import { sendError } from '../../../../dev/fake-server/errors';
import { buildReport } from '../../../../dev/fake-server/recordFixtures';
import { mockBackButton } from '../../../../dev/testing/backButton';
import { capturedPhoto } from '../../../../dev/testing/createFakeDeviceServices';
import { openAshaRecord } from '../../../../dev/testing/records';
import {
  fillField,
  pressControl,
  server,
} from '../../../../dev/testing/renderApp';
import type {
  DeviceServices,
  LocalImage,
} from '../../../services/device/DeviceServices';

const UPLOAD_ROUTE = 'POST /appointments/appointment-asha/reports';

let services: DeviceServices;

beforeEach(async () => {
  services = await openAshaRecord('doctor');
  await pressControl('Attach report');
});

function buildImage(overrides: Partial<LocalImage> = {}): LocalImage {
  return {
    uri: 'file:///scan.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: 2_000_000,
    ...overrides,
  };
}

async function pickImages(...images: LocalImage[]) {
  jest.mocked(services.images.pickImages).mockResolvedValueOnce(images);
  await pressControl('Gallery');
}

/** Returns the fields of each upload. The first `failureCount` uploads fail. */
function recordUploads(failureCount = 0) {
  const forms: Record<string, string>[] = [];
  server.overrideRoute(UPLOAD_ROUTE, async (request, response) => {
    const parts = (await text(request)).matchAll(/name="(\w+)"\r\n\r\n(.*)/g);
    forms.push(Object.fromEntries([...parts].map(part => part.slice(1))));
    if (forms.length <= failureCount) {
      sendError(response, 500, { code: 'internal_error' });
    } else {
      response.status(201).json(buildReport());
    }
  });
  return forms;
}

function listDeletedUris() {
  return jest
    .mocked(services.images.deleteImage)
    .mock.calls.map(([image]) => image.uri);
}

describe('choosing images', () => {
  it.each([
    [
      { sizeBytes: 20 * 1024 * 1024 },
      "An image of 20 MB wasn't added. The limit is 15 MB.",
    ],
    [
      { mimeType: 'image/gif' },
      "A file wasn't added. Choose a JPEG or PNG image.",
    ],
  ])('rejects %j before resizing', async (overrides, expectedMessage) => {
    await pickImages(buildImage(overrides));

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(services.images.resizeImage).not.toHaveBeenCalled();
  });

  it('keeps the others when one image is unreadable', async () => {
    jest
      .mocked(services.images.resizeImage)
      .mockRejectedValueOnce(new Error('corrupt'));

    await pickImages(buildImage(), buildImage());

    expect(await screen.findByText(/couldn't be read/)).toBeOnTheScreen();
    expect(screen.getByText('Images (1 of 10)')).toBeOnTheScreen();
  });

  it('asks the gallery only for as many as still fit', async () => {
    await pickImages(buildImage(), buildImage(), buildImage());
    await screen.findByText('Images (3 of 10)');

    await pickImages();

    expect(services.images.pickImages).toHaveBeenLastCalledWith(7);
  });

  it('takes no more after 10 images', async () => {
    await pickImages(...Array.from({ length: 10 }, () => buildImage()));
    await screen.findByText('Images (10 of 10)');

    expect(screen.getByRole('button', { name: 'Gallery' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Camera' })).toBeDisabled();
  });

  it('says how to allow a gallery that will not open', async () => {
    jest
      .mocked(services.images.pickImages)
      .mockRejectedValueOnce(new Error('permission'));

    await pressControl('Gallery');

    expect(
      await screen.findByText(/Couldn't open your photos/),
    ).toBeOnTheScreen();
  });

  it('deletes the temporary copies when the user discards them', async () => {
    await pickImages(buildImage());
    await screen.findByText('Image 1');

    await pressControl('Close');
    await pressControl('Discard');

    await waitFor(() =>
      expect(listDeletedUris()).toEqual([
        'file:///scan.jpg',
        'file:///scan.jpg.resized',
      ]),
    );
  });
});

describe('camera', () => {
  it('adds a photo', async () => {
    await pressControl('Camera');
    await pressControl('Take photo');

    await pressControl('Done (1)');

    expect(await screen.findByText('Image 1')).toBeOnTheScreen();
    expect(services.images.resizeImage).toHaveBeenCalledWith(
      capturedPhoto,
      3000,
    );
  });

  it.each(['denied', 'blocked'] as const)(
    'opens the settings when permission is %s',
    async status => {
      jest
        .mocked(services.permissions.requestPermission)
        .mockResolvedValue(status);
      await pressControl('Camera');

      await pressControl('Open settings');

      expect(services.permissions.openSettings).toHaveBeenCalledTimes(1);
    },
  );

  it("keeps its photos on Android's Back", async () => {
    const pressBack = mockBackButton();
    await pressControl('Camera');
    await pressControl('Take photo');
    await screen.findByText('Done (1)');

    pressBack();

    expect(await screen.findByText('Image 1')).toBeOnTheScreen();
  });

  it('explains a camera that fails', async () => {
    await pressControl('Camera');

    await pressControl('Fail camera');

    expect(
      await screen.findByText("The camera isn't available"),
    ).toBeOnTheScreen();
  });
});

describe('uploading', () => {
  it('sends the resized image, shared by default', async () => {
    const forms = recordUploads();
    await pickImages(buildImage());
    await fillField('Caption (optional)', ' Left wrist ');

    await pressControl('Upload 1 image');

    await screen.findByText('Report attached and shared with Asha Kulkarni');
    expect(forms).toMatchObject([
      {
        file: 'file:///scan.jpg.resized',
        caption: 'Left wrist',
        sharedWithPatient: 'true',
      },
    ]);
  });

  it('sends a private report', async () => {
    const forms = recordUploads();
    await pickImages(buildImage());
    fireEvent(
      screen.getByLabelText('Share with patient'),
      'valueChange',
      false,
    );

    await pressControl('Upload 1 image');

    await screen.findByText('Report attached, not shared');
    expect(forms).toMatchObject([{ sharedWithPatient: 'false' }]);
  });

  it('deletes the temporary copies afterwards', async () => {
    await pickImages(buildImage());

    await pressControl('Upload 1 image');

    await screen.findByText(/Report attached/);
    expect(listDeletedUris()).toEqual([
      'file:///scan.jpg',
      'file:///scan.jpg.resized',
    ]);
  });

  it('retries only the failed image, under the same id', async () => {
    const forms = recordUploads(1);
    await pickImages(buildImage(), buildImage({ uri: 'file:///second.jpg' }));
    await pressControl('Upload 2 images');
    await screen.findByText('Uploaded');

    await pressControl('Retry Image 1');

    await screen.findByText('2 reports attached and shared with Asha Kulkarni');
    expect(forms).toHaveLength(3);
    expect(forms[2]).toEqual(forms[0]);
  });

  it('never sends a waiting image that was cancelled', async () => {
    let finishFirstUpload: (() => void) | undefined;
    server.overrideRoute(UPLOAD_ROUTE, (_request, _response, next) => {
      finishFirstUpload = next;
    });
    await pickImages(buildImage(), buildImage());
    await pressControl('Upload 2 images');
    await waitFor(() => expect(finishFirstUpload).toBeDefined());

    await pressControl('Cancel Image 2');
    finishFirstUpload?.();

    await screen.findByText('Uploaded');
    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
    expect(server.getRequests(UPLOAD_ROUTE)).toHaveLength(1);
  });
});
