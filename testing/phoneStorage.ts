import AsyncStorage from '@react-native-async-storage/async-storage';

/** Android's cap where the build does not raise it, as in Expo Go, and the largest row that it can read back. */
const CAPACITY_BYTES = 6 * 1024 * 1024;
const ROW_BYTES = 2 * 1024 * 1024;

const { disk } = jest.requireMock('expo-file-system');

const freshPhone = () => ({
  values: new Map<string, string>(),
  capacity: CAPACITY_BYTES,
  /** Keys that fail to load. */
  unreadable: new Set<string>(),
  /** As on iOS, whose cache takes a value before the disk has refused it. */
  readsFailedWrites: false,
  cache: new Map<string, string | null>(),
  /** Every row that was stored. */
  written: [] as { key: string; bytes: number }[],
  /** Called before each write or removal of a row or a file. It may throw. */
  beforeWrite: (_name: string) => {},
  /** Called after each row is stored or removed. It may throw, as when the answer is lost. */
  afterWrite: (_name: string) => {},
});

/** AsyncStorage with the worst of both phones: Android's size limits, and iOS's batches that are not atomic. */
export const phone = freshPhone();

export const usedBytes = () =>
  [...phone.values.values()].reduce((sum, text) => sum + Buffer.byteLength(text), 0);

function store(key: string, text: string | null) {
  if (phone.readsFailedWrites) phone.cache.set(key, text);
  phone.beforeWrite(key);
  if (text === null) phone.values.delete(key);
  else {
    const bytes = Buffer.from(text);
    if (usedBytes() + bytes.length - Buffer.byteLength(phone.values.get(key) ?? '') > phone.capacity)
      throw new Error('database or disk is full');
    phone.values.set(key, bytes.toString());
    phone.written.push({ key, bytes: bytes.length });
  }
  phone.afterWrite(key);
}

async function storeEach(rows: [string, string | null][]) {
  const results = await Promise.allSettled(rows.map(async ([key, text]) => store(key, text)));
  const failed = results.find(({ status }) => status === 'rejected');
  if (failed) throw failed.reason;
}

const standIn = {
  getAllKeys: async () => [...phone.values.keys()].reverse(),
  async getItem(key: string) {
    const text = phone.cache.get(key) ?? phone.values.get(key) ?? null;
    if (phone.unreadable.has(key)) throw new Error('disk I/O error');
    if (Buffer.byteLength(text ?? '') > ROW_BYTES) throw new Error('Row too big to fit into CursorWindow');
    return text;
  },
  setItem: (key: string, text: string) => storeEach([[key, text]]),
  multiSet: storeEach,
  multiRemove: (keys: string[]) => storeEach(keys.map((key) => [key, null])),
};

/** All that would be left if the app were killed at this instant. */
export const takeImage = () => ({
  values: new Map(phone.values),
  files: new Map<string, Buffer>(disk.files),
  folders: new Set<string>(disk.folders),
});

/** Puts a sound phone in place, which is empty or holds the image. */
export function installPhone(image?: ReturnType<typeof takeImage>) {
  Object.assign(AsyncStorage, standIn);
  Object.assign(phone, freshPhone(), { values: new Map(image?.values) });
  disk.clear();
  if (image) Object.assign(disk, { files: new Map(image.files), folders: new Set(image.folders) });
  disk.beforeWrite = (uri: string) => phone.beforeWrite(uri);
}
