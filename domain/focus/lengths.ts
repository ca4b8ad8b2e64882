import { focusSetupSchema, MOST_MINUTES, MOST_ROUNDS } from '@/domain/entities/focus';

export const PRESET_MINUTES = [15, 25, 45];

export type LengthField =
  'workMinutes' | 'shortRestMinutes' | 'longRestMinutes' | 'rounds' | 'countdownMinutes';

export const mostOf = (field: LengthField): number => (field === 'rounds' ? MOST_ROUNDS : MOST_MINUTES);

/** The typed number, or null where the field cannot have it. Japanese and Chinese keyboards type full-width digits. */
export function parseLength(field: LengthField, text: string): number | null {
  const digits = text.normalize('NFKC').trim();
  if (!/^\d+$/.test(digits)) return null;
  return focusSetupSchema.shape[field].safeParse(Number(digits)).data ?? null;
}
