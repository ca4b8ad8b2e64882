import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/spacing';
import { type Tone, wash } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = { label: string; tone?: Tone; icon?: IconName };

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACE.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});

/** A small outlined fact. It cannot be tapped; a choice is a Pill. */
export function Chip({ label, tone, icon }: Props): ReactElement {
  const theme = useTheme();
  const ink = tone ?? 'muted';
  return (
    <View style={[styles.chip, { borderColor: wash(tone ? theme.fill[tone] : theme.ink.muted, 0.4) }]}>
      {icon && <Icon name={icon} size={12} ink={ink} />}
      <Text preset="chip" ink={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}
