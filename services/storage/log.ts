import { type Change, mergeChanges } from '@/domain/data/change';

import type { Row } from './keyValue';
import { ownerOf, rowsOf } from './values';

/** At three bytes a character, rewriting a page still stays under 16 KB. */
const PAGE_CHARACTERS = 5_000;

/** The changes since the last checkpoint, in numbered pages. Storing a page is one atomic write. */
export class Log {
  /** The pages that were there at opening, in order. */
  readonly storedPages: readonly string[];
  private next: number;
  private open: { key: string; change: Change } | null = null;

  constructor(
    private readonly prefix: string,
    from: number,
    storedKeys: readonly string[],
  ) {
    this.storedPages = storedKeys.filter((key) => key === ownerOf(key) && this.isPageFrom(from, key)).sort();
    const last = this.storedPages.at(-1);
    this.next = last ? this.numberOf(last) + 1 : from;
  }

  private numberOf(key: string): number {
    return Number(key.slice(this.prefix.length));
  }

  isPageFrom(from: number, key: string): boolean {
    return key.startsWith(this.prefix) && this.numberOf(key) >= from;
  }

  pagesFrom(from: number): number {
    return this.next - from;
  }

  /** The rows that add a change. Where they fail to be stored, `seal` before the next try. */
  append(change: Change): Row[] {
    if (this.open) {
      const page = mergeChanges([this.open.change, change]);
      const text = JSON.stringify(page);
      if (text.length <= PAGE_CHARACTERS) {
        this.open.change = page;
        return [[this.open.key, text]];
      }
    }
    const key = this.prefix + String(this.next++).padStart(8, '0');
    const text = JSON.stringify(change);
    this.open = text.length < PAGE_CHARACTERS ? { key, change } : null;
    return rowsOf(key, text);
  }

  /** No page so far is written again. Returns the number of the next one. */
  seal(): number {
    this.open = null;
    return this.next;
  }
}
