import type { ReactElement } from 'react';

import { sizes } from '@/constants/theme';
import { createUseStyles } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  variant?: 'outlined' | 'primary' | 'plain';
  disabled?: boolean;
}

export function IconButton({
  icon,
  variant = 'outlined',
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const isPrimary = variant === 'primary';
  return (
    <Touchable style={[styles.base, styles[variant], props.disabled && styles.disabled]} {...props}>
      <Icon name={icon} size={isPrimary ? 24 : 20} color={isPrimary ? 'onPrimary' : 'text'} />
    </Touchable>
  );
}

const useStyles = createUseStyles((colors) => ({
  base: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.primary },
  plain: {},
  disabled: { opacity: 0.4 },
}));
