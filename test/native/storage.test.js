import {withBatchedKeys} from '~native/storage/withBatchedKeys';
import {withChunkedValues} from '~native/storage/withChunkedValues';

/** A database with Android's limits. It stores UTF-8, and fails once `remainingWriteCount` is used up. */
class LimitedDatabase {
  rows = new Map();
  remainingWriteCount = Infinity;

  async getAllKeys() {
    return [...this.rows.keys()];
  }

  async getMany(keys) {
    expect(keys.length).toBeLessThan(1000);
    return Object.fromEntries(
      keys.map(key => [key, this.rows.get(key)?.toString() ?? null]),
    );
  }

  async setMany(values) {
    expect(Object.keys(values).length).toBeLessThan(1000);
    if (this.remainingWriteCount === 0) {
      throw new Error('The disk is full');
    }
    this.remainingWriteCount -= 1;
    for (const [key, value] of Object.entries(values)) {
      expect(Buffer.byteLength(value)).toBeLessThan(2_000_000);
      this.rows.set(key, Buffer.from(value));
    }
  }

  async removeMany(keys) {
    expect(keys.length).toBeLessThan(1000);
    keys.forEach(key => this.rows.delete(key));
  }
}

const LONG_VALUE = '₽'.repeat(1_000_000);
const MANY_VALUES = Object.fromEntries(
  Array.from({length: 2100}, (_, index) => [`entry/${index}`, `${index}`]),
);

let database;

/** Each call stands for one launch of the app. */
const openStorage = () => withBatchedKeys(withChunkedValues(database));

beforeEach(() => {
  database = new LimitedDatabase();
});

test('reads a missing key as null', async () => {
  expect(await openStorage().getMany(['bucket'])).toEqual({bucket: null});
});

test('reads back a 3 MB value after a restart', async () => {
  await openStorage().setMany({bucket: LONG_VALUE});

  expect(await openStorage().getMany(['bucket'])).toEqual({bucket: LONG_VALUE});
});

test('keeps an emoji that lies on a chunk boundary', async () => {
  await openStorage().setMany({bucket: `${'a'.repeat(399_999)}🔨b`});

  const {bucket} = await openStorage().getMany(['bucket']);

  expect(bucket.slice(-4)).toBe('a🔨b');
});

test('lists only the keys with a prefix', async () => {
  await openStorage().setMany({'outbox/1': '{}', 'records/1': '{}'});

  expect(await openStorage().getAllKeys('outbox/')).toEqual(['outbox/1']);
});

test('lists a chunked value as one key', async () => {
  await openStorage().setMany({bucket: LONG_VALUE});

  expect(await openStorage().getAllKeys()).toEqual(['bucket']);
});

test('frees the chunks of a value that became short', async () => {
  const storage = openStorage();
  await storage.setMany({bucket: LONG_VALUE});

  await storage.setMany({bucket: '{}'});

  expect([...database.rows.values()].join('')).toBe('{}');
});

test('removes the chunks with their key', async () => {
  await openStorage().setMany({bucket: LONG_VALUE});

  await openStorage().removeMany(['bucket']);

  expect(database.rows.size).toBe(0);
});

test('removes 2,100 keys in one call', async () => {
  const storage = openStorage();
  await storage.setMany(MANY_VALUES);

  await storage.removeMany(Object.keys(MANY_VALUES));

  expect(database.rows.size).toBe(0);
});

test('stores none of 2,100 keys when their write fails', async () => {
  database.remainingWriteCount = 0;

  await expect(openStorage().setMany(MANY_VALUES)).rejects.toThrow('disk');

  expect(await openStorage().getAllKeys()).toEqual([]);
});

test('completes an interrupted write of 2,100 keys after a restart', async () => {
  await openStorage().setMany(MANY_VALUES);
  database.remainingWriteCount = 2;
  await expect(openStorage().getAllKeys()).rejects.toThrow('disk');
  database.remainingWriteCount = Infinity;

  expect(await openStorage().getMany(Object.keys(MANY_VALUES))).toEqual(
    MANY_VALUES,
  );
});

test('applies a small write after the large write before it', async () => {
  const storage = openStorage();

  await Promise.all([
    storage.setMany(MANY_VALUES),
    storage.setMany({'entry/7': 'edited'}),
  ]);

  expect(await storage.getMany(['entry/7'])).toEqual({'entry/7': 'edited'});
});
