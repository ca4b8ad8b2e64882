import { z } from 'zod';

import {
  applyChange,
  applyEntry,
  type Change,
  changeSchema,
  entriesOf,
  type Entry,
  entryKey,
  tableOf,
} from '@/domain/data/change';
import { createData, type Data, TABLE_NAMES } from '@/domain/data/data';
import { workingSet } from '@/domain/data/workingSet';
import { type Day, daysBetween } from '@/domain/dates';
import { day } from '@/domain/entities/fields';
import { breathe } from '@/services/appState';
import { newId } from '@/services/ids';

import { writeChunks } from './chunks';
import { keyValue } from './keyValue';
import { Log } from './log';
import { pointerKeys, readPointer, readValue, StorageClosed, writePointer } from './values';

const indexSchema = z.object({
  /** Every record as of the last checkpoint. A later chunk wins over an earlier one. */
  chunks: z.array(z.string()),
  /** A copy of the records that the first screen needs. */
  start: z.array(z.string()),
  log: z.string(),
  savedOn: day,
});
type Index = z.infer<typeof indexSchema>;

const PAGES_BEFORE_CHECKPOINT = 4;
const DAYS_BEFORE_CHECKPOINT = 7;

/** One whole set of the user's data under one key prefix: chunks as of a checkpoint, and a log since. */
export class Dataset {
  readonly data: Data = createData();
  /** Values that could not be read. They are kept as they are, and tried again at each launch. */
  readonly setAside = new Set<string>();

  private log: Log;
  private history: Promise<void> | null = null;
  /** Records that are newer in memory than in any chunk. */
  private readonly changed = new Set<string>();
  private readonly chunkEntries = new Map<string, readonly Entry[]>();

  private constructor(
    readonly id: string,
    private index: Index,
    storedKeys: readonly string[],
  ) {
    this.log = new Log(index.log, storedKeys);
  }

  /** An empty dataset, which is stored by its first checkpoint. */
  static create(today: Day): Dataset {
    const id = newId().slice(-12);
    const dataset = new Dataset(id, { chunks: [], start: [], log: `${id}/log/`, savedOn: today }, []);
    dataset.history = Promise.resolve();
    return dataset;
  }

  /** Loads what the first screen needs. */
  static async open(id: string, storedKeys: readonly string[]): Promise<Dataset> {
    const index = await readPointer(`${id}/index`, indexSchema);
    if (!index) throw new StorageClosed('unreadable');
    const dataset = new Dataset(id, index, storedKeys);
    const [start, pages] = await Promise.all([
      Promise.all(index.start.map((key) => readValue(key, changeSchema))),
      dataset.log.read(),
    ]);
    for (const entry of start.flatMap((chunk) => entriesOf(chunk ?? {}))) applyEntry(dataset.data, entry);
    dataset.log.keys.forEach((key, position) => {
      const page = pages[position];
      if (page) dataset.apply(page);
      else dataset.setAside.add(key);
    });
    if (start.includes(null)) await dataset.loadHistory();
    return dataset;
  }

  /** Changes the data in memory only, and returns the change that undoes it. */
  apply(change: Change): Change {
    for (const entry of entriesOf(change)) this.changed.add(entryKey(entry));
    return applyChange(this.data, change);
  }

  append(change: Change): Promise<void> {
    return this.log.append(change);
  }

  /** Loads every other record, a chunk at a time. */
  loadHistory(): Promise<void> {
    return (this.history ??= this.readChunks());
  }

  private async readChunks(): Promise<void> {
    const seen = new Set<string>();
    for (const key of [...this.index.chunks].reverse()) {
      const chunk = await readValue(key, changeSchema);
      if (!chunk) {
        this.setAside.add(key);
        continue;
      }
      const entries = entriesOf(chunk);
      this.chunkEntries.set(key, entries);
      for (const entry of entries) {
        const name = entryKey(entry);
        const known =
          seen.has(name) || this.changed.has(name) || tableOf(this.data, entry.table).get(entry.id);
        if (!known && entry.record) applyEntry(this.data, entry);
        seen.add(name);
      }
      await breathe();
    }
  }

  isCheckpointDue(today: Day): boolean {
    return (
      this.log.keys.length >= PAGES_BEFORE_CHECKPOINT ||
      Math.abs(daysBetween(this.index.savedOn, today)) >= DAYS_BEFORE_CHECKPOINT
    );
  }

  /**
   * Fixes what a checkpoint will hold at this instant, and returns the job that stores it: changed chunks go to
   * fresh keys, and one write of the index switches over. The history must be loaded.
   */
  prepareCheckpoint(today: Day): (onProgress?: (share: number) => void) => Promise<void> {
    const lastChunk = this.index.chunks.at(-1);
    const kept = new Map(
      [...this.chunkEntries].filter(
        ([key, entries]) => key !== lastChunk && !entries.some((entry) => this.changed.has(entryKey(entry))),
      ),
    );
    const stored = new Set([...kept.values()].flatMap((entries) => entries.map(entryKey)));
    const loose = TABLE_NAMES.flatMap((table) =>
      tableOf(this.data, table)
        .all()
        .map((record): Entry => ({ table, id: record.id, record }))
        .filter((entry) => !stored.has(entryKey(entry))),
    );
    const start = entriesOf(workingSet(this.data, today));
    const covered = [...this.changed];
    this.changed.clear();

    return async (onProgress) => {
      try {
        const written = await writeChunks(`${this.id}/chunk/`, loose, onProgress);
        const index: Index = {
          chunks: [...this.setAside, ...this.index.chunks.filter((key) => kept.has(key)), ...written.keys()],
          start: [...(await writeChunks(`${this.id}/start/`, start)).keys()],
          log: `${this.id}/log/${newId().slice(-12)}/`,
          savedOn: today,
        };
        await writePointer(`${this.id}/index`, index);
        this.index = index;
        this.log = new Log(index.log, []);
        this.chunkEntries.clear();
        for (const [key, entries] of [...kept, ...written]) this.chunkEntries.set(key, entries);
      } catch (error) {
        for (const name of covered) this.changed.add(name);
        throw error;
      }
    };
  }

  documentKey(documentId: string): string {
    return `${this.id}/document/${documentId}`;
  }

  /** Removes what a finished or interrupted write left behind. The history must be loaded and nothing unsaved. */
  async sweep(): Promise<void> {
    const used = new Set([
      ...pointerKeys(`${this.id}/index`),
      ...this.index.chunks,
      ...this.index.start,
      ...this.log.keys,
      ...this.data.memos.all().map((memo) => this.documentKey(memo.documentId)),
    ]);
    // A value that is set aside may be the only one that names a document.
    const spared = this.setAside.size > 0 ? this.documentKey('') : null;
    const keys = (await keyValue.keys()).filter((key) => key.startsWith(`${this.id}/`));
    await keyValue.remove(keys.filter((key) => !used.has(key) && !(spared && key.startsWith(spared))));
  }
}
