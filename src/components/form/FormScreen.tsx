import { useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues, FormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '@/constants/theme';

import type { ButtonProps } from '../Button';
import { Screen } from '../Screen';
import type { ScreenHeaderProps } from '../ScreenHeader';
import { FieldError } from './FieldFrame';
import { RootError, SubmitButton } from './SubmitButton';

/** Room for the footer's padding and for the error below the focused field. */
const FOCUSED_FIELD_CLEARANCE = 72;

interface FormScreenProps<Values extends FieldValues> extends ScreenHeaderProps {
  /** When the data on screen was loaded, for the offline banner. */
  dataUpdatedAt?: number;
  formState: FormState<Values>;
  submit: ButtonProps;
  children: ReactNode;
}

/** A scrolling form whose focused field and submit button stay above the keyboard. */
export function FormScreen<Values extends FieldValues>({
  formState: { errors, isSubmitting },
  submit,
  children,
  ...headerProps
}: FormScreenProps<Values>): ReactElement {
  const { t } = useTranslation();
  const [footerHeight, setFooterHeight] = useState(0);
  const fieldErrorCount = Object.keys(errors).filter((name) => name !== 'root').length;

  return (
    <Screen
      variant="form"
      {...headerProps}
      footer={
        <View
          style={styles.footer}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <RootError errors={errors} />
          {fieldErrorCount > 1 && (
            <FieldError message={t('common.checkFields', { count: fieldErrorCount })} />
          )}
          <SubmitButton isLoading={isSubmitting} {...submit} />
        </View>
      }
    >
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  footer: { gap: spacing.sm },
});
