import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { Arms } from './Arms';
import { Eyes, MIRROR, PEN, type Posed, tiltOf } from './Face';

const FEATHERS = '#A78BFA';
const DARK_FEATHERS = '#805CE8';
const DOWN = '#F7F2FF';
const BEAK = '#FBBF24';

const TUFT = 'M29 42Q22 30 24 17Q30 20 33 24Q33 20 34 17Q44 22 50 28Z';
const FOOT = 'M45 109v3.500M49.5 109v4M54 109v3.5';

function Spectacles(): ReactElement {
  return (
    <G stroke="#D9920B" strokeWidth={1.8} {...PEN}>
      <Circle cx={46} cy={55} r={10.5} />
      <Circle cx={74} cy={55} r={10.5} />
      <Path d="M56.5 53Q60 50.5 63.5 53M35.5 53L26 50M84.5 53L94 50" />
    </G>
  );
}

function Nightcap(): ReactElement {
  return (
    <>
      <Path d="M38 31Q40 10 62 9Q80 9 88 22L80 22L82 31Z" fill="#6366F1" />
      <Path d="M38 31Q60 23 82 31" stroke="#C7D2FE" strokeWidth={6} {...PEN} />
      <Circle cx={90} cy={24} r={4.5} fill="#FDE68A" />
    </>
  );
}

export function Owl({ pose }: Posed): ReactElement {
  return (
    <>
      <Ellipse cx={60} cy={82} rx={30} ry={28} fill={FEATHERS} />
      <Ellipse cx={60} cy={92} rx={19} ry={17} fill="#E6DCFF" />
      <Path
        d="M49 89q3 4 6 0M57 89q3 4 6 0M65 89q3 4 6 0M53 97q3 4 6 0M61 97q3 4 6 0"
        stroke={FEATHERS}
        strokeWidth={1.6}
        {...PEN}
      />
      <G stroke={BEAK} strokeWidth={4} {...PEN}>
        <Path d={FOOT} />
        <Path d={FOOT} transform={MIRROR} />
      </G>
      <G transform={tiltOf(pose, 72)}>
        <Path d={TUFT} fill={DARK_FEATHERS} />
        <Path d={TUFT} fill={DARK_FEATHERS} transform={MIRROR} />
        <Path d="M60 23Q96 23 96 55Q96 80 60 80T24 55Q24 23 60 23Z" fill={FEATHERS} />
        <Path d="M60 44Q54 35 44 36Q29 39 29 56Q30 75 60 75T91 56Q91 39 76 36Q66 35 60 44Z" fill={DOWN} />
        <Path d="M55 30l1 3M60 30v5M65 30l-1 3" stroke={DARK_FEATHERS} strokeWidth={1.8} {...PEN} />
        <G transform="translate(-9 -8) scale(1.15)">
          <Eyes pose={pose} y={54} apart={12.2} />
        </G>
        {pose === 'finished' && <Ellipse cx={60} cy={66.5} rx={3.6} ry={4.4} fill="#E1567A" />}
        <Path d="M55 61Q60 57 65 61Q63 66 60 68Q57 66 55 61Z" fill={BEAK} />
        {pose === 'focusing' && <Spectacles />}
        {pose === 'resting' && <Nightcap />}
      </G>
      <Arms pose={pose} colour={DARK_FEATHERS} width={12} />
    </>
  );
}
