import type { MemoHead } from '@/domain/entities/memos';
import { daysStillKept } from '@/domain/recentlyDeleted';
import { compareText } from '@/domain/text';

export type DeletedMemo = MemoHead & { deletedAt: string };

/** The last deleted first. */
export const deletedMemos = (memos: readonly MemoHead[]): DeletedMemo[] =>
  memos
    .filter((memo): memo is DeletedMemo => memo.deletedAt !== null)
    .sort((a, b) => compareText(b.deletedAt, a.deletedAt));

export const expiredMemos = (memos: readonly MemoHead[], now: number): MemoHead[] =>
  deletedMemos(memos).filter((memo) => daysStillKept(memo.deletedAt, now) === 0);

/** Those of the photos that no memo uses, counting the deleted memos, which can still be restored. */
export function unusedPhotos(names: readonly string[], memos: readonly MemoHead[]): string[] {
  const used = new Set(memos.flatMap((memo) => memo.photoUris));
  return names.filter((name) => !used.has(name));
}
