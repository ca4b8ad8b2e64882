import { randomUUID } from 'expo-crypto';

import type { Moment } from '@/domain/plans/checkIns';

export const newId = (): string => randomUUID();

export const thisMoment = (): Moment => ({ now: Date.now(), newId });
