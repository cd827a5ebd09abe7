import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/Layout';

interface LoadingFadeProps {
  isLoading: boolean;
  children: ReactNode;
}

/** Fades and disables the previous month's content, which holds the layout until the next loads. */
export function LoadingFade({ isLoading, children }: LoadingFadeProps): ReactElement {
  return (
    <Column gap="md" aria-busy={isLoading} style={isLoading && styles.faded}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  faded: { opacity: 0.4, pointerEvents: 'none' },
});
