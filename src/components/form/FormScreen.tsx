import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues, FormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { spacing } from '@/constants/theme';

import type { ButtonProps } from '../Button';
import { Screen } from '../Screen';
import type { ScreenHeaderProps } from '../ScreenHeader';
import { FieldError } from './FieldFrame';
import { ScrollToFieldContext } from './ScrollToFieldContext';
import { RootError, SubmitButton } from './SubmitButton';

/** Room for the footer's padding and for the error below the focused field. */
const FOCUSED_FIELD_BOTTOM_OFFSET = 72;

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
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const fieldErrorCount = Object.keys(errors).filter((name) => name !== 'root').length;

  function scrollToField(field: View): void {
    Keyboard.dismiss();
    if (contentRef.current) {
      field.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y: y - spacing.lg }),
      );
    }
  }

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
        ref={scrollViewRef}
        bottomOffset={footerHeight + FOCUSED_FIELD_BOTTOM_OFFSET}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} style={styles.content}>
          <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  footer: { gap: spacing.sm },
});
