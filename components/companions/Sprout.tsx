import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { Arms } from './Arms';
import { Eyes, MIRROR, Mouth, PEN, type Posed, tiltOf } from './Face';

const STEM = '#2FA866';

/** The leaves droop for a nap, and spread to make room for the flower. */
const LEAF_ANGLES = { idle: 0, focusing: 10, paused: -8, resting: -26, finished: -18 };

function Leaf({ pose }: Posed): ReactElement {
  return (
    <G transform={`rotate(${LEAF_ANGLES[pose]} 60 26)`}>
      <Path d="M60 26Q38 30 32 11Q55 5 60 26Z" fill="#45C67F" />
      <Path d="M58 24.500Q50 18 41 15" stroke="#C9F5D3" strokeWidth={1.4} {...PEN} />
    </G>
  );
}

function Flower(): ReactElement {
  return (
    <G transform="translate(60 14)">
      {[0, 72, 144, 216, 288].map((angle) => (
        <Ellipse key={angle} cy={-6.5} rx={4.6} ry={5.6} fill="#F9A8D4" transform={`rotate(${angle})`} />
      ))}
      <Circle r={4} fill="#FBBF24" />
    </G>
  );
}

export function Sprout({ pose }: Posed): ReactElement {
  return (
    <>
      <G transform={tiltOf(pose, 80)}>
        <Path d="M60 38V24" stroke={STEM} strokeWidth={3.4} {...PEN} />
        <Leaf pose={pose} />
        <G transform={MIRROR}>
          <Leaf pose={pose} />
        </G>
        {pose === 'finished' && <Flower />}
        <Path d="M60 33Q65 37 74 40Q92 47 92 65Q92 87 60 87T28 65Q28 47 46 40Q55 37 60 33Z" fill="#B4EB9B" />
        <Path d="M36 54Q39 48 46 45.5" stroke="#EDFCE0" strokeWidth={3} {...PEN} />
        <Eyes pose={pose} y={61} apart={13} />
        <Mouth pose={pose} y={68} />
      </G>
      <Path d="M36 88H84L80 107Q79 113 72 113H48Q41 113 40 107Z" fill="#DD7A55" />
      <Path d="M44 102l5.3 -4l5.3 4l5.4 -4l5.4 4l5.3 -4l5.3 4" stroke="#FFE3CF" strokeWidth={2} {...PEN} />
      <Rect x={31} y={81} width={58} height={11} rx={5} fill="#EE9670" />
      <Arms pose={pose} colour="#6FCF83" width={8} />
    </>
  );
}
