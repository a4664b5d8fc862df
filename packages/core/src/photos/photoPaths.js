// Paths of photo files. `size` is 'full' (the added file, or the server's copy) or 'thumbnail'.

const DIRECTORIES_BY_SIZE = {full: 'photos', thumbnail: 'thumbnails'};
const EXTENSION = '.jpg';

const getDirectory = (accountId, size) =>
  `${accountId}/${DIRECTORIES_BY_SIZE[size]}`;

export function getPhotoPath(accountId, photoId, size = 'full') {
  return `${getDirectory(accountId, size)}/${photoId}${EXTENSION}`;
}

export async function listStoredPhotoIds(files, accountId, size) {
  const names = await files.listFiles(getDirectory(accountId, size));
  return names.map(name => name.slice(0, -EXTENSION.length));
}
