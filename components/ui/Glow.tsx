import type { ReactElement } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';

import { GLOW_COLOURS, wash } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Sway } from './Sway';

const CENTRES = ['20% 12%', '88% 45%', '18% 88%'];

/** The style that paints CSS gradients, whose property has another name on phones. */
export const gradientStyle = (gradients: string): ViewStyle => ({
  [Platform.OS === 'web' ? 'backgroundImage' : 'experimental_backgroundImage']: gradients,
});

const useStyles = themedStyles((theme) => ({
  frame: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  glows: {
    position: 'absolute',
    inset: -40,
    ...gradientStyle(
      GLOW_COLOURS.map(
        (colour, index) =>
          `radial-gradient(circle at ${CENTRES[index]}, ${wash(colour, theme.glowOpacity[index])} 0%, ${wash(colour, 0)} 42%)`,
      ).join(', '),
    ),
  },
}));

export function Glow(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Sway x={32} y={-28} ms={18_000} style={styles.glows} />
    </View>
  );
}
