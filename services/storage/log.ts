import { type Change, changeSchema, mergeChanges } from '@/domain/data/change';

import { keyValue } from './keyValue';
import { readValue } from './values';

/** At three bytes a character, rewriting a page still stays under 16 KB. */
const PAGE_CHARACTERS = 5_000;

/** The changes since the last checkpoint, in numbered pages. Each append is one atomic write. */
export class Log {
  readonly keys: string[];
  private lastPage: Change | null = null;

  constructor(
    private readonly prefix: string,
    storedKeys: readonly string[],
  ) {
    this.keys = storedKeys.filter((key) => key.startsWith(prefix)).sort();
  }

  /** The pages in order, with null for one that cannot be read. */
  async read(): Promise<(Change | null)[]> {
    const pages = await Promise.all(this.keys.map((key) => readValue(key, changeSchema)));
    this.lastPage = pages.at(-1) ?? null;
    return pages;
  }

  async append(change: Change): Promise<void> {
    const lastKey = this.keys.at(-1);
    if (lastKey && this.lastPage) {
      const page = mergeChanges([this.lastPage, change]);
      const text = JSON.stringify(page);
      if (text.length <= PAGE_CHARACTERS) {
        await keyValue.set(lastKey, text);
        this.lastPage = page;
        return;
      }
    }
    const number = lastKey ? Number(lastKey.slice(this.prefix.length)) + 1 : 0;
    const key = this.prefix + String(number).padStart(8, '0');
    await keyValue.set(key, JSON.stringify(mergeChanges([change])));
    this.keys.push(key);
    this.lastPage = change;
  }
}
