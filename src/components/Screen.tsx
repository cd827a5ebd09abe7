import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useRefresh } from '@/hooks/useRefresh';
import { createUseStyles } from '@/hooks/useTheme';
import { useIsOnline } from '@/store/connectivity';

import { DoubleTapGuard } from './DoubleTapGuard';
import { OfflineBanner } from './OfflineBanner';
import { RefreshFailureBanner } from './RefreshFailureBanner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenProps extends ScreenHeaderProps {
  /** When the data on screen was loaded, for the offline banner. */
  dataUpdatedAt?: number;
  /** Filters or a search field that stay below the header while the content scrolls. */
  toolbar?: ReactNode;
  /** The main action. It stays above the home indicator and the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  dataUpdatedAt,
  toolbar,
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <ScreenHeader {...headerProps} />
        {isOnline ? <RefreshFailureBanner /> : <OfflineBanner dataUpdatedAt={dataUpdatedAt} />}
        {toolbar}
      </View>
      {children}
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
            <DoubleTapGuard>{footer}</DoubleTapGuard>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

interface ScrollContentProps {
  /** Enables pull to refresh. */
  refetch?(): Promise<unknown>;
  children: ReactNode;
}

/** The scrolling body of a `Screen`. */
export function ScrollContent({ refetch, children }: ScrollContentProps): ReactElement {
  const styles = useStyles();
  const refresh = useRefresh(refetch);
  const bottomInset = useBottomInset();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refetch && <RefreshControl {...refresh} />}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.lg }]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createUseStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
