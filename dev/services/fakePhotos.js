// A 216 x 216 PNG drawing of a medicine bottle.
const SAMPLE_PHOTO_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAANgAAADYBAMAAAB7DjDeAAAAGFBMVEXZ5OrJpoD///+jVhzla4pWYnyKRxgAAAAcn1SJ' +
  'AAABYklEQVR42u3cTU7DMBCG4fxwALJiW3GCSr0T5+JClThBlSVL2CIIbFihko7liWrQ8+3qjPzG/sbjVE7bdURERERE' +
  'l9UXxA67c62ngg5qWd39JrB6FcB2he1/Z2RgYGBgYGBgYN+aC9uvPLIxHvr5elv5RNyX3dvDj89vj7IRDKwtWHhRj/vf' +
  'rx2TYYfVqx9PmbXxcMGMu+c8z8acex5q/YoNvQC2T4ppbp2NWZk2JM1QKKq1aQwuxVHVT8iPSJzNEwwMDAwMDAwsUzeX' +
  'Q6ZgV+88AwMDAwMr22KiJzsLz8DAVJBuu7MYnv3fBDmaRjCwKxXiYAHmmULMMzCwLZ+IC4oxzxRinoGBnVlnU1pX/cQz' +
  'B6wrWl54BgYGBrYJbO7qfnlnGoOntNGw5qZxTsqPEGxJmsUGs3FOignBljnnBYQhJ62XzEV9qh567KvH+t/HFL3E0U/2' +
  'MzAwMDAwMDAwsMZgXxF0Lr+gY8bnAAAAAElFTkSuQmCC';

const pickSamplePhoto = async () => {
  const bytes = Uint8Array.from(atob(SAMPLE_PHOTO_BASE64), (character) => character.charCodeAt(0));
  return {
    status: 'picked',
    photo: {
      uri: `data:image/png;base64,${SAMPLE_PHOTO_BASE64}`,
      file: new Blob([bytes], { type: 'image/png' }),
    },
  };
};

/** The camera and the library both return one sample photo. `camera` is the initial permission. */
export const createFakePhotoService = ({ camera = 'granted' } = {}) => {
  let cameraPermission = camera;
  let downloadedUris = [];
  return {
    takePhoto: async () =>
      cameraPermission === 'denied' ? { status: 'denied' } : pickSamplePhoto(),
    choosePhoto: pickSamplePhoto,
    replaceDownloads: async ({ uris }) => {
      downloadedUris = uris;
    },
    // No file is stored, so each photo loads from the server.
    findDownload: () => null,
    clearCache: async () => {
      downloadedUris = [];
    },

    listDownloadedUris: () => downloadedUris,
    /** Stands in for the system settings. `permission` is `granted` or `denied`. */
    setCameraPermission: (permission) => {
      cameraPermission = permission;
    },
  };
};
