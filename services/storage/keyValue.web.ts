import { createStore, delMany, get, keys, set } from 'idb-keyval';

import type { KeyValue } from './keyValue';

const store = createStore('focus-planner', 'values');

export const keyValue: KeyValue = {
  keys: () => keys<string>(store),
  get: async (key) => (await get<string>(key, store)) ?? null,
  set: (key, value) => set(key, value, store),
  remove: (names) => delMany([...names], store),
};
