import type { ReactElement } from 'react';
import { View } from 'react-native';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { LAYOUT, RADIUS, SPACE } from '@/constants/spacing';
import { useClearance } from '@/hooks/useClearance';
import { themedStyles } from '@/hooks/useTheme';
import { hideToast, type ToastContent } from '@/services/toast';

import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

const useStyles = themedStyles((theme) => ({
  frame: {
    width: '100%',
    maxWidth: LAYOUT.column,
    paddingLeft: LAYOUT.gutter,
    paddingRight: LAYOUT.gutter + LAYOUT.band + SPACE.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: LAYOUT.band,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.surface,
    boxShadow: theme.shadow,
  },
  message: { flex: 1, paddingVertical: SPACE.sm },
}));

function Message({ message, failed, action }: ToastContent): ReactElement {
  const styles = useStyles();
  const act = (): void => {
    hideToast();
    action?.onPress();
  };
  return (
    <View style={styles.frame}>
      <Row role="alert" aria-live="polite" testID="toast" style={styles.toast}>
        {failed && <Icon name="alert-circle" ink="red" />}
        <Text preset="small" numberOfLines={failed ? undefined : 2} style={styles.message}>
          {message}
        </Text>
        {action && <Button kind="plain" small label={action.label} testID="toast-action" onPress={act} />}
      </Row>
    </View>
  );
}

const CONFIG: ToastConfig = {
  message: ({ props, isVisible }: ToastConfigParams<ToastContent>) =>
    isVisible ? <Message {...props} /> : null,
};

/** Toasts sit in the band above the tab bar, beside "+". */
export function ToastHost(): ReactElement {
  const { band } = useClearance();
  return <Toast config={CONFIG} type="message" position="bottom" bottomOffset={band} swipeable={false} />;
}
