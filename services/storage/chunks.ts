import { changeOf, type Entry } from '@/domain/data/change';
import { breathe } from '@/services/appState';
import { newId } from '@/services/ids';

import { writeValue } from './values';

/** Small enough to parse between two frames. The record that crosses it ends the chunk. */
const CHUNK_CHARACTERS = 48_000;

/** Stores records in bounded chunks under fresh keys, and returns what each key holds. */
export async function writeChunks(
  prefix: string,
  entries: readonly Entry[],
  onProgress?: (share: number) => void,
): Promise<Map<string, Entry[]>> {
  const written = new Map<string, Entry[]>();
  let chunk: Entry[] = [];
  let characters = 0;
  for (const [position, entry] of entries.entries()) {
    chunk.push(entry);
    characters += JSON.stringify(entry.record).length;
    if (characters < CHUNK_CHARACTERS && position < entries.length - 1) continue;
    const key = `${prefix}${newId().slice(-12)}`;
    await writeValue(key, changeOf(chunk));
    written.set(key, chunk);
    onProgress?.((position + 1) / entries.length);
    chunk = [];
    characters = 0;
    await breathe();
  }
  return written;
}
