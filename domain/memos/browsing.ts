import { addDays, type Day, instantOf, localDay, startOfMonth } from '@/domain/dates';
import type { Category, MemoHead } from '@/domain/entities/memos';

import { sortCategories } from './categories';

export type DateGroup = { span: 'day' | 'month'; day: Day; memos: MemoHead[] };

/** Null stands for "Uncategorised". */
export type CategoryGroup = { category: Category | null; memos: MemoHead[] };

/** The memos that are not deleted, the last changed first. */
export const currentMemos = (memos: readonly MemoHead[]): MemoHead[] =>
  memos
    .filter((memo) => !memo.deletedAt)
    .map((memo) => ({ memo, at: Date.parse(memo.updatedAt) }))
    .sort((a, b) => b.at - a.at)
    .map(({ memo }) => memo);

const DAYS_LISTED_SINGLY = 7;

/** A group for each day of the last week, then one for each month. The memos must be in order. */
export function groupByDate(memos: readonly MemoHead[], today: Day): DateGroup[] {
  const firstSingleDay = addDays(today, 1 - DAYS_LISTED_SINGLY);
  const groups: DateGroup[] = [];
  let groupStart = Infinity;
  for (const memo of memos) {
    const at = Date.parse(memo.updatedAt);
    if (at < groupStart) {
      const span = localDay(at) >= firstSingleDay ? 'day' : 'month';
      const day = span === 'day' ? localDay(at) : startOfMonth(localDay(at));
      groups.push({ span, day, memos: [] });
      groupStart = instantOf(day);
    }
    groups.at(-1)?.memos.push(memo);
  }
  return groups;
}

/** Every category by name, then the uncategorised. A memo whose category is gone counts among those. */
export function groupByCategory(
  memos: readonly MemoHead[],
  categories: readonly Category[],
): CategoryGroup[] {
  const groups = new Map<string | null, CategoryGroup>(
    sortCategories(categories).map((category) => [category.id, { category, memos: [] }]),
  );
  const rest: CategoryGroup = { category: null, memos: [] };
  for (const memo of memos) (groups.get(memo.categoryId) ?? rest).memos.push(memo);
  return [...groups.values(), rest];
}
