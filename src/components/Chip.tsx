import type { ReactElement } from 'react';

import { radii, sizes, spacing } from '@/constants/theme';
import { createUseStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipProps extends Pick<TouchableProps, 'onPress' | 'style'> {
  label: string;
  /** Makes the chip a radio button. Without it, the chip is an action. */
  isSelected?: boolean;
}

export function Chip({ label, isSelected, onPress, style }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      <AppText
        variant="captionStrong"
        color={isSelected ? 'accent' : 'textSecondary'}
        align="center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createUseStyles((colors) => ({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget + spacing.xs,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.accentTint },
}));
