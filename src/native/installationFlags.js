// Flags that last until the app is uninstalled, whichever account is signed in.
import {openStorage} from './storage/openStorage';

const STORAGE_NAME = 'installation';

export async function hasFlag(name) {
  const values = await openStorage(STORAGE_NAME).getMany([name]);
  return values[name] !== null;
}

export function setFlag(name) {
  return openStorage(STORAGE_NAME).setMany({[name]: 'true'});
}
