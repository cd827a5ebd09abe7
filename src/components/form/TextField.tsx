import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardController } from 'react-native-keyboard-controller';

import { IconButton } from '../IconButton';
import { FieldFrame } from './FieldFrame';
import { TextBox, type TextBoxProps } from './TextBox';
import type { FieldProps } from './types';

type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> & TextBoxProps;

function focusNextField(): void {
  KeyboardController.setFocusTo('next');
}

/** The return key moves to the next field, unless `onSubmitEditing` makes this the last one. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  isOptional,
  hint,
  onSubmitEditing,
  ...boxProps
}: TextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const returnKeyProps: TextBoxProps = onSubmitEditing
    ? { enterKeyHint: 'done', onSubmitEditing }
    : { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextField };

  return (
    <FieldFrame label={label} isOptional={isOptional} hint={hint} error={error?.message}>
      <TextBox
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={error !== undefined}
        {...(!boxProps.multiline && returnKeyProps)}
        {...boxProps}
      />
    </FieldFrame>
  );
}

export function EmailField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  return (
    <TextField
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PhoneField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  return <TextField icon="call-outline" inputMode="tel" autoComplete="off" {...props} />;
}

export function OdometerField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  return <TextField inputMode="numeric" suffix="km" {...props} />;
}

export function PasswordField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output> & { autoComplete: 'current-password' | 'new-password' },
): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      icon="lock-closed-outline"
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          variant="plain"
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          accessibilityLabel={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return <PasswordField hint={t('auth.passwordHint')} {...props} autoComplete="new-password" />;
}
