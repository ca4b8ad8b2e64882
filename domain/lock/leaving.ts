import { MINUTE } from '@/domain/dates';

/** The Paywall counts, so that choosing a premium paper does not lock the memo behind it. */
const MEMO_SCREENS = ['Memos', 'MemoEditor', 'Categories', 'RecentlyDeleted', 'Paywall'];

/** Longer than this behind a picker, and the phone has been put down. */
const LONGEST_PICK_MS = 5 * MINUTE;

export const keepsMemosOpen = (screen: string | undefined): boolean => MEMO_SCREENS.includes(screen ?? '');

export const awayTooLong = (leftAt: number, now: number): boolean => Math.abs(now - leftAt) > LONGEST_PICK_MS;
