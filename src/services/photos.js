import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

// The server stores no more, and a small upload finishes within the request timeout.
const MAX_DIMENSION_PX = 1200;
const JPEG_QUALITY = 0.8;
const PICKER_OPTIONS = { mediaTypes: ['images'] };

const getUploadDirectory = () => new Directory(Paths.cache, 'photo-uploads');

const getDownloadDirectory = () => new Directory(Paths.cache, 'photo-downloads');

// The URI changes whenever the photo does, so a downloaded file is never out of date.
const getDownloadFile = (uri) => new File(getDownloadDirectory(), uri.replace(/\W+/g, '-'));

const downloadPhoto = async (uri, token) => {
  const file = getDownloadFile(uri);
  if (file.exists) return;
  // Android leaves a partial file after an interrupted download.
  const partialFile = new File(`${file.uri}.partial`);
  const headers = { Authorization: `Bearer ${token}` };
  await File.downloadFileAsync(uri, partialFile, { headers });
  await partialFile.move(file);
};

const replaceDownloads = async ({ uris, token }) => {
  const directory = getDownloadDirectory();
  directory.create({ idempotent: true });
  const expectedNames = uris.map((uri) => getDownloadFile(uri).name);
  for (const file of directory.list()) {
    if (!expectedNames.includes(file.name)) file.delete();
  }
  // A download fails without a connection, and the next call retries it.
  await Promise.allSettled(uris.map((uri) => downloadPhoto(uri, token)));
};

const renderWithinMaxDimension = async (uri) => {
  // The picker can report a size of 0, so the size comes from the decoded image.
  const image = await ImageManipulator.manipulate(uri).renderAsync();
  if (Math.max(image.width, image.height) <= MAX_DIMENSION_PX) return image;
  const longerSide = image.width > image.height ? 'width' : 'height';
  return ImageManipulator.manipulate(image)
    .resize({ [longerSide]: MAX_DIMENSION_PX })
    .renderAsync();
};

const convertToJpeg = async (sourceUri) => {
  const image = await renderWithinMaxDimension(sourceUri);
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  const directory = getUploadDirectory();
  directory.create({ idempotent: true });
  const jpegFile = new File(uri);
  await jpegFile.move(directory);
  return jpegFile.uri;
};

const readPickerResult = async ({ canceled, assets }) => {
  if (canceled) return { status: 'cancelled' };
  const sourceUri = assets[0].uri;
  const uri = await convertToJpeg(sourceUri);
  // The picker's copy can hold GPS tags, and clearCache would not find it.
  if (sourceUri.startsWith(Paths.cache.uri)) new File(sourceUri).delete();
  return { status: 'picked', photo: { uri, file: { uri, name: 'photo.jpg', type: 'image/jpeg' } } };
};

const takePhoto = async () => {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return { status: 'denied' };
  try {
    return await readPickerResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
  } catch (error) {
    // Up to Android 9, the camera also asks for the storage permission.
    if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return { status: 'denied' };
    throw error;
  }
};

/**
 * takePhoto and choosePhoto resolve to `{ status, photo }`. `status` is `picked`, `cancelled` or
 * `denied`. `photo.uri` can be displayed, and `photo.file` can be appended to a FormData.
 */
export const createPhotoService = () => ({
  takePhoto,
  // The system's photo picker needs no permission.
  choosePhoto: async () =>
    readPickerResult(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS)),
  /** Downloads each of `uris` that is missing, and deletes all other downloads. */
  replaceDownloads,
  /** Returns the local URI of the download of `uri`, or null. */
  findDownload: (uri) => {
    const file = getDownloadFile(uri);
    return file.exists ? file.uri : null;
  },
  clearCache: async () => {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    for (const directory of [getUploadDirectory(), getDownloadDirectory()]) {
      if (directory.exists) directory.delete();
    }
  },
});
