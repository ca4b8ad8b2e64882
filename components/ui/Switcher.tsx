import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { LAYOUT, SPACE } from '@/constants/spacing';
import { themedStyles } from '@/hooks/useTheme';

import { Glide } from './Glide';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<V> = {
  options: readonly { value: V; label: string; testID?: string }[];
  value: V;
  onChange: (value: V) => void;
};

// Large text would otherwise break in the middle of a word.
const SHRINK_TO_FIT = Platform.OS !== 'web' && { numberOfLines: 1, adjustsFontSizeToFit: true };

const useStyles = themedStyles((theme) => ({
  track: {
    borderRadius: 14,
    paddingHorizontal: SPACE.xs,
    backgroundColor: theme.scheme === 'dark' ? theme.raised : theme.border,
  },
  options: { flexDirection: 'row' },
  option: { flex: 1, minHeight: LAYOUT.touch, padding: SPACE.xs, justifyContent: 'center' },
  thumb: {
    position: 'absolute',
    left: 0,
    top: SPACE.xs,
    bottom: SPACE.xs,
    borderRadius: 10,
    backgroundColor: theme.fill.accent,
  },
}));

export function Switcher<V extends string>({ options, value, onChange }: Props<V>): ReactElement {
  const styles = useStyles();
  const chosen = options.findIndex((option) => option.value === value);
  return (
    <View style={styles.track}>
      <View role="tablist" style={styles.options}>
        <Glide place={chosen} style={[styles.thumb, { width: `${100 / options.length}%` }]} />
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={option.value === value}
            testID={option.testID}
            style={styles.option}
            onPress={() => onChange(option.value)}
          >
            <Text
              preset="label"
              ink={option.value === value ? 'onFill' : 'muted'}
              centred
              maxFontSizeMultiplier={1.4}
              {...SHRINK_TO_FIT}
            >
              {option.label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
