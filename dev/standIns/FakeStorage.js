/** Key-value storage in memory. A test sets `readError` or `writeError` to make it fail. */
export class FakeStorage {
  values = new Map();
  readError = null;
  writeError = null;

  async getAllKeys(prefix = '') {
    throwIfSet(this.readError);
    return [...this.values.keys()].filter(key => key.startsWith(prefix));
  }

  async getMany(keys) {
    throwIfSet(this.readError);
    return Object.fromEntries(
      keys.map(key => [key, this.values.get(key) ?? null]),
    );
  }

  async setMany(valuesByKey) {
    throwIfSet(this.writeError);
    Object.entries(valuesByKey).forEach(([key, value]) =>
      this.values.set(key, value),
    );
  }

  async removeMany(keys) {
    throwIfSet(this.writeError);
    keys.forEach(key => this.values.delete(key));
  }

  async clear() {
    throwIfSet(this.writeError);
    this.values.clear();
  }
}

function throwIfSet(error) {
  if (error) {
    throw error;
  }
}
