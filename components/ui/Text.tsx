import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';

import type { Ink } from '@/constants/theme';
import { TEXT_PRESETS, type TextPreset } from '@/constants/typography';
import { themedStyles } from '@/hooks/useTheme';

import { HostText, type HostTextProps } from './HostText';

type Props = HostTextProps & { preset?: TextPreset; ink?: Ink; centred?: boolean };

export const useInkStyles = themedStyles((theme) => {
  const styles = Object.entries(theme.ink).map(([ink, color]) => [ink, { color }]);
  return Object.fromEntries(styles) as Record<Ink, TextStyle>;
});

const useStyles = themedStyles(() => ({ ...TEXT_PRESETS, centred: { textAlign: 'center' } }));

export function Text({ preset = 'body', ink = 'text', centred, style, ...props }: Props): ReactElement {
  const styles = useStyles();
  const inks = useInkStyles();
  return (
    <HostText
      maxFontSizeMultiplier={2}
      style={[styles[preset], inks[ink], centred && styles.centred, style]}
      {...props}
    />
  );
}
