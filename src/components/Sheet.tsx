import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Keyboard, ScrollView, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@/constants/theme';
import { createUseStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Layout';

const SLIDE_DISTANCE = 80;
const SLIDE_DURATION_MS = 180;

export interface SheetProps {
  title: string;
  onDismiss(): void;
  /** Fills the screen, for children that include their own scrolling list. */
  hasList?: boolean;
  /**
   * A sheet renders in a portal, which receives props one render late. A text field's state must
   * therefore live inside these children, not in the component that opens the sheet.
   */
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. Android's back button dismisses it. */
export function Sheet(props: SheetProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <SheetModal {...props} />
    </Portal>
  );
}

function SheetModal({ title, onDismiss, hasList = false, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));
  const maxHeight = height - insets.top - spacing.xxl;

  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [translateY]);

  return (
    <Modal
      visible
      onDismiss={onDismiss}
      overlayAccessibilityLabel={t('common.dismiss')}
      style={styles.wrapper}
    >
      <Animated.View
        role="dialog"
        aria-label={title}
        style={[
          styles.sheet,
          hasList ? { height: maxHeight } : { maxHeight },
          { paddingBottom: keyboardHeight, transform: [{ translateY }] },
        ]}
      >
        <Row style={styles.header}>
          <AppText role="heading" aria-level={2} variant="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" accessibilityLabel={t('common.close')} onPress={onDismiss} />
        </Row>
        {hasList ? (
          children
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: (keyboardHeight ? 0 : insets.bottom) + spacing.lg },
            ]}
          >
            {children}
          </ScrollView>
        )}
      </Animated.View>
    </Modal>
  );
}

const useStyles = createUseStyles((colors) => ({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    backgroundColor: colors.background,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  header: { padding: spacing.lg, paddingBottom: spacing.md },
  title: { flex: 1, paddingLeft: spacing.xs },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
}));
