import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFittedFont } from '@/hooks/useFittedFont';
import { formatMoney } from '@/utils/money';

import { AppText, type AppTextProps } from './AppText';

interface AmountProps extends Pick<AppTextProps, 'variant' | 'color' | 'align'> {
  cents: number;
  /** Prefixes a positive amount with "+". */
  isSigned?: boolean;
  isVoided?: boolean;
}

/** An amount in a row. It never shrinks, so the text beside it wraps or truncates instead. */
export function Amount({
  cents,
  isSigned = false,
  isVoided = false,
  variant = 'bodyStrong',
  ...textProps
}: AmountProps): ReactElement {
  return (
    <AppText variant={variant} style={[styles.amount, isVoided && styles.voided]} {...textProps}>
      {(isSigned && cents > 0 ? '+' : '') + formatMoney(cents)}
    </AppText>
  );
}

/** An amount that fills its parent's width, and reduces its font size to stay on one line. */
export function FittedAmount({
  cents,
  isVoided = false,
  variant = 'heading',
  ...textProps
}: Omit<AmountProps, 'isSigned'>): ReactElement {
  const text = formatMoney(cents);
  const { onLayout, font } = useFittedFont(text, variant);
  return (
    <View onLayout={onLayout} style={styles.fitted} testID="fitted-text">
      <AppText
        variant={variant}
        allowFontScaling={false}
        style={[font, isVoided && styles.voided]}
        {...textProps}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  fitted: { alignSelf: 'stretch' },
  voided: { textDecorationLine: 'line-through' },
});
