import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { LAYOUT, RADIUS, SPACE } from '@/constants/spacing';
import { wash } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/useTheme';

import type { Entry } from './entries';
import { type Fit, LARGEST_BLOCK_TEXT } from './grid';

type Props = { entry: Entry; fit?: Fit; lines?: number; style?: StyleProp<ViewStyle> };

const useStyles = themedStyles(() => ({
  block: {
    minHeight: LAYOUT.touch,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.input,
    borderLeftWidth: 4,
    overflow: 'hidden',
  },
  narrow: { paddingHorizontal: 1, borderRadius: RADIUS.chip, borderLeftWidth: 2 },
  small: { fontSize: 10, lineHeight: 12 },
  detail: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  struck: { textDecorationLine: 'line-through' },
}));

export function EntryBlock({ entry, fit = 'all', lines = 1, style }: Props): ReactElement {
  const styles = useStyles();
  const narrow = fit === 'sign' || fit === 'title';
  const colour = useTheme().fill[entry.tone];
  const look = [
    styles.block,
    narrow && styles.narrow,
    { borderLeftColor: colour, backgroundColor: wash(colour, 0.14) },
    style,
  ];
  const icon = entry.icon && <Icon name={entry.icon} size={12} ink={entry.tone} />;
  const content = (
    <>
      {narrow && !entry.struck && icon}
      <Text
        preset={narrow ? 'caption' : 'label'}
        numberOfLines={lines}
        maxFontSizeMultiplier={LARGEST_BLOCK_TEXT}
        style={[narrow && styles.small, entry.struck && styles.struck]}
      >
        {fit === 'sign' ? [...entry.title][0] : entry.title}
      </Text>
      {!narrow && (
        <View style={styles.detail}>
          {icon}
          <Text preset="caption" ink="muted" numberOfLines={1} maxFontSizeMultiplier={LARGEST_BLOCK_TEXT}>
            {(fit === 'start' && entry.start) || entry.detail}
          </Text>
        </View>
      )}
    </>
  );
  const label = [entry.title, entry.detail, entry.state].filter(Boolean).join(', ');
  return entry.open ? (
    <Touchable aria-label={label} testID={entry.testID} style={look} onPress={entry.open}>
      {content}
    </Touchable>
  ) : (
    <View testID={entry.testID} style={look}>
      {content}
    </View>
  );
}
