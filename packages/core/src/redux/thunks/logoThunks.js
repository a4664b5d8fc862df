// The account's logo. A copy stays on the device, so it shows offline.
import {Mutex} from 'async-mutex';
import {
  deleteLogo,
  downloadLogo,
  uploadLogo,
} from '../../services/documentService.js';
import {selectAccount} from '../selectors/recordSelectors.js';
import {assertImageSize} from './preconditions.js';

// Several mounted screens ask for the same file.
const downloadMutex = new Mutex();

/** Resolves with the URI of the local copy of `logoPath`, which it downloads when missing. */
export const loadLogoUri =
  logoPath =>
  (_dispatch, getState, {account, adapters: {files}}) => {
    const directory = `${selectAccount(getState()).id}/logo`;
    const path = `${directory}/${logoPath.split('/').pop()}`;
    return downloadMutex.runExclusive(async () => {
      if (!(await files.hasFile(path))) {
        await files.removeDirectory(directory);
        await downloadLogo(account.api, path);
      }
      return files.getFileUri(path);
    });
  };

export const saveLogo =
  pickedFile =>
  async (_dispatch, getState, {account, adapters: {files}}) => {
    assertImageSize(pickedFile);
    const path = `${selectAccount(getState()).id}/logoUpload/image`;
    await files.importFile(pickedFile, path);
    try {
      await uploadLogo(account.api, path);
    } finally {
      await files.removeFile(path);
    }
    await account.requestSync();
  };

export const removeLogo =
  () =>
  async (_dispatch, _getState, {account}) => {
    await deleteLogo(account.api);
    await account.requestSync();
  };
