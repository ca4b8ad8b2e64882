import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { PEN, type Posed } from './Face';

const SPARKLE = 'M0 -6Q1 -1 6 0Q1 1 0 6Q-1 1 -6 0Q-1 -1 0 -6Z';

/** What floats around a companion: its wave, its snores or its confetti. */
export function Surroundings({ pose }: Posed): ReactElement | null {
  if (pose === 'idle') {
    return <Path d="M12 70q-2 5 1 10M7 68q-3 7 1 14" stroke="#818CF8" strokeWidth={1.6} {...PEN} />;
  }
  if (pose === 'resting') {
    return <Path d="M96 30h6l-6 7h6M105 13h9l-9 10h9" stroke="#818CF8" strokeWidth={2.2} {...PEN} />;
  }
  if (pose !== 'finished') return null;
  return (
    <>
      <G fill="#FBBF24">
        <Path d={SPARKLE} transform="translate(11 30) scale(1.2)" />
        <Path d={SPARKLE} transform="translate(108 19)" />
        <Path d={SPARKLE} transform="translate(111 52) scale(0.7)" />
      </G>
      <Circle cx={16} cy={12} r={2} fill="#F472B6" />
      <Circle cx={7} cy={54} r={2} fill="#34D399" />
      <Path d="M106 35l5 2M9 92l3 -4" stroke="#818CF8" strokeWidth={2.6} {...PEN} />
    </>
  );
}
