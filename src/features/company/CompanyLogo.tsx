import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { Avatar } from '@/components/IconTile';
import { lightTheme, radii, spacing } from '@/constants/theme';
import { createUseStyles } from '@/hooks/useTheme';

const LOGO_SIZE = 64;

/** The logo, or the company's initials while there is none. */
export function CompanyLogo({ name, uri }: { name: string; uri?: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!uri) {
    return <Avatar name={name} size={LOGO_SIZE} />;
  }
  return (
    <View accessible role="img" aria-label={t('company.logo.label')} style={styles.frame}>
      <Image aria-hidden source={{ uri }} resizeMode="contain" style={styles.image} />
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  frame: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    padding: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    // A transparent logo is drawn for paper, so it needs a light background in either theme.
    backgroundColor: lightTheme.colors.surface,
  },
  image: { width: '100%', height: '100%' },
}));
