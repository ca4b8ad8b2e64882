import type { z } from 'zod';

import { keyValue } from './keyValue';

/** Null where the value is missing, damaged or fails to load. Callers must never write over such a key. */
export async function readValue<T>(key: string, schema: z.ZodType<T>): Promise<T | null> {
  try {
    return schema.parse(JSON.parse((await keyValue.get(key)) ?? ''));
  } catch {
    return null;
  }
}

export const writeValue = (key: string, value: unknown): Promise<void> =>
  keyValue.set(key, JSON.stringify(value));

/** A pointer is stored twice, because everything behind it would be lost with it. */
export const pointerKeys = (key: string): [string, string] => [key, `${key}-copy`];

/** The first write is the commit. */
export async function writePointer(key: string, value: unknown): Promise<void> {
  for (const each of pointerKeys(key)) await writeValue(each, value);
}

export async function readPointer<T>(key: string, schema: z.ZodType<T>): Promise<T | null> {
  const [first, copy] = pointerKeys(key);
  return (await readValue(first, schema)) ?? readValue(copy, schema);
}

/** Storage cannot be opened at all, and has been left as it is. */
export class StorageClosed extends Error {
  constructor(readonly reason: 'newerVersion' | 'unreadable') {
    super(`Storage is closed: ${reason}`);
  }
}
