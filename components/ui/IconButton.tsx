import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LAYOUT, RADIUS } from '@/constants/spacing';
import type { Ink } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Props = TouchableProps & { icon: IconName; label: string; ink?: Ink; bare?: boolean };

const useStyles = themedStyles((theme) => ({
  target: { width: LAYOUT.touch, height: LAYOUT.touch, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.surface,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

/** A bordered circle, or with `bare` the icon alone. */
export function IconButton({ icon, label, ink, bare, style, ...props }: Props): ReactElement {
  const styles = useStyles();
  const glyph = <Icon name={icon} ink={ink ?? (bare ? 'muted' : 'text')} />;
  return (
    <Touchable aria-label={label} style={[styles.target, style]} {...props}>
      {bare ? glyph : <View style={styles.circle}>{glyph}</View>}
    </Touchable>
  );
}
