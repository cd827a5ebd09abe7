import { NavigationContainer } from '@react-navigation/native';
import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { createQueryClient } from '@/api/queryClient';
import { createPersistOptions } from '@/api/queryPersistence';
import type { Session } from '@/api/types';
import { ConfirmationDialog } from '@/components/ConfirmationDialog';
import { createNavigationTheme } from '@/constants/libraryThemes';
import { SessionContext } from '@/features/auth/useAccount';
import { useLiveUpdates } from '@/features/liveUpdates/useLiveUpdates';
import { useTheme } from '@/hooks/useTheme';
import { useSessionStore } from '@/store/session';

import { DriverNavigator } from './DriverNavigator';
import { OperatorNavigator } from './OperatorNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

/** The portal host is inside the container so that sheets can use navigation and queries. */
function NavigationRoot({ children }: { children: ReactNode }): ReactElement {
  const theme = useTheme();
  return (
    <NavigationContainer theme={createNavigationTheme(theme)} documentTitle={{ enabled: false }}>
      <Portal.Host>
        {children}
        <ConfirmationDialog />
      </Portal.Host>
    </NavigationContainer>
  );
}

function RoleNavigator({ session }: { session: Session }): ReactElement | null {
  useLiveUpdates(session.token);
  // The first render waits for the persisted cache, so a known screen never shows a skeleton.
  if (useIsRestoring()) {
    return null;
  }
  return (
    <NavigationRoot>
      {session.account.role === 'operator' ? <OperatorNavigator /> : <DriverNavigator />}
    </NavigationRoot>
  );
}

/** Each session has a query client of its own, so no response can reach a later account. */
function SignedInRoot({ session }: { session: Session }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(session));
  return (
    <SessionContext value={session}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <RoleNavigator session={session} />
      </PersistQueryClientProvider>
    </SessionContext>
  );
}

export function RootNavigator(): ReactElement {
  const session = useSessionStore((state) => state.session);
  return session ? (
    <SignedInRoot key={session.token} session={session} />
  ) : (
    <NavigationRoot>
      <SignedOutNavigator />
    </NavigationRoot>
  );
}
