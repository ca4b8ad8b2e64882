import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import { LAYOUT, RADIUS } from '@/constants/spacing';
import { wash } from '@/constants/theme';
import type { CheckInResult } from '@/domain/entities/plans';
import type { Occurrence } from '@/domain/plans/occurrences';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { toggleCheckIn } from '@/stores/checkIns';

import { Icon } from './ui/Icon';
import { useSpring } from './ui/motion';
import { Touchable } from './ui/Touchable';

const LOOKS = { completed: { icon: 'check', tone: 'green' }, failed: { icon: 'x', tone: 'red' } } as const;

const useStyles = themedStyles((theme) => ({
  target: { width: LAYOUT.touch, height: LAYOUT.touch, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 26,
    height: 26,
    borderRadius: RADIUS.round,
    borderWidth: 1.5,
    borderColor: wash(theme.ink.muted, 0.55),
    alignItems: 'center',
    justifyContent: 'center',
  },
  fill: { ...StyleSheet.absoluteFill, margin: -1, borderRadius: RADIUS.round },
}));

type Props = { occurrence: Occurrence; result: CheckInResult; label: string };

function CheckInButton({ occurrence, result, label }: Props): ReactElement {
  const styles = useStyles();
  const { icon, tone } = LOOKS[result];
  const colour = useTheme().fill[tone];
  const checked = occurrence.result === result;
  const scale = useSpring(checked ? 1 : 0.6);
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      testID={`check-in-${result}`}
      anchor={result === 'completed' ? 'checkIn' : undefined}
      feel={result === 'completed' && !checked ? 'success' : 'light'}
      style={styles.target}
      onPress={() => toggleCheckIn(occurrence, result)}
    >
      <View style={[styles.circle, checked && { borderColor: colour }]}>
        {checked && (
          <Animated.View style={[styles.fill, { backgroundColor: colour, transform: [{ scale }] }]} />
        )}
        <Icon name={icon} size={14} ink={checked ? 'onFill' : 'muted'} />
      </View>
    </Touchable>
  );
}

/** ✗ and ✓, to be placed in a row. `name` is what a screen reader calls the occurrence. */
export function CheckInButtons({
  occurrence,
  name,
}: {
  occurrence: Occurrence;
  name?: string;
}): ReactElement {
  const { t } = useTranslation();
  const title = name ?? occurrence.title;
  return (
    <>
      <CheckInButton occurrence={occurrence} result="failed" label={t('checkIn.label.failed', { title })} />
      <CheckInButton
        occurrence={occurrence}
        result="completed"
        label={t('checkIn.label.completed', { title })}
      />
    </>
  );
}
