import type { Entry } from '@/domain/data/change';
import type { TableName } from '@/domain/data/data';
import { newId } from '@/services/ids';

import { keyValue } from './keyValue';
import { rowsOf } from './values';

/** Small enough to parse between two frames. The record that crosses it ends the chunk. */
const CHUNK_CHARACTERS = 48_000;

/** A change that puts records, from the JSON text of each, so that none is serialized twice. */
function chunkText(texts: ReadonlyMap<TableName, readonly string[]>): string {
  const lists = [...texts].map(([table, records]) => `"${table}":[${records.join()}]`);
  return `{"put":{${lists.join()}},"remove":{}}`;
}

/** Stores distinct records in bounded chunks under fresh keys, and returns what each key holds. */
export async function writeChunks(
  prefix: string,
  entries: readonly Entry[],
  onProgress?: (share: number) => void,
): Promise<Map<string, Entry[]>> {
  const written = new Map<string, Entry[]>();
  const texts = new Map<TableName, string[]>();
  let chunk: Entry[] = [];
  let characters = 0;
  for (const [position, entry] of entries.entries()) {
    chunk.push(entry);
    const text = JSON.stringify(entry.record);
    if (!texts.get(entry.table)?.push(text)) texts.set(entry.table, [text]);
    characters += text.length;
    if (characters < CHUNK_CHARACTERS && position < entries.length - 1) continue;
    const key = `${prefix}${newId().slice(-12)}`;
    await keyValue.write(rowsOf(key, chunkText(texts)));
    written.set(key, chunk);
    onProgress?.((position + 1) / entries.length);
    chunk = [];
    characters = 0;
    texts.clear();
  }
  return written;
}
