import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LAYOUT, RADIUS, SPACE } from '@/constants/spacing';
import { type Tone, wash } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './ui/Icon';
import { Text } from './ui/Text';
import { Touchable, type TouchableProps } from './ui/Touchable';

type Props = TouchableProps & { label?: string; icon?: IconName; tone?: Tone };

const styles = StyleSheet.create({
  target: { minHeight: LAYOUT.touch, minWidth: LAYOUT.touch, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minHeight: 26,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 7,
    borderRadius: RADIUS.round,
  },
  label: { flexShrink: 1 },
});

/** A button as small to the eye as a check-in circle, and as large to the touch. */
export function RowAction({ label, icon, tone = 'accent', ...props }: Props): ReactElement {
  const backgroundColor = wash(useTheme().fill[tone]);
  return (
    <Touchable style={styles.target} {...props}>
      <View style={[styles.pill, { backgroundColor }]}>
        {icon && <Icon name={icon} size={13} ink={tone} />}
        {label ? (
          <Text preset="caption" ink={tone} style={styles.label}>
            {label}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}
