import { create } from 'zustand';

import type { Occurrence } from '@/domain/plans/occurrences';

type OpenSheet = { kind: 'reschedule' | 'missed'; occurrence: Occurrence };

/** The first screen's rows ask for a sheet here, so that the sheets' code can load after them. */
export const useOpenSheet = create<{ open: OpenSheet | null }>(() => ({ open: null }));

export const openSheet = (kind: OpenSheet['kind'], occurrence: Occurrence): void =>
  useOpenSheet.setState({ open: { kind, occurrence } });

export const closeSheet = (): void => useOpenSheet.setState({ open: null });
