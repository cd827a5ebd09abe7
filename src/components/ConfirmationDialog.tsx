import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { radii, spacing } from '@/constants/theme';
import { resolveConfirmation, useConfirmationStore } from '@/store/confirmation';

import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Layout';

const MAX_HEIGHT_RATIO = 0.85;

/** Displays the request of `requestConfirmation`. */
export function ConfirmationDialog(): ReactElement | null {
  const { t } = useTranslation();
  // On iOS, Paper would resolve a percentage against the dialog's own content and clip it.
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const confirmation = useConfirmationStore((state) => state.confirmation);
  if (!confirmation) {
    return null;
  }

  const { title, message, confirmLabel, cancelLabel, isDestructive } = confirmation;
  return (
    <Portal>
      <Dialog
        visible
        onDismiss={() => resolveConfirmation(false)}
        style={[styles.dialog, { maxHeight }]}
      >
        <View role="alertdialog" aria-label={title} style={styles.container}>
          <ScrollView contentContainerStyle={styles.content}>
            <AppText role="heading" aria-level={2} variant="heading">
              {title}
            </AppText>
            <AppText color="textSecondary">{message}</AppText>
            <Column gap="sm" style={styles.buttons}>
              <Button
                variant={isDestructive ? 'destructive' : 'primary'}
                label={confirmLabel}
                onPress={() => resolveConfirmation(true)}
              />
              {cancelLabel !== null && (
                <Button
                  variant="outlined"
                  label={cancelLabel ?? t('common.back')}
                  onPress={() => resolveConfirmation(false)}
                />
              )}
            </Column>
          </ScrollView>
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radii.card },
  container: { flexShrink: 1 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  buttons: { marginTop: spacing.md },
});
