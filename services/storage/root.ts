import { z } from 'zod';

import type { Day } from '@/domain/dates';

import { Dataset } from './dataset';
import { pointerKeys, readPointer, StorageClosed, writePointer } from './values';

const FORMAT = 1;
const ROOT = 'root';

const formatSchema = z.looseObject({ format: z.int() });
/** `previous` is the dataset that the last restore replaced. */
const rootSchema = z.object({ current: z.string(), previous: z.string().nullable() });
export type Root = z.infer<typeof rootSchema>;

export const writeRoot = (root: Root): Promise<void> => writePointer(ROOT, { format: FORMAT, ...root });

export async function openRoot(storedKeys: readonly string[], today: Day): Promise<[Root, Dataset]> {
  if (!pointerKeys(ROOT).some((key) => storedKeys.includes(key))) {
    const dataset = Dataset.create(today);
    const root = { current: dataset.id, previous: null };
    await dataset.prepareCheckpoint(today)();
    await writeRoot(root);
    return [root, dataset];
  }
  const stored = await readPointer(ROOT, formatSchema);
  if (stored && stored.format > FORMAT) throw new StorageClosed('newerVersion');
  const root = rootSchema.safeParse(stored).data;
  if (!root) throw new StorageClosed('unreadable');
  return [root, await Dataset.open(root.current, storedKeys)];
}
