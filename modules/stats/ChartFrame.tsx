import { type ReactElement, startTransition, useState } from 'react';
import { View } from 'react-native';
import type { CartesianChartTheme } from 'react-native-chart-kit/v2';

import { font } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

type ChartLook = { width: number; height: number; theme: CartesianChartTheme };

const HEIGHT = 170;

/** Gives a chart the width that it has and the app's colours and font. */
export function ChartFrame({ children }: { children: (look: ChartLook) => ReactElement }): ReactElement {
  const [width, setWidth] = useState(0);
  const { border, ink, fill } = useTheme();
  const theme = {
    background: 'transparent',
    plotBackground: 'transparent',
    grid: border,
    axis: border,
    text: ink.text,
    mutedText: ink.muted,
    series: [fill.accent],
    typography: { fontFamily: font(500).fontFamily, axisLabelSize: 11 },
  };
  return (
    <View
      testID="chart"
      style={{ height: HEIGHT }}
      // A covered screen measures nothing on the web, and the chart would blink on coming back.
      onLayout={({ nativeEvent }) =>
        startTransition(() => setWidth(Math.floor(nativeEvent.layout.width) || width))
      }
    >
      {width > 0 && children({ width, height: HEIGHT, theme })}
    </View>
  );
}
