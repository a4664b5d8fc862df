// Downloaded PDFs. A file's name holds the hash of the model that it prints, so an outdated file never matches.
import {Mutex} from 'async-mutex';
import {v5 as generateNameUuid} from 'uuid';
import {downloadDocument, getDocumentUrl} from '../services/documentService.js';
import {buildModel} from './buildModel.js';

export const MAX_CACHED_PDF_COUNT = 50;

// A preview and a share button can ask for the same file.
const downloadMutex = new Mutex();

// A version 5 UUID is a SHA-1 digest, and Hermes has no Web Crypto.
const hashText = text => generateNameUuid(text, generateNameUuid.URL);
const hashRequest = request => hashText(getDocumentUrl(request));
const getDirectory = ({account}) => `${account.id}/documents`;

/** Returns the cached files, latest download date first. */
async function listEntries(files, directory) {
  const names = await files.listFiles(directory);
  return names
    .sort()
    .reverse()
    .map(name => {
      const [date, requestHash, modelHash] = name.split('.');
      return {path: `${directory}/${name}`, date, requestHash, modelHash};
    });
}

/** Resolves with the path of a PDF that prints `records`, or undefined. It can be dated the day of its download. */
export async function findCachedPath(files, request, records) {
  const requestHash = hashRequest(request);
  const entries = await listEntries(files, getDirectory(records));
  return entries
    .filter(entry => entry.requestHash === requestHash)
    .find(({date, modelHash}) => {
      const {modelJson} = buildModel(request, {...records, today: date});
      return modelJson && hashText(modelJson) === modelHash;
    })?.path;
}

/** Resolves with the path of the PDF of `modelJson`, which it downloads when missing. */
export function downloadToCache({files, api, request, records, modelJson}) {
  const directory = getDirectory(records);
  const requestHash = hashRequest(request);
  const modelHash = hashText(modelJson);
  const isSameRequest = entry => entry.requestHash === requestHash;

  return downloadMutex.runExclusive(async () => {
    const entries = await listEntries(files, directory);
    const versions = entries.filter(isSameRequest);
    const currentEntry = versions.find(entry => entry.modelHash === modelHash);
    if (currentEntry) {
      return currentEntry.path;
    }
    const path = `${directory}/${records.today}.${requestHash}.${modelHash}.pdf`;
    await downloadDocument(api, request, path);
    const excessEntries = entries
      .filter(entry => !isSameRequest(entry))
      .slice(MAX_CACHED_PDF_COUNT - 1);
    await Promise.all(
      [...versions, ...excessEntries].map(entry =>
        files.removeFile(entry.path),
      ),
    );
    return path;
  });
}
