import type { Change } from '@/domain/data/change';
import type { Data } from '@/domain/data/data';
import { type Category, categorySchema } from '@/domain/entities/memos';
import { compareText, foldText } from '@/domain/text';

export type NameFault = 'required' | 'tooLong' | 'taken';

export const tidyName = (name: string): string => name.normalize('NFC').replace(/\s+/g, ' ').trim();

/** Case and spacing do not tell names apart. Accents do: "Mã" and "Ma" are different words. */
const nameKey = (name: string): string => tidyName(name).normalize('NFKC').toLowerCase();

/** Why a category, new or renamed, cannot have its name. */
export function nameFault(categories: readonly Category[], { id, name }: Category): NameFault | null {
  const issue = categorySchema.shape.name.safeParse(tidyName(name)).error?.issues[0];
  if (issue) return issue.message as NameFault;
  return categories.some((other) => other.id !== id && nameKey(other.name) === nameKey(name))
    ? 'taken'
    : null;
}

export const sortCategories = (categories: readonly Category[]): Category[] =>
  [...categories].sort((a, b) => compareText(foldText(a.name), foldText(b.name)));

export const memoCountOf = (data: Data, categoryId: string): number =>
  data.memos.by('category', categoryId).filter((memo) => !memo.deletedAt).length;

/** Its memos, the deleted ones too, become uncategorised. */
export const categoryRemoval = (data: Data, id: string): Change => ({
  remove: { categories: [id] },
  put: { memos: data.memos.by('category', id).map((memo) => ({ ...memo, categoryId: null })) },
});
