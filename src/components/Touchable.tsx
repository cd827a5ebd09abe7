import type { ReactElement, ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useTheme } from '@/hooks/useTheme';

export interface TouchableProps extends AccessibilityProps {
  onPress(): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  /** Its text is the accessibility label unless `accessibilityLabel` is set. */
  children: ReactNode;
}

export function Touchable({ role = 'button', children, ...props }: TouchableProps): ReactElement {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      borderless
      role={role}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
