import {FakeStorage} from '../../../../dev/standIns/FakeStorage.js';
import {FakeFiles} from '../../../../dev/standIns/FakeFiles.js';

/** What survives a restart of the app: storages, credentials and files. */
export class TestDisk {
  storages = new Map();
  session = null;
  files = new FakeFiles({fetch});
  isPoweredOff = false;
  #remainingWriteCount = Infinity;

  credentials = {
    readSession: async () => this.session,
    writeSession: session => this.#runWrite(() => (this.session = session)),
    clearSession: () => this.#runWrite(() => (this.session = null)),
  };

  /** Returns the FakeStorage named `name`. */
  getStorage(name) {
    if (!this.storages.has(name)) {
      this.storages.set(name, new FakeStorage());
    }
    return this.storages.get(name);
  }

  openStorage(name) {
    const storage = this.getStorage(name);
    // Settings are written on a timer, which would make the write count vary between runs.
    if (name === 'settings') {
      return storage;
    }
    return {
      getAllKeys: prefix => storage.getAllKeys(prefix),
      getMany: keys => storage.getMany(keys),
      setMany: values => this.#runWrite(() => storage.setMany(values)),
      removeMany: keys => this.#runWrite(() => storage.removeMany(keys)),
      clear: () => this.#runWrite(() => storage.clear()),
    };
  }

  /** Simulates a killed app: the last of `writeCount` writes is stored but never reported, and no later one is stored. */
  powerOffAfter(writeCount) {
    this.#remainingWriteCount = writeCount;
  }

  powerOn() {
    this.isPoweredOff = false;
    this.#remainingWriteCount = Infinity;
  }

  async #runWrite(writeValues) {
    if (!this.isPoweredOff) {
      this.isPoweredOff = --this.#remainingWriteCount === 0;
      await writeValues();
    }
    if (this.isPoweredOff) {
      throw new Error('The disk is powered off');
    }
  }
}
