// Stores each outbox entry under its own key, so that no write can overwrite another entry.

const KEY_PREFIX = 'outbox/';

export async function readOutbox(storage) {
  const keys = await storage.getAllKeys(KEY_PREFIX);
  // Another browser tab can remove an entry between the two reads.
  return Object.values(await storage.getMany(keys))
    .filter(Boolean)
    .map(json => JSON.parse(json));
}

export function writeOutboxEntries(storage, entries) {
  return storage.setMany(
    Object.fromEntries(
      entries.map(entry => [KEY_PREFIX + entry.id, JSON.stringify(entry)]),
    ),
  );
}

export function removeOutboxEntries(storage, entryIds) {
  return storage.removeMany(entryIds.map(id => KEY_PREFIX + id));
}
