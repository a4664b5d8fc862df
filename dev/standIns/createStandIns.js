// Every phone adapter in memory. Each one records its calls in a public field, for tests to read.
import {FakeCallerLabels} from './FakeCallerLabels.js';
import FakeDateTimePicker from './FakeDateTimePicker.js';
import {FakeEmitter} from './FakeEmitter.js';
import {FakeFiles} from './FakeFiles.js';
import {FakeNotifications} from './FakeNotifications.js';
import FakePdfView from './FakePdfView.js';
import {FakePhoneCalendar} from './FakePhoneCalendar.js';
import {FakePushGateway} from './FakePushGateway.js';
import {FakeStorage} from './FakeStorage.js';

/** Returns an async function that appends its argument to `calls`. */
const createRecorder = calls => async argument => {
  calls.push(argument);
};

function createStorageOpener() {
  const storages = new Map();
  return name => {
    if (!storages.has(name)) {
      storages.set(name, new FakeStorage());
    }
    return storages.get(name);
  };
}

function createCredentials() {
  let storedSession = null;
  return {
    readSession: async () => storedSession,
    writeSession: async session => {
      storedSession = session;
    },
    clearSession: async () => {
      storedSession = null;
    },
  };
}

function createConnectivity() {
  const {addListener, emitEvent} = new FakeEmitter();
  return {addListener, setOnline: emitEvent};
}

function createLifecycle() {
  const {addListener, emitEvent} = new FakeEmitter();
  return {addForegroundListener: addListener, enterForeground: emitEvent};
}

function createClipboard() {
  const copiedTexts = [];
  return {copiedTexts, copyText: createRecorder(copiedTexts)};
}

function createLinks() {
  const openedUrls = [];
  const openedAddresses = [];
  const calledPhones = [];
  const links = {
    openedUrls,
    openedAddresses,
    calledPhones,
    settingsOpenCount: 0,
    openUrl: createRecorder(openedUrls),
    openDirections: createRecorder(openedAddresses),
    callPhone: createRecorder(calledPhones),
    openSettings: async () => {
      links.settingsOpenCount += 1;
    },
  };
  return links;
}

/** A picker returns the files given to `enqueueFile`, and is cancelled when there are none. */
function createPickers(files) {
  const queue = [];
  return {
    enqueueFile: (name, bytes = new TextEncoder().encode(name)) => {
      queue.push(files.createPickedFile(name, bytes));
    },
    takePhoto: async () => queue.splice(0, 1),
    pickPhotos: async ({maxCount}) => queue.splice(0, maxCount),
    pickFile: async () => queue.shift() ?? null,
  };
}

function createSharing() {
  const sharedFiles = [];
  const sharedTexts = [];
  return {
    sharedFiles,
    sharedTexts,
    shareFile: createRecorder(sharedFiles),
    shareText: createRecorder(sharedTexts),
  };
}

function createSplash() {
  const splash = {
    isVisible: true,
    hideSplash: async () => {
      splash.isVisible = false;
    },
  };
  return splash;
}

function createCrashReporter() {
  const reportedErrors = [];
  return {reportedErrors, reportError: createRecorder(reportedErrors)};
}

export function createStandIns({apiUrl, fetch = globalThis.fetch}) {
  const files = new FakeFiles({fetch});
  return {
    apiUrl,
    device: {
      platform: 'android',
      getName: () => 'Pixel 8',
      getLanguage: () => 'en',
      getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    openStorage: createStorageOpener(),
    credentials: createCredentials(),
    connectivity: createConnectivity(),
    lifecycle: createLifecycle(),
    pushGateway: new FakePushGateway(),
    clipboard: createClipboard(),
    links: createLinks(),
    files,
    pickers: createPickers(files),
    sharing: createSharing(),
    splash: createSplash(),
    crashReporter: createCrashReporter(),
    notifications: new FakeNotifications(),
    phoneCalendar: new FakePhoneCalendar(),
    callerLabels: new FakeCallerLabels(),
    DateTimePicker: FakeDateTimePicker,
    PdfView: FakePdfView,
  };
}
