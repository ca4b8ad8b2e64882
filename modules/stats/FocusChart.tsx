import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart, LineChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';

import { useFormat } from '@/stores/locale';

import { ChartFrame } from './ChartFrame';

/** `label` is on the axis, and `name` is what a screen reader says. */
type Point = { label: string; name?: string; seconds: number };

type Props = {
  title: string;
  points: readonly Point[];
  line?: boolean;
  /** The one bar that stands out. */
  marked?: number;
  onPick?: (index: number) => void;
};

const HOUR_SECONDS = 3600;

/** Focus time as bars or a line. */
export function FocusChart({ title, points, line, marked, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const most = Math.max(...points.map((point) => point.seconds));
  const inHours = most > 1.5 * HOUR_SECONDS;
  const unit = inHours ? HOUR_SECONDS : 60;
  const spoken = points
    .filter((point) => point.seconds > 0)
    .map((point) => `${point.name ?? point.label}: ${format.duration(point.seconds)}`);
  const chart = {
    data: points.map((point, index) => ({ place: String(index), amount: point.seconds / unit })),
    xKey: 'place' as const,
    yKey: 'amount' as const,
    yDomain: { min: 0, max: Math.max(most / unit, inHours ? 2 : 10), nice: true },
    formatXLabel: (place: unknown) => points[Number(place)]?.label ?? '',
    formatYLabel: (amount: number) =>
      !Number.isInteger(amount)
        ? ''
        : inHours
          ? t('dates.hours', { hours: amount })
          : t('dates.minutes', { minutes: amount }),
    accessibilityLabel: [title, ...spoken].join('; '),
  };
  return (
    <ChartFrame>
      {(look) =>
        line ? (
          <LineChart
            {...chart}
            {...look}
            area
            curve="monotone"
            showHorizontalGridLines
            labelStrategy="skip"
          />
        ) : (
          <BarChart
            // The chart remembers a tapped bar and drops its grid, so it starts afresh with each pick.
            key={marked}
            {...chart}
            {...look}
            yTickCount={3}
            selectionAnimation={false}
            interaction={onPick && { mode: 'tap', onSelect: (bar) => onPick(bar.dataIndex) }}
            renderBar={({ bar: { x, y, width, height, color, dataIndex }, radius }) => (
              <Rect
                {...{ x, y, width, height }}
                rx={radius}
                fill={color}
                opacity={marked === undefined || marked === dataIndex ? 1 : 0.4}
              />
            )}
          />
        )
      }
    </ChartFrame>
  );
}
