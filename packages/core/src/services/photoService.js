// Image transfers of photo records. `path` is a path of the files adapter.

/** The server must already have the record `photoId`. A repeated upload changes nothing. */
export const uploadPhoto = (api, {photoId, path, onProgress}) =>
  api.uploadFile({
    url: `/photos/${photoId}`,
    method: 'PUT',
    headers: {'Content-Type': 'application/octet-stream'},
    path,
    onProgress,
  });

/** @param {{photoId: string, size: 'full' | 'thumbnail', path: string}} request */
export const downloadPhoto = (api, {photoId, size, path}) =>
  api.downloadFile({
    url: `/photos/${photoId}${size === 'thumbnail' ? '?size=thumbnail' : ''}`,
    path,
  });
