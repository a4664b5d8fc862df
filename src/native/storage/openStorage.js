import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {withBatchedKeys} from './withBatchedKeys';
import {withChunkedValues} from './withChunkedValues';

// Each wrapper holds a lock and a cache, so a database has one instance.
const storagesByName = new Map();

/** Returns the SQLite key-value database called `name`. */
export function openStorage(name) {
  if (!storagesByName.has(name)) {
    // The name becomes a directory name.
    const database = createAsyncStorage(name.replace(/[^\w-]/g, '_'));
    storagesByName.set(name, withBatchedKeys(withChunkedValues(database)));
  }
  return storagesByName.get(name);
}
