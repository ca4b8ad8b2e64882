import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

/** A fresh folder that is removed when this process ends. */
export function newDataDir(): string {
  const dataDir = mkdtempSync(join(tmpdir(), 'planner-server-'));
  process.setMaxListeners(process.getMaxListeners() + 1);
  process.once('exit', () => rmSync(dataDir, { recursive: true, force: true }));
  return dataDir;
}

export function archiveSizes(dataDir: string): number[] {
  const folder = join(dataDir, 'archives');
  return readdirSync(folder).map(
    (name) => statSync(join(folder, name), { throwIfNoEntry: false })?.size ?? 0,
  );
}

export async function waitUntil(condition: () => boolean): Promise<void> {
  const deadline = Date.now() + 60_000;
  while (!condition()) {
    assert.ok(Date.now() < deadline, `Timed out waiting for ${condition.toString()}`);
    await setTimeout(10);
  }
}

/** Waits until this many uploads have each put more than 10 kB on the disk. */
export function uploadsArriving(dataDir: string, count: number): Promise<void> {
  return waitUntil(() => archiveSizes(dataDir).filter((size) => size > 10_000).length === count);
}
