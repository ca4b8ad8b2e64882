import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { LAYOUT, RADIUS, SPACE } from '@/constants/spacing';
import { type Ink, wash } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const INKS = {
  primary: 'onFill',
  secondary: 'text',
  danger: 'red',
  dashed: 'accent',
  plain: 'accent',
} satisfies Record<string, Ink>;

type Props = TouchableProps & {
  label: string;
  kind?: keyof typeof INKS;
  icon?: IconName;
  busy?: boolean;
  small?: boolean;
  /** For a button in a bar, which has to leave room for its neighbours. */
  maxFontSizeMultiplier?: number;
};

const useStyles = themedStyles((theme) => ({
  button: {
    minHeight: 50,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: 'transparent',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
  small: { minHeight: LAYOUT.touch, minWidth: LAYOUT.touch, paddingHorizontal: SPACE.md, borderRadius: 14 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: theme.fill.accent, boxShadow: theme.accentGlow },
  secondary: { backgroundColor: theme.raised, borderColor: theme.border },
  danger: { backgroundColor: wash(theme.fill.red), borderColor: wash(theme.fill.red, 0.3) },
  dashed: { borderStyle: 'dashed', borderColor: wash(theme.fill.accent, 0.5) },
  plain: {},
}));

export function Button({
  label,
  kind = 'primary',
  icon,
  busy,
  small,
  maxFontSizeMultiplier = 2,
  style,
  disabled,
  ...props
}: Props): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const ink = INKS[kind];
  return (
    <Touchable
      style={[styles.button, styles[kind], small && styles.small, style]}
      disabled={disabled || busy}
      aria-busy={busy}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={theme.ink[ink]} />
      ) : (
        icon && <Icon name={icon} ink={ink} />
      )}
      <Text
        preset={small ? 'label' : 'strong'}
        ink={ink}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        centred
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}
