import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/spacing';
import { themedStyles } from '@/hooks/useTheme';

import { Text } from './ui/Text';

export type Figure = { label: string; value: string; testID?: string };

const useStyles = themedStyles((theme) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '26%',
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.input,
    backgroundColor: theme.raised,
  },
}));

/** A row of values over their names, which wraps where they do not fit. */
export function Figures({ figures }: { figures: readonly Figure[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, testID }) => (
        <View key={label} accessible style={styles.figure}>
          <Text preset="strong" centred testID={testID}>
            {value}
          </Text>
          <Text preset="caption" ink="muted" centred>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
