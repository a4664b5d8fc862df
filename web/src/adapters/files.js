// Files in IndexedDB, by path. They are stored as bytes, because Safari's private mode cannot store a Blob.
import {DomainError} from '@smetka/domain/errors';
import {openStorage} from './storage';

const storage = openStorage('files');
const objectUrlsByPath = new Map();

async function readEntry(path) {
  const entry = (await storage.getMany([path]))[path];
  if (!entry) {
    throw new DomainError('file_unreadable', `No file at path ${path}`);
  }
  return entry;
}

const createBlob = ({bytes, type}) => new Blob([bytes], {type});

export const readBlob = async path => createBlob(await readEntry(path));

export async function writeBlob(path, blob) {
  const bytes = await blob.arrayBuffer().catch(cause => {
    throw new DomainError(
      'file_unreadable',
      `Cannot read the source of path ${path}`,
      {cause},
    );
  });
  const entry = {bytes, type: blob.type, revision: crypto.randomUUID()};
  await storage.setMany({[path]: entry}).catch(cause => {
    throw new DomainError('storage_write_failed', `Cannot write path ${path}`, {
      cause,
    });
  });
}

function revokeObjectUrl(path) {
  URL.revokeObjectURL(objectUrlsByPath.get(path)?.url);
  objectUrlsByPath.delete(path);
}

async function getFileUri(path) {
  const entry = await readEntry(path);
  // `revision` also detects a file that another tab has replaced.
  if (objectUrlsByPath.get(path)?.revision !== entry.revision) {
    revokeObjectUrl(path);
    objectUrlsByPath.set(path, {
      revision: entry.revision,
      url: URL.createObjectURL(createBlob(entry)),
    });
  }
  return objectUrlsByPath.get(path).url;
}

const listPaths = directory => storage.getAllKeys(`${directory}/`);

async function listFiles(directory) {
  return (await listPaths(directory))
    .map(path => path.slice(directory.length + 1))
    .filter(name => !name.includes('/'));
}

function removePaths(paths) {
  paths.forEach(revokeObjectUrl);
  return storage.removeMany(paths);
}

export const files = {
  importFile: (pickedFile, path) => writeBlob(path, pickedFile.blob),
  writeTextFile: (path, text) =>
    writeBlob(path, new Blob([text], {type: 'text/plain'})),
  hasFile: async path => (await storage.getAllKeys(path)).includes(path),
  getFileUri,
  listFiles,
  removeFile: path => removePaths([path]),
  removeDirectory: async directory => removePaths(await listPaths(directory)),
};
