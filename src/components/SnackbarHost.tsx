import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { radii, spacing, typography } from '@/constants/theme';
import { dismissSnackbar, useSnackbarStore } from '@/store/snackbar';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

const SUCCESS_DURATION_MS = 4_000;
const FAILURE_DURATION_MS = 7_000;
/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 80;

/** Displays the message of `showSuccess` or `showFailure`. */
export function SnackbarHost(): ReactElement | null {
  const message = useSnackbarStore((state) => state.message);
  if (!message) {
    return null;
  }
  const { id, text, isSuccess, action } = message;
  return (
    <Snackbar
      key={id}
      visible
      role="status"
      onDismiss={dismissSnackbar}
      duration={isSuccess ? SUCCESS_DURATION_MS : FAILURE_DURATION_MS}
      action={action && { ...action, labelStyle: typography.detailStrong }}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      <Row>
        <Icon
          name={isSuccess ? 'checkmark-circle' : 'alert-circle'}
          color={isSuccess ? 'summaryGreen' : 'summaryRose'}
        />
        <AppText variant="detail" color="summaryText" style={styles.text}>
          {text}
        </AppText>
      </Row>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET },
  snackbar: { marginHorizontal: spacing.lg, borderRadius: radii.button },
  text: { flex: 1 },
});
