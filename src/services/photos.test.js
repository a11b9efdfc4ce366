import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { createPhotoService } from './photos';

jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const PHOTO_URI = 'https://api.tendling.example/medications/1/photo?version=1';

const photos = createPhotoService();

const createCacheFile = (name) => {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  return file;
};

/** Makes the library return a HEIC file of the given size. */
const mockLibraryPhoto = ({ width = 800, height = 600 } = {}) => {
  const sourceFile = createCacheFile('source.heic');
  const saveAsync = async ({ format }) => ({ uri: createCacheFile(`converted.${format}`).uri });
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ width, height, saveAsync }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: sourceFile.uri }] });
  return { sourceFile, resize: context.resize };
};

const downloadPhotos = (...uris) => photos.replaceDownloads({ uris, token: 'token' });

afterEach(async () => {
  await photos.clearCache();
  jest.clearAllMocks();
});

test('converts a HEIC photo to JPEG', async () => {
  mockLibraryPhoto();

  const { photo } = await photos.choosePhoto();

  expect(photo.file).toMatchObject({ uri: expect.stringMatching(/\.jpeg$/), type: 'image/jpeg' });
});

test('limits the longer side of a large photo', async () => {
  const { resize } = mockLibraryPhoto({ width: 3024, height: 4032 });

  await photos.choosePhoto();

  expect(resize).toHaveBeenCalledWith({ height: 1200 });
});

test('deletes the picker’s copy', async () => {
  const { sourceFile } = mockLibraryPhoto();

  await photos.choosePhoto();

  expect(sourceFile.exists).toBe(false);
});

test('reports a cancelled picker', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photos.choosePhoto()).toEqual({ status: 'cancelled' });
});

test('reports a denied camera permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photos.takePhoto()).toEqual({ status: 'denied' });
});

test('reports a denied storage permission of the camera', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await photos.takePhoto()).toEqual({ status: 'denied' });
});

test('clearCache deletes converted photos', async () => {
  mockLibraryPhoto();
  const { photo } = await photos.choosePhoto();

  await photos.clearCache();

  expect(new File(photo.uri).exists).toBe(false);
});

describe('downloads', () => {
  const downloadFile = jest.spyOn(File, 'downloadFileAsync');

  test('a downloaded photo has a local file', async () => {
    await downloadPhotos(PHOTO_URI);

    expect(new File(photos.findDownload(PHOTO_URI)).exists).toBe(true);
  });

  test('a photo is requested once, with the bearer token', async () => {
    await downloadPhotos(PHOTO_URI);
    await downloadPhotos(PHOTO_URI);

    expect(downloadFile.mock.calls).toEqual([
      [PHOTO_URI, expect.any(File), { headers: { Authorization: 'Bearer token' } }],
    ]);
  });

  test('an interrupted download is not used', async () => {
    downloadFile.mockImplementationOnce(async (uri, file) => {
      file.create();
      throw new Error('connection lost');
    });

    await downloadPhotos(PHOTO_URI);

    expect(photos.findDownload(PHOTO_URI)).toBeNull();
  });

  test.each([
    ['it is no longer listed', () => downloadPhotos()],
    ['the cache is cleared', () => photos.clearCache()],
  ])('a photo is deleted when %s', async (title, removePhoto) => {
    await downloadPhotos(PHOTO_URI);

    await removePhoto();

    expect(photos.findDownload(PHOTO_URI)).toBeNull();
  });
});
