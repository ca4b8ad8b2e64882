import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/spacing';
import { wash } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

const useStyles = themedStyles((theme) => ({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: theme.border,
  },
  selected: { borderColor: theme.fill.accent, backgroundColor: wash(theme.fill.accent) },
  label: { flexShrink: 1 },
}));

type Props = TouchableProps & { label: string; selected: boolean };

/** One choice in a row of them, with its picture over its name. */
export function PictureChoice({ label, selected, style, children, ...props }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      style={[styles.tile, selected && styles.selected, style]}
      {...props}
    >
      {children}
      <Row gap="xs">
        {selected && <Icon name="check" size={14} ink="accent" />}
        <Text
          preset="label"
          ink={selected ? 'accent' : 'text'}
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}
