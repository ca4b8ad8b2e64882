import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { useTimerView } from './useTimerView';

type Props = { size: number; stroke: number; tone: Tone };

const styles = StyleSheet.create({ fromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] } });

/** It lies behind the other children of a parent of its size. */
export function Ring({ size, stroke, tone, progress }: Props & { progress: number }): ReactElement {
  const theme = useTheme();
  const radius = (size - stroke) / 2;
  const length = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth: stroke, fill: 'none' };
  return (
    <View aria-hidden style={styles.fromTop}>
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={theme.border} />
        <Circle
          {...circle}
          stroke={theme.fill[tone]}
          strokeLinecap="round"
          strokeDasharray={[Math.max(length * progress, 0.01), length]}
        />
      </Svg>
    </View>
  );
}

export function LiveRing(props: Props): ReactElement {
  return <Ring {...props} progress={useTimerView((view) => view.progress) ?? 1} />;
}
