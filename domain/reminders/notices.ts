import { z } from 'zod';

import { HOUR, MINUTE } from '@/domain/dates';
import { day } from '@/domain/entities/fields';

/** A notification as the device holds it. It comes back from there, perhaps from another version of the app. */
export const noticeSchema = z.object({
  id: z.string(),
  /** `session` is the standing notification of a running session. */
  kind: z.enum(['reminder', 'phaseEnd', 'session']),
  planId: z.string().nullable(),
  occurrenceDate: day.nullable(),
  fireAt: z.number(),
  title: z.string(),
  body: z.string(),
});
export type Notice = z.infer<typeof noticeSchema>;

export type NoticeContent = Pick<Notice, 'kind' | 'occurrenceDate' | 'title' | 'body'>;

/** The id follows from what rings and when, so scheduling the same thing twice replaces it. */
export const noticeOf = (planId: string | null, fireAt: number, content: NoticeContent): Notice => ({
  ...content,
  id: [content.kind, planId ?? '', content.occurrenceDate ?? '', fireAt].join('/'),
  planId,
  fireAt,
});

/** Whether a notice that the device held back is by now better left unshown. */
export const isOutdated = ({ kind, fireAt }: Notice, now: number): boolean =>
  now - fireAt > (kind === 'reminder' ? HOUR : 2 * MINUTE);
