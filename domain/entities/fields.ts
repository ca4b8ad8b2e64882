import { z } from 'zod';

import { fitsLength } from '@/domain/text';

export const id = z.string().min(1).max(100);
export const day = z.iso.date();
export const time = z.iso.time({ precision: -1 });
export const timestamp = z.iso.datetime();
export const weekday = z.int().min(0).max(6);
export const count = z.int().min(0);

/** The messages are keys under `errors` in the translations. */
export const text = (limit: number): z.ZodString =>
  z.string().refine((value) => fitsLength(value, limit), 'tooLong');

export const requiredText = (limit: number): z.ZodString => text(limit).trim().min(1, 'required');
