import { type ReactElement, useState } from 'react';

import type { AgendaItem } from '@/domain/plans/agenda';
import type { WallClock } from '@/domain/plans/occurrences';
import { type TimelineLine, timelineLines } from '@/domain/plans/timeline';

import { AgendaRow } from './AgendaRow';
import { RowList } from './RowList';
import { DayHeading, NothingPlanned, NowMarker, OverdueHeading } from './TimelineMarks';
import { keyOfItem } from './useAgenda';

function keyOfLine(line: TimelineLine): string {
  if (!('mark' in line)) return keyOfItem(line);
  return line.mark === 'day' ? `day ${line.day}` : line.mark;
}

type Props = { items: readonly AgendaItem[]; clock: WallClock };

export function TodayList({ items, clock }: Props): ReactElement {
  const [allOverdue, setAllOverdue] = useState(false);
  const { today } = clock;
  const renderLine = ({ item: line }: { item: TimelineLine }): ReactElement => {
    if (!('mark' in line)) return <AgendaRow item={line} withDay={(line.occurrence.date ?? today) < today} />;
    if (line.mark === 'day') return <DayHeading day={line.day} />;
    if (line.mark === 'overdue')
      return (
        <OverdueHeading items={line.items} open={allOverdue} onToggle={() => setAllOverdue(!allOverdue)} />
      );
    return line.mark === 'now' ? <NowMarker /> : <NothingPlanned />;
  };
  return (
    <RowList
      testID="timeline"
      data={timelineLines(items, clock, allOverdue)}
      keyExtractor={keyOfLine}
      renderItem={renderLine}
    />
  );
}
