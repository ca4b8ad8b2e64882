import type { ReactElement } from 'react';

import { LAYOUT, RADIUS, SPACE } from '@/constants/spacing';
import { useClearance } from '@/hooks/useClearance';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { themedStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const useStyles = themedStyles((theme) => ({
  button: {
    position: 'absolute',
    right: LAYOUT.gutter,
    width: LAYOUT.band,
    height: LAYOUT.band,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.fill.accent,
    boxShadow: theme.accentGlow,
  },
}));

/** The floating "+" of a tab. */
export function AddButton({ label, ...props }: TouchableProps & { label: string }): ReactElement {
  const styles = useStyles();
  const { band } = useClearance();
  // Its screen ends at the keyboard, which hides the tab bar.
  const bottom = useKeyboardHeight() > 0 ? SPACE.sm : band;
  return (
    <Touchable aria-label={label} style={[styles.button, { bottom }]} {...props}>
      <Icon name="plus" size={24} ink="onFill" />
    </Touchable>
  );
}
