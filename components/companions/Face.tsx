import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import type { Pose } from '@/domain/focus/companions';

export type Posed = { pose: Pose };

export const OUTLINE = '#33263D';

export const PEN = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** Reflects a part about the middle of the drawing. */
export const MIRROR = 'translate(120 0) scale(-1 1)';

/** Where open eyes look. */
const GAZE = { idle: [0, 0], focusing: [0, 2], paused: [1.4, -0.8] } as const;

function Eye({ pose }: Posed): ReactElement {
  if (pose === 'resting' || pose === 'finished') {
    const lid = pose === 'resting' ? 'M-4.5 0Q0 5 4.5 0' : 'M-4.5 2Q0 -5 4.5 2';
    return <Path d={lid} stroke={OUTLINE} strokeWidth={2.2} {...PEN} />;
  }
  const [x, y] = GAZE[pose];
  return (
    <G transform={`translate(${x} ${y})`}>
      <Ellipse rx={3.9} ry={pose === 'focusing' ? 4 : 4.7} fill={OUTLINE} />
      <Circle cx={1.2} cy={-1.6} r={1.4} fill="#FFFFFF" />
      <Circle cx={-1.4} cy={1.7} r={0.7} fill="#FFFFFF" />
    </G>
  );
}

/** Two eyes at height `y`, each `apart` from the middle, over blushing cheeks. */
export function Eyes({ pose, y, apart }: Posed & { y: number; apart: number }): ReactElement {
  return (
    <>
      {[-1, 1].map((side) => (
        <G key={side} transform={`translate(${60 + side * apart} ${y})`}>
          <Ellipse cx={side * 6} cy={8} rx={4.6} ry={2.8} fill="#FB7185" opacity={0.55} />
          <Eye pose={pose} />
        </G>
      ))}
    </>
  );
}

const SMILES = { idle: 'M-4 0Q0 4.4 4 0', focusing: 'M-2.2 1Q0 2.4 2.2 1', paused: 'M-3 1Q1 4 4 0' };

export function Mouth({ pose, y }: Posed & { y: number }): ReactElement {
  return (
    <G transform={`translate(60 ${y})`}>
      {pose === 'finished' ? (
        <>
          <Path d="M-5 0H5Q5 7 0 7T-5 0Z" fill={OUTLINE} />
          <Path d="M-3.2 5.4Q0 2.2 3.2 5.4Q0 8.2 -3.2 5.4Z" fill="#FB7185" />
        </>
      ) : pose === 'resting' ? (
        <Ellipse cy={2} rx={1.7} ry={2} fill={OUTLINE} />
      ) : (
        <Path d={SMILES[pose]} stroke={OUTLINE} strokeWidth={1.7} {...PEN} />
      )}
    </G>
  );
}

/** The transform that tilts a head about its neck at height `y`. */
export const tiltOf = (pose: Pose, y: number): string =>
  `rotate(${{ idle: -4, focusing: 0, paused: 5, resting: -10, finished: 0 }[pose]} 60 ${y})`;
