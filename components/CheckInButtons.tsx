import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LAYOUT, RADIUS } from '@/constants/spacing';
import { wash } from '@/constants/theme';
import type { CheckInResult } from '@/domain/entities/plans';
import type { Occurrence, OccurrenceRef } from '@/domain/plans/occurrences';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { toggleCheckIn } from '@/stores/checkIns';

import { Icon } from './ui/Icon';
import { PopIn } from './ui/PopIn';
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

type Props = OccurrenceRef & { result: CheckInResult; checked: boolean; label: string };

function CheckInButton({ planId, occurrenceDate, result, checked, label }: Props): ReactElement {
  const styles = useStyles();
  const { icon, tone } = LOOKS[result];
  const colour = useTheme().fill[tone];
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      testID={`check-in-${result}`}
      anchor={result === 'completed' ? 'checkIn' : undefined}
      feel={result === 'completed' && !checked ? 'success' : 'light'}
      style={styles.target}
      onPress={() => toggleCheckIn({ planId, occurrenceDate }, result)}
    >
      <View style={[styles.circle, checked && { borderColor: colour }]}>
        <PopIn shown={checked} style={[styles.fill, { backgroundColor: colour }]} />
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
  const { planId, occurrenceDate } = occurrence;
  const title = name ?? occurrence.title;
  const button = (result: CheckInResult, checked: boolean): ReactElement => (
    <CheckInButton
      {...{ planId, occurrenceDate, result, checked }}
      label={t(`checkIn.label.${result}`, { title })}
    />
  );
  return (
    <>
      {button('failed', occurrence.result === 'failed')}
      {button('completed', occurrence.result === 'completed')}
    </>
  );
}
