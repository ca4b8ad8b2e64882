import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, Path, Pattern, Rect } from 'react-native-svg';

import { gradientStyle } from '@/components/ui/Glow';
import type { Paper } from '@/domain/memos/papers';
import { useTheme } from '@/hooks/useTheme';

import { MOTIFS } from './motifs';

type Props = { paper: Paper; scale?: number; groundOnly?: boolean };

/** Fills its parent with a paper. */
export function PaperArt({ paper, scale = 1, groundOnly }: Props): ReactElement {
  const id = `motif${useId().replace(/\W/g, '')}`;
  const [top, bottom, ...inks] = paper.colours[useTheme().scheme];
  const motif = groundOnly ? undefined : MOTIFS[paper.id];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, gradientStyle(`linear-gradient(${top}, ${bottom})`)]}>
      {motif && (
        <Svg width="100%" height="100%">
          <Defs>
            <Pattern
              id={id}
              patternUnits="userSpaceOnUse"
              width={motif.width * scale}
              height={motif.height * scale}
            >
              <G transform={`scale(${scale})`}>
                {motif.shapes.map(({ colour, line, ...shape }, index) => (
                  <Path
                    key={index}
                    fill={line ? 'none' : inks[colour]}
                    stroke={line ? inks[colour] : 'none'}
                    strokeWidth={line}
                    strokeLinecap="round"
                    {...shape}
                  />
                ))}
              </G>
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${id})`} />
        </Svg>
      )}
    </View>
  );
}
