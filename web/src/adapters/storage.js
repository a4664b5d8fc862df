// Named key-value storages in one IndexedDB store, whose keys are `[storageName, key]`.
import {
  createStore,
  delMany,
  getMany,
  promisifyRequest,
  setMany,
} from 'idb-keyval';

const runTransaction = createStore('smetka', 'entries');

export function openStorage(name) {
  const getStoreKey = key => [name, key];
  const getKeyRange = prefix =>
    IDBKeyRange.bound(getStoreKey(prefix), getStoreKey(`${prefix}\uffff`));

  return {
    async getAllKeys(prefix = '') {
      const storeKeys = await runTransaction('readonly', store =>
        promisifyRequest(store.getAllKeys(getKeyRange(prefix))),
      );
      return storeKeys.map(([, key]) => key);
    },
    async getMany(keys) {
      const values = await getMany(keys.map(getStoreKey), runTransaction);
      return Object.fromEntries(
        keys.map((key, index) => [key, values[index] ?? null]),
      );
    },
    setMany: valuesByKey =>
      setMany(
        Object.entries(valuesByKey).map(([key, value]) => [
          getStoreKey(key),
          value,
        ]),
        runTransaction,
      ),
    removeMany: keys => delMany(keys.map(getStoreKey), runTransaction),
    clear: () =>
      runTransaction('readwrite', store => {
        store.delete(getKeyRange(''));
        return promisifyRequest(store.transaction);
      }),
  };
}
