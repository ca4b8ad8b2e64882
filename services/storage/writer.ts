import { type Change, mergeChanges } from '@/domain/data/change';
import { localDay } from '@/domain/dates';

import type { Dataset } from './dataset';
import { keyValue } from './keyValue';

/** A change too large for one value is stored by a checkpoint. */
const LARGEST_PAGE_CHARACTERS = 200_000;
const RETRY_MS = 3_000;

/** Stores what changed in memory, in order and one job at a time, and keeps trying until it is stored. */
export class Writer {
  private changes: Change[] = [];
  /** Whole values (documents, device values). They are written before the changes that name them. */
  private readonly values = new Map<string, string>();
  private obsolete: string[] = [];
  private checkpointWanted = false;
  private sweepWanted = false;
  private running: Promise<boolean> | null = null;
  private retry: ReturnType<typeof setTimeout> | undefined;

  constructor(
    readonly dataset: Dataset,
    private readonly onFailing: (failing: boolean) => void,
  ) {}

  saveChange(change: Change, obsoleteKeys: readonly string[] = []): void {
    this.changes.push(change);
    this.obsolete.push(...obsoleteKeys);
    void this.flush();
  }

  saveValue(key: string, value: string): void {
    this.values.set(key, value);
    void this.flush();
  }

  async readValue(key: string): Promise<string | null> {
    return this.values.get(key) ?? keyValue.get(key);
  }

  /** Folds a long log into the chunks, and clears away what is no longer used. */
  async tidy(): Promise<void> {
    await this.dataset.loadHistory();
    this.checkpointWanted ||= this.dataset.isCheckpointDue(localDay(Date.now()));
    this.sweepWanted = true;
    await this.flush();
  }

  /** Resolves to whether everything so far is stored. */
  flush(): Promise<boolean> {
    return (this.running ??= this.drain());
  }

  private async drain(): Promise<boolean> {
    clearTimeout(this.retry);
    // Whatever else this turn of the event loop saves goes into the same write.
    await Promise.resolve();
    let stored = true;
    try {
      while (this.hasWork()) await this.step();
    } catch {
      stored = false;
      this.retry = setTimeout(() => void this.flush(), RETRY_MS);
    }
    this.running = null;
    this.onFailing(!stored);
    return stored;
  }

  private hasWork(): boolean {
    const waiting = this.values.size + this.changes.length + this.obsolete.length;
    return waiting > 0 || this.checkpointWanted || this.sweepWanted;
  }

  private async step(): Promise<void> {
    const [value] = this.values;
    if (value) {
      const [key, text] = value;
      await keyValue.set(key, text);
      if (this.values.get(key) === text) this.values.delete(key);
    } else if (this.checkpointWanted) {
      // Once begun, a checkpoint is retried until it ends: its index may already be the stored one.
      const covered = this.changes.length;
      await this.dataset.prepareCheckpoint(localDay(Date.now()))();
      this.changes = this.changes.slice(covered);
      this.checkpointWanted = false;
      this.sweepWanted = true;
    } else if (this.changes.length > 0) {
      await this.appendChanges();
    } else if (this.obsolete.length > 0) {
      await keyValue.remove(this.obsolete.splice(0));
    } else {
      this.sweepWanted = false;
      await this.dataset.sweep();
    }
  }

  private async appendChanges(): Promise<void> {
    const covered = this.changes.length;
    const change = mergeChanges(this.changes);
    if (JSON.stringify(change).length > LARGEST_PAGE_CHARACTERS) {
      await this.dataset.loadHistory();
      this.checkpointWanted = true;
      return;
    }
    await this.dataset.append(change);
    this.changes = this.changes.slice(covered);
  }
}
