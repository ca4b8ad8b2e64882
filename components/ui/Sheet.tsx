import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LAYOUT, RADIUS, SPACE } from '@/constants/spacing';
import { wash } from '@/constants/theme';
import { useShowing } from '@/hooks/useShowing';
import { themedStyles } from '@/hooks/useTheme';

import { ANY_ORIENTATION } from './Dialog';
import { DialogHost } from './DialogHost';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

type Props = { title: string; onClose: () => void; children: ReactNode; testID?: string };

const useStyles = themedStyles((theme) => ({
  scrim: { flex: 1, backgroundColor: theme.scrim },
  column: { flex: 1, width: '100%', maxWidth: LAYOUT.column, alignSelf: 'center' },
  sheet: {
    backgroundColor: theme.surface,
    borderTopLeftRadius: RADIUS.dialog,
    borderTopRightRadius: RADIUS.dialog,
  },
  grip: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: SPACE.sm,
    borderRadius: 2,
    backgroundColor: wash(theme.ink.muted, 0.4),
  },
  content: { paddingHorizontal: LAYOUT.gutter, gap: SPACE.sm },
  title: { flex: 1 },
}));

function Grip(): ReactElement {
  return <View style={useStyles().grip} />;
}

/** A bottom sheet, open while it is mounted. It steps aside while another screen, such as the Paywall, is in front. */
export function Sheet({ title, onClose, children, testID }: Props): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  if (!useShowing()) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ANY_ORIENTATION}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <GestureHandlerRootView style={styles.column}>
          <Pressable
            accessible={false}
            focusable={false}
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={onClose}
          />
          <BottomSheet
            enablePanDownToClose
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            topInset={insets.top}
            maxDynamicContentSize={height * 0.85}
            backgroundComponent={null}
            handleComponent={Grip}
            style={styles.sheet}
            onClose={onClose}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View testID={testID} style={[styles.content, { paddingBottom: insets.bottom + SPACE.xl }]}>
                <Row>
                  <Text preset="heading" role="heading" style={styles.title}>
                    {title}
                  </Text>
                  <IconButton icon="x" label={t('common.close')} testID="sheet-close" onPress={onClose} />
                </Row>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
      <DialogHost />
    </Modal>
  );
}
