import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export const DOUBLE_TAP_WINDOW_MS = 400;

/**
 * Ignores touches on `children` just after their screen appears. Every screen has its main button
 * in the same position, so the second tap of a double tap would record a payment or finish a trip.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const [isBlocking, setIsBlocking] = useState(true);

  useFocusEffect(
    useCallback(() => {
      const timeout = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_WINDOW_MS);
      return () => {
        clearTimeout(timeout);
        setIsBlocking(true);
      };
    }, []),
  );

  return <View style={isBlocking && styles.blocking}>{children}</View>;
}

const styles = StyleSheet.create({ blocking: { pointerEvents: 'none' } });
