// The camera, the gallery and the file browser. Each returns temporary files for `files.importFile`.
import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {PERMISSIONS, RESULTS, request} from 'react-native-permissions';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {isValidDate} from '@smetka/domain/dates';
import {DomainError} from '@smetka/domain/errors';

// Android's photo picker throws above this limit.
const MAX_SELECTION_COUNT = 100;

const PHOTO_OPTIONS = {
  mediaType: 'photo',
  // Without re-encoding, iOS returns HEIC bytes under a JPEG name.
  quality: 0.8,
  maxWidth: 2048,
  maxHeight: 2048,
  assetRepresentationMode: 'compatible',
};

const FILE_TYPES = {
  // The server cannot decode HEIC.
  image: Platform.select({
    android: ['image/png', 'image/jpeg'],
    ios: ['public.png', 'public.jpeg'],
  }),
  spreadsheet: [types.csv, types.xlsx],
};

const PHOTO_ERROR_CODES = {
  permission: 'permission_denied',
  camera_unavailable: 'camera_unavailable',
};

function parseTakenAt(timestamp) {
  // A camera with an unset clock writes zeros. ISO 8601 needs a colon in the picker's "+0300".
  return timestamp && isValidDate(timestamp.slice(0, 10))
    ? new Date(timestamp.replace(/([+-]\d\d)(\d\d)$/, '$1:$2')).toISOString()
    : undefined;
}

function readPhotos({assets = [], errorCode, errorMessage}) {
  if (errorCode) {
    throw new DomainError(
      PHOTO_ERROR_CODES[errorCode] ?? 'file_unreadable',
      `The image picker failed with errorCode ${errorCode}: ${errorMessage}`,
    );
  }
  return assets.map(asset => ({
    uri: asset.uri,
    name: asset.fileName,
    byteCount: asset.fileSize,
    takenAt: parseTakenAt(asset.timestamp),
  }));
}

async function takePhoto() {
  // image-picker does not check the iOS permission. Android uses the camera app and needs none.
  if (
    Platform.OS === 'ios' &&
    (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED
  ) {
    throw new DomainError('permission_denied', 'Camera access is blocked');
  }
  return readPhotos(await launchCamera(PHOTO_OPTIONS));
}

async function pickPhotos({maxCount}) {
  const response = await launchImageLibrary({
    ...PHOTO_OPTIONS,
    includeExtra: true,
    selectionLimit: Math.min(maxCount, MAX_SELECTION_COUNT),
  });
  // Android before 13 may ignore selectionLimit.
  return readPhotos(response).slice(0, maxCount);
}

async function copyToCache({uri, name, size}) {
  const fileName = name ?? 'file';
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName}],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new DomainError(
      'file_unreadable',
      `keepLocalCopy failed: ${copy.copyError}`,
    );
  }
  return {uri: copy.localUri, name: fileName, byteCount: size};
}

async function pickFile({kind}) {
  try {
    const [file] = await pick({type: FILE_TYPES[kind]});
    return await copyToCache(file);
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export const pickers = {takePhoto, pickPhotos, pickFile};
