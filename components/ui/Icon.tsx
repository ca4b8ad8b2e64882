import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Feather.json';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Ink } from '@/constants/theme';

import { HostText } from './HostText';
import { useInkStyles } from './Text';

export type IconName = keyof typeof glyphs;

type Props = { name: IconName; size?: number; ink?: Ink; colour?: string };

const styles = StyleSheet.create({ glyph: { fontFamily: 'feather', userSelect: 'none' } });

/** A Feather glyph. It is decoration: the control around it carries the label. */
export function Icon({ name, size = 18, ink = 'text', colour }: Props): ReactElement {
  const inks = useInkStyles();
  return (
    <HostText
      aria-hidden
      allowFontScaling={false}
      style={[
        styles.glyph,
        inks[ink],
        { fontSize: size, lineHeight: size, width: size },
        colour ? { color: colour } : null,
      ]}
    >
      {String.fromCodePoint(glyphs[name])}
    </HostText>
  );
}
