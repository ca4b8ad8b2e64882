import { z } from 'zod';

import { fitsLength } from '@/domain/text';

export const id = z.string().min(1).max(100);
export const day = z.iso.date();
export const time = z.iso.time({ precision: -1 });

const withOffset = z.iso.datetime({ offset: true });
const inUtc = (value: string): string =>
  value.endsWith('Z') || !withOffset.safeParse(value).success ? value : new Date(value).toISOString();

/** One that is written with an offset becomes UTC, because timestamps are ordered and indexed as text. */
export const timestamp = z.string().overwrite(inUtc).check(z.iso.datetime());

export const weekday = z.int().min(0).max(6);
export const count = z.int().min(0);

/** The messages are keys under `errors` in the translations. */
export const text = (limit: number): z.ZodString =>
  z.string().refine((value) => fitsLength(value, limit), 'tooLong');

export const requiredText = (limit: number): z.ZodString => text(limit).trim().min(1, 'required');
