// The adapters of the browser preview: the in-memory stand-ins, with data that survives a reload.
import * as idb from 'idb-keyval';
import BrowserDateTimePicker from './BrowserDateTimePicker.js';
import BrowserPdfView from './BrowserPdfView.js';
import {createStandIns} from './createStandIns.js';
import {FakeFiles} from './FakeFiles.js';

const ACCEPTED_TYPES = {image: 'image/*', spreadsheet: '.csv,.xlsx'};

const openStore = name => idb.createStore(`preview-${name}`, 'entries');

function openStorage(name) {
  const store = openStore(`storage-${name}`);
  return {
    getAllKeys: async (prefix = '') =>
      (await idb.keys(store)).filter(key => key.startsWith(prefix)),
    getMany: async keys => {
      const values = await idb.getMany(keys, store);
      return Object.fromEntries(
        keys.map((key, index) => [key, values[index] ?? null]),
      );
    },
    setMany: entries => idb.setMany(Object.entries(entries), store),
    removeMany: keys => idb.delMany(keys, store),
    clear: () => idb.clear(store),
  };
}

function createCredentials() {
  const store = openStore('credentials');
  return {
    readSession: async () => (await idb.get('session', store)) ?? null,
    writeSession: session => idb.set('session', session, store),
    clearSession: () => idb.del('session', store),
  };
}

function createFiles() {
  const store = openStore('files');
  return new FakeFiles({
    fetch,
    byteStore: {
      get: path => idb.get(path, store),
      set: (path, bytes) => idb.set(path, bytes, store),
      delete: path => idb.del(path, store),
      keys: () => idb.keys(store),
    },
    createUri: (_path, bytes) => URL.createObjectURL(new Blob([bytes])),
  });
}

function openFileChooser(inputProperties) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    ...inputProperties,
  });
  document.body.append(input);
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

function createPickers(files) {
  const pickFiles = async (kind, maxCount) => {
    const chosenFiles = await openFileChooser({
      accept: ACCEPTED_TYPES[kind],
      multiple: maxCount > 1,
    });
    return Promise.all(
      chosenFiles
        .slice(0, maxCount)
        .map(async file =>
          files.createPickedFile(
            file.name,
            new Uint8Array(await file.arrayBuffer()),
          ),
        ),
    );
  };
  return {
    takePhoto: () => pickFiles('image', 1),
    pickPhotos: ({maxCount}) => pickFiles('image', maxCount),
    pickFile: async ({kind}) => (await pickFiles(kind, 1))[0] ?? null,
  };
}

export function createBrowserStandIns({apiUrl}) {
  const standIns = createStandIns({apiUrl});
  const {connectivity, lifecycle} = standIns;
  const files = createFiles();

  window.addEventListener('online', () => connectivity.setOnline(true));
  window.addEventListener('offline', () => connectivity.setOnline(false));
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) {
      lifecycle.enterForeground();
    }
  });

  return {
    ...standIns,
    device: {
      ...standIns.device,
      getLanguage: () => navigator.language.split('-')[0],
    },
    openStorage,
    credentials: createCredentials(),
    files,
    pickers: createPickers(files),
    DateTimePicker: BrowserDateTimePicker,
    PdfView: BrowserPdfView,
  };
}
