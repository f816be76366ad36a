import ImageResizer from '@bam.tech/react-native-image-resizer';
import { exists, unlink } from '@dr.pogodin/react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';

import { images } from './images';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async () => ({
    uri: 'file:///cache/resized',
    size: 900,
  })),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: jest.fn(async () => true),
  unlink: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

const asset = {
  uri: 'file:///tmp/a.jpg',
  type: 'image/jpg',
  fileSize: 20_000_000,
};
const image = {
  uri: 'file:///tmp/a.jpg',
  mimeType: 'image/jpeg',
  sizeBytes: 20_000_000,
};

describe('pickImages', () => {
  it('returns the original size and a standard MIME type', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [asset] });

    await expect(images.pickImages(10)).resolves.toEqual([image]);
  });

  it('requests HEIC conversion and no other re-encoding', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [asset] });

    await images.pickImages(3);

    expect(launchImageLibrary).toHaveBeenCalledWith({
      mediaType: 'photo',
      selectionLimit: 3,
      assetRepresentationMode: 'compatible',
    });
  });

  it('returns at most maxImageCount images', async () => {
    jest
      .mocked(launchImageLibrary)
      .mockResolvedValue({ assets: [asset, asset, asset] });

    await expect(images.pickImages(2)).resolves.toHaveLength(2);
  });

  it('returns an empty array on cancellation', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

    await expect(images.pickImages(10)).resolves.toEqual([]);
  });

  it('rejects on an errorCode', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'others' });

    await expect(images.pickImages(10)).rejects.toThrow('errorCode others');
  });
});

describe('resizeImage', () => {
  it.each([
    ['image/png', 'PNG'],
    ['image/jpeg', 'JPEG'],
    ['image/heic', 'JPEG'],
  ])('scales %s down to %s without metadata', async (mimeType, format) => {
    await images.resizeImage({ ...image, mimeType }, 3000);

    expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
      'file:///tmp/a.jpg',
      3000,
      3000,
      format,
      90,
      0,
      null,
      false,
      { mode: 'contain', onlyScaleDown: true },
    );
  });

  it('returns the new file', async () => {
    await expect(images.resizeImage(image, 3000)).resolves.toEqual({
      uri: 'file:///cache/resized',
      mimeType: 'image/jpeg',
      sizeBytes: 900,
    });
  });
});

describe('appendImage', () => {
  it('appends a React Native file part', async () => {
    const formData = new FormData();
    const append = jest.spyOn(formData, 'append');

    await images.appendImage(formData, 'file', image);

    expect(append).toHaveBeenCalledWith('file', {
      uri: 'file:///tmp/a.jpg',
      name: 'image.jpg',
      type: 'image/jpeg',
    });
  });
});

describe('deleteImage', () => {
  it('deletes the decoded path', async () => {
    await images.deleteImage({ ...image, uri: 'file:///tmp/a%20b.jpg' });

    expect(unlink).toHaveBeenCalledWith('/tmp/a b.jpg');
  });

  it('ignores a file that the OS has already purged', async () => {
    jest.mocked(exists).mockResolvedValueOnce(false);

    await images.deleteImage(image);

    expect(unlink).not.toHaveBeenCalled();
  });
});
