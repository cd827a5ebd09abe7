import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { radii, spacing } from '@/constants/theme';
import { createUseStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_SIZE = 22;

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress(): void;
  isLoading?: boolean;
  disabled?: boolean;
}

/** An icon above a label. Put two or three in a `Row` with `align="stretch"`. */
export function ActionTile({
  icon,
  label,
  onPress,
  isLoading = false,
  disabled = false,
}: ActionTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={styles.tile}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden size={ICON_SIZE} />
      ) : (
        <Icon name={icon} size={ICON_SIZE} color={disabled ? 'textTertiary' : 'accent'} />
      )}
      <AppText
        variant="smallStrong"
        color={disabled ? 'textTertiary' : 'text'}
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createUseStyles((colors) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
