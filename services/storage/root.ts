import { z } from 'zod';

import type { Day } from '@/domain/dates';

import { Dataset, datasetIdOf } from './dataset';
import type { Row } from './keyValue';
import { mendPointer, movePointer, pointerKeys, pointerRows, readPointer } from './pointers';
import { StorageClosed } from './values';

const FORMAT = 1;
const ROOT = 'root';

const formatSchema = z.looseObject({ format: z.int() });
const rootSchema = z.object({
  format: z.literal(FORMAT),
  current: z.string(),
  /** The dataset that the last restore replaced. */
  previous: z.string().nullable(),
  /** Datasets that could not be opened. They are never read or removed. */
  givenUp: z.array(z.string()),
});
export type Root = z.infer<typeof rootSchema>;

/** `unsaved` are the rows of a new start, which a full disk must not keep from opening. */
export type Opened = { root: Root; dataset: Dataset; unsaved: Row[] };

export const moveRoot = (root: Root): Promise<void> => movePointer(ROOT, root);

export const mendRoot = (root: Root): Promise<void> => mendPointer(ROOT, root);

/** An empty dataset. Any others in storage are left as they are. */
export function startAfresh(storedKeys: readonly string[], today: Day): Opened {
  const dataset = Dataset.create(today);
  const givenUp = [...new Set(storedKeys.flatMap((key) => datasetIdOf(key) ?? []))];
  const root: Root = { format: FORMAT, current: dataset.id, previous: null, givenUp };
  return { root, dataset, unsaved: [...dataset.indexRows, ...pointerRows(ROOT, root)] };
}

export async function openRoot(storedKeys: readonly string[], today: Day): Promise<Opened> {
  // A first launch that was cut short leaves at most an index.
  const isTrace = (key: string): boolean =>
    pointerKeys(ROOT).includes(key) || (datasetIdOf(key) !== undefined && !key.includes('/index'));
  if (!storedKeys.some(isTrace)) return startAfresh([], today);

  const stored = await readPointer(
    ROOT,
    z.union([rootSchema, formatSchema.refine(({ format }) => format > FORMAT)]),
  );
  if (!stored) throw new StorageClosed('unreadable');
  const root = rootSchema.safeParse(stored).data;
  if (!root) throw new StorageClosed('newerVersion');
  return { root, dataset: await Dataset.open(root.current, storedKeys), unsaved: [] };
}
