import { createContext, type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ScrollBody } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { LAYOUT, RADIUS } from '@/constants/spacing';
import { wash } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

type Props = { icon: IconName; title: string; line?: string; children: ReactNode };

/** Lets the pattern pad keep the page still under a finger. */
export const HoldScroll = createContext<(held: boolean) => void>(() => undefined);

const useStyles = themedStyles((theme) => ({
  card: { width: '100%', maxWidth: 420, alignSelf: 'center' },
  badge: {
    width: LAYOUT.touch,
    height: LAYOUT.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: wash(theme.fill.accent, 0.35),
    backgroundColor: wash(theme.fill.accent),
  },
  title: { flexShrink: 1 },
}));

/** One step of setting or passing the lock. It is short and sits at the top, clear of the keyboard. */
export function LockPanel({ icon, title, line, children }: Props): ReactElement {
  const styles = useStyles();
  const [held, setHeld] = useState(false);
  return (
    <ScrollBody scrollEnabled={!held} alwaysBounceVertical={false}>
      <Card style={styles.card}>
        <Row gap="md" wrap>
          <View style={styles.badge}>
            <Icon name={icon} size={20} ink="accent" />
          </View>
          <Text preset="heading" role="heading" aria-level={2} aria-live="polite" style={styles.title}>
            {title}
          </Text>
        </Row>
        {line ? (
          <Text preset="small" ink="muted">
            {line}
          </Text>
        ) : null}
        <HoldScroll value={setHeld}>{children}</HoldScroll>
      </Card>
    </ScrollBody>
  );
}
