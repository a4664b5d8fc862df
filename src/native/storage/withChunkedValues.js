// Android cannot read a row over about 2 MB, so a long value is stored as several rows.

// A UTF-16 code unit takes at most 3 bytes in UTF-8.
const MAX_CHUNK_LENGTH = 400_000;
// A control character that JSON text and storage keys never contain.
const MARKER = '\u001f';

const isHighSurrogate = code => code >= 0xd800 && code <= 0xdbff;

function splitValue(value) {
  const chunks = [];
  let start = 0;
  while (start < value.length) {
    let end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair has no UTF-8 encoding.
    if (isHighSurrogate(value.charCodeAt(end - 1))) {
      end -= 1;
    }
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
}

const getChunkKey = (key, index) => `${key}${MARKER}${index}`;
const getOwnerKey = chunkKey => chunkKey.split(MARKER)[0];

/** Returns `storage` without a value size limit. The row of a chunked key holds MARKER and the chunk count. */
export function withChunkedValues(storage) {
  let storedChunkKeys = null;

  async function findChunkKeys(keys) {
    storedChunkKeys ??= new Set(
      (await storage.getAllKeys()).filter(key => key.includes(MARKER)),
    );
    const ownerKeys = new Set(keys);
    return [...storedChunkKeys].filter(key => ownerKeys.has(getOwnerKey(key)));
  }

  async function joinChunks(key, chunkCount) {
    const chunkKeys = Array.from({length: chunkCount}, (_, index) =>
      getChunkKey(key, index),
    );
    const chunks = await storage.getMany(chunkKeys);
    return chunkKeys.map(chunkKey => chunks[chunkKey]).join('');
  }

  return {
    getAllKeys: async (prefix = '') =>
      (await storage.getAllKeys()).filter(
        key => key.startsWith(prefix) && !key.includes(MARKER),
      ),

    async getMany(keys) {
      const rows = await storage.getMany(keys);
      const values = {};
      for (const key of keys) {
        values[key] = rows[key]?.startsWith(MARKER)
          ? await joinChunks(key, Number(rows[key].slice(1)))
          : (rows[key] ?? null);
      }
      return values;
    },

    async setMany(values) {
      // Old chunks are emptied, because removing them would take a second transaction.
      const oldChunkKeys = await findChunkKeys(Object.keys(values));
      const rows = Object.fromEntries(oldChunkKeys.map(key => [key, '']));
      for (const [key, value] of Object.entries(values)) {
        if (value.length <= MAX_CHUNK_LENGTH) {
          rows[key] = value;
          continue;
        }
        const chunks = splitValue(value);
        rows[key] = `${MARKER}${chunks.length}`;
        chunks.forEach((chunk, index) => {
          rows[getChunkKey(key, index)] = chunk;
          storedChunkKeys.add(getChunkKey(key, index));
        });
      }
      await storage.setMany(rows);
    },

    async removeMany(keys) {
      const chunkKeys = await findChunkKeys(keys);
      await storage.removeMany([...keys, ...chunkKeys]);
      chunkKeys.forEach(key => storedChunkKeys.delete(key));
    },

    async clear() {
      await storage.clear();
      storedChunkKeys = null;
    },
  };
}
