import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { radii, sizes, spacing, type ColorName } from '@/constants/theme';
import { createUseStyles, useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const labelColors = {
  primary: 'onPrimary',
  destructive: 'onPrimary',
  outlined: 'text',
  text: 'accent',
  destructiveText: 'error',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof labelColors;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's Button, it wraps a long label, so an amount in the label is never truncated. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  disabled = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = disabled ? 'textTertiary' : labelColors[variant];
  const isTextOnly = variant === 'text' || variant === 'destructiveText';

  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.base,
        isCompact && styles.compact,
        isTextOnly ? styles.textOnly : styles[disabled ? 'disabled' : variant],
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden size={18} color={colors[labelColor]} />
      ) : (
        icon && <Icon name={icon} size={isTextOnly ? 18 : 20} color={labelColor} />
      )}
      <AppText
        variant={isTextOnly ? 'detailStrong' : 'subheading'}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createUseStyles((colors) => ({
  base: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radii.input },
  primary: { backgroundColor: colors.primary },
  destructive: { backgroundColor: colors.destructive },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  disabled: { backgroundColor: colors.mutedSurface, borderWidth: 1, borderColor: colors.border },
  textOnly: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input,
  },
  label: { flexShrink: 1 },
}));
