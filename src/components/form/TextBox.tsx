import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { useFieldStyles } from './fieldStyles';

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  prefix?: string;
  suffix?: string;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

/** A bordered text input without a label. Forms use `TextField`. */
export function TextBox({
  icon,
  prefix,
  suffix,
  trailing,
  isInvalid,
  onBlur,
  style,
  ...inputProps
}: TextBoxProps): ReactElement {
  const styles = useFieldStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {icon && <Icon name={icon} size={18} color="textTertiary" />}
      {prefix && (
        <AppText aria-hidden variant="bodyStrong" color="textTertiary">
          {prefix}
        </AppText>
      )}
      <TextInput
        placeholderTextColor={colors.textTertiary}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={2}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        {...inputProps}
      />
      {suffix && (
        <AppText aria-hidden color="textTertiary" style={styles.adornment}>
          {suffix}
        </AppText>
      )}
      {trailing}
    </View>
  );
}
