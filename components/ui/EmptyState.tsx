import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/spacing';
import { wash } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = { icon: IconName; title: string; line: string; children?: ReactNode };

const useStyles = themedStyles((theme) => ({
  box: {
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xxl,
    paddingVertical: SPACE.huge,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: wash(theme.ink.muted, 0.35),
  },
  drawing: { width: 132, height: 96, alignItems: 'center', justifyContent: 'center', marginBottom: SPACE.sm },
  sheet: {
    position: 'absolute',
    width: 68,
    height: 84,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: wash(theme.fill.accent, 0.35),
    backgroundColor: wash(theme.fill.accent),
  },
  left: { transform: [{ translateX: -26 }, { rotate: '-12deg' }, { scale: 0.88 }] },
  right: { transform: [{ translateX: 26 }, { rotate: '12deg' }, { scale: 0.88 }] },
  front: {
    backgroundColor: theme.surface,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    boxShadow: theme.accentGlow,
  },
  rule: { width: 36, height: 4, borderRadius: 2, backgroundColor: wash(theme.fill.accent, 0.3) },
  shortRule: { width: 22 },
  action: { marginTop: SPACE.sm },
}));

/** The children are the button that fills the emptiness. */
export function EmptyState({ icon, title, line, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <View style={styles.drawing}>
        <View style={[styles.sheet, styles.left]} />
        <View style={[styles.sheet, styles.right]} />
        <View style={[styles.sheet, styles.front]}>
          <Icon name={icon} size={26} ink="accent" />
          <View style={styles.rule} />
          <View style={[styles.rule, styles.shortRule]} />
        </View>
      </View>
      <Text preset="subheading" centred>
        {title}
      </Text>
      <Text preset="small" ink="muted" centred>
        {line}
      </Text>
      {children ? <View style={styles.action}>{children}</View> : null}
    </View>
  );
}
