import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { createUseStyles } from '@/hooks/useTheme';
import { addMonths } from '@/utils/dates';

import { formatMonthTitle } from './formatMonthTitle';
import type { MonthSelection } from './useMonthSelection';

/** The largest font scale at which both lines fit the selector's constant height. */
const MAX_FONT_SCALE = 1.15;

export function MonthSelector({ month, currentMonth, selectMonth }: MonthSelection): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = (
    <AppText
      aria-live="polite"
      variant="subheading"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      testID="finance-month"
    >
      {formatMonthTitle(month)}
    </AppText>
  );

  return (
    <Row gap="xs" style={styles.frame}>
      <IconButton
        icon="chevron-back"
        variant="plain"
        accessibilityLabel={t('finance.month.previous')}
        onPress={() => selectMonth(addMonths(month, -1))}
      />
      {month === currentMonth ? (
        <View style={styles.center}>{title}</View>
      ) : (
        <Touchable style={styles.center} onPress={() => selectMonth(currentMonth)}>
          {title}
          <AppText variant="smallStrong" color="accent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('finance.month.backToCurrent')}
          </AppText>
        </Touchable>
      )}
      <IconButton
        icon="chevron-forward"
        variant="plain"
        accessibilityLabel={t('finance.month.next')}
        onPress={() => selectMonth(addMonths(month, 1))}
      />
    </Row>
  );
}

const useStyles = createUseStyles((colors) => ({
  frame: {
    minHeight: sizes.input,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input + 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  center: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
}));
