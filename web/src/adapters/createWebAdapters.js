import {connectivity, lifecycle} from './browserEvents';
import {credentials} from './credentials';
import {device} from './device';
import {downloadFile, uploadFile} from './fileTransfers';
import {files} from './files';
import {links} from './links';
import {pickers} from './pickers';
import {createLazyPushGateway} from './pushGateway';
import {clipboard, sharing} from './sharing';
import {openStorage} from './storage';
import {createTabs} from './tabs';

// The API shares the page's origin, which the refresh cookie requires.
const API_URL = window.location.origin;

export function createWebAdapters() {
  return {
    apiUrl: API_URL,
    clipboard,
    connectivity,
    credentials,
    device,
    files: {...files, uploadFile, downloadFile},
    lifecycle,
    links,
    openStorage,
    pickers,
    pushGateway: createLazyPushGateway(API_URL),
    sharing,
    tabs: createTabs(),
  };
}
