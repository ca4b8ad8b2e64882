/** Minutes from midnight. */
export type Span = { start: number; end: number };

export type Placed<T> = { item: T; lane: number; lanes: number };

/** What found no lane in a run of overlapping spans. It is drawn as one marker, in the last lane. */
export type Overflow = Span & { count: number };

/** Gives overlapping spans lanes side by side, at most `most` of them, the marker's included. */
export function shareWidth<T extends Span>(spans: readonly T[], most: number): Placed<T | Overflow>[] {
  const runs: { end: number; laneEnds: number[]; members: { item: T; lane: number }[] }[] = [];
  for (const item of [...spans].sort((a, b) => a.start - b.start || b.end - a.end)) {
    let run = runs.at(-1);
    if (!run || run.end <= item.start) runs.push((run = { end: 0, laneEnds: [], members: [] }));
    const free = run.laneEnds.findIndex((end) => end <= item.start);
    const lane = free < 0 ? run.laneEnds.length : free;
    if (lane <= most) run.laneEnds[lane] = item.end;
    run.end = Math.max(run.end, item.end);
    run.members.push({ item, lane });
  }
  return runs.flatMap(({ laneEnds, members }): Placed<T | Overflow>[] => {
    if (laneEnds.length <= most) return members.map((member) => ({ ...member, lanes: laneEnds.length }));
    const placed: Placed<T | Overflow>[] = [];
    let marker: Overflow | undefined;
    for (const { item, lane } of members) {
      if (lane < most - 1) placed.push({ item, lane, lanes: most });
      else if (marker && item.start < marker.end) {
        marker.end = Math.max(marker.end, item.end);
        marker.count++;
      } else {
        marker = { start: item.start, end: item.end, count: 1 };
        placed.push({ item: marker, lane: most - 1, lanes: most });
      }
    }
    return placed;
  });
}
