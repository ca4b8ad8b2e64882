/**
 * An in-memory expo-file-system. Tests reach it by `jest.requireMock('expo-file-system').disk`:
 * `files` maps a URI to its Buffer, and `beforeWrite(uri)` may throw to stand for a full disk.
 * expo-sharing's `shareAsync` and expo-document-picker's `getDocumentAsync` are `jest.fn`s.
 */
jest.mock('expo-file-system', () => {
  const { Buffer } = jest.requireActual('node:buffer');
  const { posix } = jest.requireActual('node:path');
  const disk = {
    files: new Map(),
    folders: new Set(),
    beforeWrite: (_uri, _kind = 'write') => {},
    clear() {
      disk.files = new Map();
      disk.folders = new Set(['file:///document', 'file:///cache']);
      disk.beforeWrite = () => {};
    },
  };
  disk.clear();

  const parentOf = (uri) => uri.slice(0, uri.lastIndexOf('/'));
  const read = (uri) => {
    if (!disk.files.has(uri)) throw new Error(`No such file: ${uri}`);
    return disk.files.get(uri);
  };
  const store = (uri, bytes) => {
    if (!disk.folders.has(parentOf(uri))) throw new Error(`No such folder: ${parentOf(uri)}`);
    disk.beforeWrite(uri);
    disk.files.set(uri, bytes);
  };

  class Item {
    constructor(...parts) {
      const [first, ...rest] = parts.map((part) => part.uri ?? part);
      if (!first.startsWith('file:///')) throw new Error(`Not a file URI: ${first}`);
      this.uri = `file://${posix.join(first.slice('file://'.length), ...rest).replace(/\/$/, '')}`;
    }
    get name() {
      return posix.basename(this.uri);
    }
    get parentDirectory() {
      return new Directory(parentOf(this.uri));
    }
  }

  class Directory extends Item {
    get exists() {
      return disk.folders.has(this.uri);
    }
    create({ intermediates = false, idempotent = false } = {}) {
      if (this.exists && !idempotent) throw new Error(`Already there: ${this.uri}`);
      if (!this.parentDirectory.exists) {
        if (!intermediates) throw new Error(`No such folder: ${parentOf(this.uri)}`);
        this.parentDirectory.create({ intermediates });
      }
      disk.folders.add(this.uri);
    }
    list() {
      if (!this.exists) throw new Error(`No such folder: ${this.uri}`);
      const inside = (uris) => [...uris].filter((uri) => parentOf(uri) === this.uri);
      return [
        ...inside(disk.folders).map((uri) => new Directory(uri)),
        ...inside(disk.files.keys()).map((uri) => new File(uri)),
      ];
    }
    delete() {
      for (const item of this.list()) item.delete();
      disk.folders.delete(this.uri);
    }
  }

  class File extends Item {
    get exists() {
      return disk.files.has(this.uri);
    }
    get size() {
      return disk.files.get(this.uri)?.length ?? 0;
    }
    create({ overwrite = false } = {}) {
      if (this.exists && !overwrite) throw new Error(`Already there: ${this.uri}`);
      store(this.uri, Buffer.alloc(0));
    }
    write(content, { encoding = 'utf8', append = false } = {}) {
      const before = append && this.exists ? [read(this.uri)] : [];
      store(this.uri, Buffer.concat([...before, Buffer.from(content, encoding)]));
    }
    async text() {
      return read(this.uri).toString();
    }
    async base64() {
      return read(this.uri).toString('base64');
    }
    async bytes() {
      return new Uint8Array(read(this.uri));
    }
    async copy(destination, { overwrite = false } = {}) {
      const target = destination instanceof Directory ? new File(destination, this.name) : destination;
      if (target.exists && !overwrite) throw new Error(`Already there: ${target.uri}`);
      store(target.uri, read(this.uri));
    }
    delete() {
      read(this.uri);
      disk.beforeWrite(this.uri, 'delete');
      disk.files.delete(this.uri);
    }
    open() {
      read(this.uri);
      const handle = {
        offset: 0,
        readBytes: (length) => {
          const bytes = new Uint8Array(read(this.uri).subarray(handle.offset, handle.offset + length));
          handle.offset += bytes.length;
          return bytes;
        },
        writeBytes: (bytes) => this.write(bytes, { append: true }),
        close() {},
      };
      return handle;
    }
  }

  const Paths = { document: new Directory('file:///document'), cache: new Directory('file:///cache') };
  return { Directory, File, FileMode: { ReadOnly: 'r', WriteOnly: 'w', ReadWrite: 'rw' }, Paths, disk };
});

jest.mock('expo-sharing', () => ({
  isAvailableAsync: jest.fn(async () => true),
  shareAsync: jest.fn(async () => {}),
}));

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

beforeEach(() => {
  jest.requireMock('expo-file-system').disk.clear();
  jest.requireMock('expo-sharing').shareAsync.mockClear();
});
