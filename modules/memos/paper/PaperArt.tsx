import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Pattern, Rect, Stop } from 'react-native-svg';

import type { Paper } from '@/domain/memos/papers';
import { useTheme } from '@/hooks/useTheme';

import { MOTIFS } from './motifs';

type Props = { paper: Paper; scale?: number; groundOnly?: boolean };

/** Fills its parent with a paper. */
export function PaperArt({ paper, scale = 1, groundOnly }: Props): ReactElement {
  const id = useId().replace(/\W/g, '');
  const [top, bottom, ...inks] = paper.colours[useTheme().scheme];
  const motif = groundOnly ? undefined : MOTIFS[paper.id];
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={`ground${id}`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={top} />
          <Stop offset="1" stopColor={bottom} />
        </LinearGradient>
        {motif && (
          <Pattern
            id={`motif${id}`}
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
        )}
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#ground${id})`} />
      {motif && <Rect width="100%" height="100%" fill={`url(#motif${id})`} />}
    </Svg>
  );
}
