import type { ReactElement, ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { TextInput, View } from 'react-native';

import { spacing, typography } from '@/constants/theme';
import { estimateTextWidth, useFittedFont } from '@/hooks/useFittedFont';
import { createUseStyles, useTheme } from '@/hooks/useTheme';
import { CURRENCY_SYMBOL, formatAmount } from '@/utils/money';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { FieldError } from './FieldFrame';
import type { FieldProps } from './types';

const SYMBOL_SCALE = 0.6;
const SYMBOL_BASELINE_OFFSET = 0.35;
const CURSOR_WIDTH = 8;

interface AmountCardProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  autoFocus?: boolean;
  /** Chips shown below the amount. */
  children?: ReactNode;
}

/** The large, centred amount field of a payment or an expense. */
export function AmountCard<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  autoFocus,
  children,
}: AmountCardProps<Values, Output>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const placeholder = formatAmount(0);
  const visibleText: string = value || placeholder;
  const { onLayout, font } = useFittedFont(CURRENCY_SYMBOL + visibleText, 'display');
  const { fontSize } = font;

  return (
    <Card style={[styles.card, error && styles.invalid]}>
      <AppText aria-hidden variant="label" color="textTertiary">
        {label}
      </AppText>
      <View onLayout={onLayout} style={styles.line} testID="fitted-text">
        <AppText
          aria-hidden
          variant="title"
          color="textTertiary"
          allowFontScaling={false}
          style={{
            fontSize: fontSize * SYMBOL_SCALE,
            marginTop: fontSize * SYMBOL_BASELINE_OFFSET,
          }}
        >
          {CURRENCY_SYMBOL}
        </AppText>
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          autoFocus={autoFocus}
          selectTextOnFocus
          inputMode="decimal"
          placeholder={placeholder}
          placeholderTextColor={colors.textTertiary}
          allowFontScaling={false}
          style={[
            styles.input,
            { fontSize, width: estimateTextWidth(visibleText, fontSize) + CURSOR_WIDTH },
          ]}
        />
      </View>
      {error?.message ? (
        <FieldError message={error.message} />
      ) : (
        hint && (
          <AppText variant="caption" color="textTertiary" align="center">
            {hint}
          </AppText>
        )
      )}
      {children}
    </Card>
  );
}

const useStyles = createUseStyles((colors) => ({
  card: { alignItems: 'center', gap: spacing.sm },
  invalid: { borderColor: colors.error },
  line: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  input: {
    minHeight: 52,
    flexShrink: 1,
    padding: 0,
    fontFamily: typography.display.fontFamily,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
