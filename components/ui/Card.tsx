import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACE } from '@/constants/spacing';
import { themedStyles } from '@/hooks/useTheme';

import { Text } from './Text';

export const useCardStyles = themedStyles((theme) => ({
  surface: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.cardBorder,
    backgroundColor: theme.card,
    boxShadow: theme.shadow,
  },
  padded: { padding: SPACE.lg, gap: SPACE.md },
}));

export function Card({ title, style, children, ...props }: ViewProps & { title?: string }): ReactElement {
  const styles = useCardStyles();
  return (
    <View style={[styles.surface, styles.padded, style]} {...props}>
      {title ? (
        <Text preset="subheading" role="heading" aria-level={2}>
          {title}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
