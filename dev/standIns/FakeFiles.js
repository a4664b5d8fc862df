const readJsonBody = response =>
  response.headers.get('content-type')?.includes('json')
    ? response.json()
    : null;

/** The files adapter over a key-value store of byte arrays. Transfers are real HTTP requests. */
export class FakeFiles {
  temporaryFiles = new Map();

  /**
   * @param {object} options
   * @param {typeof fetch} options.fetch
   * @param {Pick<Map<string, Uint8Array>, 'get' | 'set' | 'delete' | 'keys'>} [options.byteStore] Its methods may be async.
   * @param {(path: string, bytes: Uint8Array) => string} [options.createUri]
   */
  constructor({
    fetch,
    byteStore = new Map(),
    createUri = path => `file:///${path}`,
  }) {
    // The browser's fetch throws when it is called as a method of another object.
    this.sendRequest = (url, options) => fetch(url, options);
    this.byteStore = byteStore;
    this.createUri = createUri;
  }

  /** Returns what a picker would return for a file with this content. */
  createPickedFile = (name, bytes) => {
    const uri = this.createUri(
      `temporary/${this.temporaryFiles.size}/${name}`,
      bytes,
    );
    this.temporaryFiles.set(uri, bytes);
    return {uri, name, byteCount: bytes.length};
  };

  readBytes = async path => {
    const bytes = await this.byteStore.get(path);
    if (!bytes) {
      throw new Error(`No file at path ${path}`);
    }
    return bytes;
  };

  readTextFile = async path =>
    new TextDecoder().decode(await this.readBytes(path));

  importFile = async ({uri}, path) => {
    if (!this.temporaryFiles.has(uri)) {
      throw new Error(`uri must come from createPickedFile, received ${uri}`);
    }
    await this.byteStore.set(path, this.temporaryFiles.get(uri));
  };

  writeTextFile = async (path, text) => {
    await this.byteStore.set(path, new TextEncoder().encode(text));
  };

  hasFile = async path => Boolean(await this.byteStore.get(path));

  /** As on a phone, a missing file has a URI that fails to load. */
  getFileUri = async path =>
    this.createUri(path, (await this.byteStore.get(path)) ?? new Uint8Array());

  listPaths = async directory =>
    [...(await this.byteStore.keys())].filter(path =>
      path.startsWith(`${directory}/`),
    );

  listFiles = async directory => {
    const paths = await this.listPaths(directory);
    const names = paths.map(
      path => path.slice(directory.length + 1).split('/')[0],
    );
    return [...new Set(names)];
  };

  removeFile = async path => {
    await this.byteStore.delete(path);
  };

  removeDirectory = async directory => {
    await Promise.all((await this.listPaths(directory)).map(this.removeFile));
  };

  uploadFile = async ({path, url, method, headers, onProgress}) => {
    const body = await this.readBytes(path);
    const response = await this.sendRequest(url, {method, headers, body});
    onProgress?.(1);
    return {status: response.status, body: await readJsonBody(response)};
  };

  downloadFile = async ({url, path, headers}) => {
    const response = await this.sendRequest(url, {headers});
    const result = {
      status: response.status,
      headers: Object.fromEntries(response.headers),
    };
    if (response.status !== 200) {
      return {...result, body: await readJsonBody(response)};
    }
    await this.byteStore.set(
      path,
      new Uint8Array(await response.arrayBuffer()),
    );
    return {...result, body: null};
  };
}
