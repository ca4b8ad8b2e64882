import { type ReactElement, useState } from 'react';
import { Animated, View } from 'react-native';

import { LAYOUT, SPACE } from '@/constants/spacing';
import { themedStyles } from '@/hooks/useTheme';

import { useSpring } from './motion';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<V> = {
  options: readonly { value: V; label: string; testID?: string }[];
  value: V;
  onChange: (value: V) => void;
};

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
    top: SPACE.xs,
    bottom: SPACE.xs,
    borderRadius: 10,
    backgroundColor: theme.fill.accent,
  },
}));

export function Switcher<V extends string>({ options, value, onChange }: Props<V>): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const chosen = options.findIndex((option) => option.value === value);
  const position = useSpring(chosen);
  // Until it is measured, the thumb is placed by share of the track.
  const place = width
    ? { left: 0, transform: [{ translateX: Animated.multiply(position, width / options.length) }] }
    : { left: `${(100 * chosen) / options.length}%` as const };
  return (
    <View style={styles.track}>
      <View
        role="tablist"
        style={styles.options}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <Animated.View style={[styles.thumb, { width: `${100 / options.length}%` }, place]} />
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
            >
              {option.label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
