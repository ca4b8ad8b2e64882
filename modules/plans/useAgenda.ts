import { useShallow } from 'zustand/react/shallow';

import type { Data } from '@/domain/data/data';
import type { Priority } from '@/domain/entities/plans';
import type { AgendaItem } from '@/domain/plans/agenda';
import { type AgendaReader, createAgendaReader } from '@/domain/plans/agendaReader';
import type { WallClock } from '@/domain/plans/occurrences';
import { useData } from '@/hooks/useData';
import { useClock } from '@/stores/clock';

/** A reader that several components can ask about one state of the store for the price of one. */
export function sharedAgendaReader(dayCount: number): AgendaReader {
  const read = createAgendaReader(dayCount);
  let last: { data: Data; clock: WallClock; items: readonly AgendaItem[] } | undefined;
  return (data, clock) => {
    if (last?.data !== data || last.clock !== clock) last = { data, clock, items: read(data, clock) };
    return last.items;
  };
}

const readQuadrants = sharedAgendaReader(1);

/** The list keeps its identity through changes in the other quadrants. */
export function useQuadrant(priority: Priority): readonly AgendaItem[] {
  const clock = useClock();
  const belongs = ({ occurrence }: AgendaItem): boolean =>
    occurrence.priority === priority && !occurrence.skipped;
  return useData(useShallow((data: Data) => readQuadrants(data, clock).filter(belongs)));
}

export const useHasPlans = (): boolean =>
  useData((data) => data.plans.size() > data.plans.by('kind', 'deleted').length);

export const keyOfItem = ({ occurrence }: AgendaItem): string => occurrence.key;

/** Whether the row stands for all that its series missed. */
export const isMissedRow = ({ group, occurrence }: AgendaItem): boolean =>
  group === 'overdue' && occurrence.occurrenceDate !== null;
