// Photo steps on a TestDevice.
import {selectUnsentPhotos} from '@smetka/core/redux/selectors/photoSelectors';
import {
  addPhoto,
  loadPhotoPath,
  requestUploads,
} from '@smetka/core/redux/thunks/photoThunks';
import sharp from 'sharp';
import {vi} from 'vitest';
import {JPEG_BYTES} from '../../../server/test/support/media.js';

export function takePhoto(device, orderId, bytes = JPEG_BYTES) {
  const pickedFile = device.disk.files.createPickedFile('photo.jpg', bytes);
  return device.dispatch(addPhoto({orderId, tag: 'before', pickedFile}));
}

/** Goes online, and resolves after a sync cycle and an upload attempt. */
export function runUploads(device) {
  device.isOnline = true;
  return device.dispatch(requestUploads());
}

/** Handles each upload as `(request, sendRequest) => response`. Returns the spy. */
export function interceptUploads({disk: {files}}, handleUpload) {
  const {uploadFile} = files;
  return vi
    .spyOn(files, 'uploadFile')
    .mockImplementation(async request => handleUpload(request, uploadFile));
}

export const listUnsentIds = device =>
  selectUnsentPhotos(device.state).map(photo => photo.id);

export const getRefusalCode = (device, photoId) =>
  device.state.uploads.jobs[photoId]?.refusalCode;

export const listDeviceFiles = device => [
  ...device.disk.files.byteStore.keys(),
];

/** Opens the photo as the viewer does, and returns the width of its image. */
export async function readImageWidth(device, photoId, size = 'full') {
  const path = await device.dispatch(
    loadPhotoPath(device.findRecord('photos', photoId), size),
  );
  return (await sharp(await device.disk.files.readBytes(path)).metadata())
    .width;
}
