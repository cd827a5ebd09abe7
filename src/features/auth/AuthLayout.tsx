import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, FormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Button, type ButtonProps } from '@/components/Button';
import { Card } from '@/components/Card';
import { RootError } from '@/components/form/SubmitButton';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { spacing } from '@/constants/theme';
import { createUseStyles } from '@/hooks/useTheme';

const logo = require('../../../assets/logo.png');

/** Keeps the submit button below the last field clear of the keyboard. */
const FOCUSED_FIELD_BOTTOM_OFFSET = 150;
const MIN_DISPLAY_TITLE_WIDTH = 360;

interface AuthLayoutProps<Values extends FieldValues> {
  title: string;
  subtitle: string;
  /** The first screen shows the logo; the others show a back button. */
  hasLogo?: boolean;
  formState: FormState<Values>;
  submit: ButtonProps;
  secondaryAction?: ButtonProps;
  footer?: ReactNode;
  children: ReactNode;
}

export function AuthLayout<Values extends FieldValues>({
  title,
  subtitle,
  hasLogo = false,
  formState: { errors, isSubmitting },
  submit,
  secondaryAction,
  footer,
  children,
}: AuthLayoutProps<Values>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.circle} />
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_FIELD_BOTTOM_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        {hasLogo ? (
          <Row style={styles.inset}>
            <Image aria-hidden source={logo} style={styles.logo} />
            <AppText variant="heading">{t('common.appName')}</AppText>
          </Row>
        ) : (
          <IconButton
            icon="arrow-back"
            accessibilityLabel={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
        <Column gap="sm" style={[styles.inset, styles.headline]}>
          <AppText
            role="heading"
            variant={width < MIN_DISPLAY_TITLE_WIDTH ? 'title' : 'display'}
            maxFontSizeMultiplier={1}
          >
            {title}
          </AppText>
          <AppText color="textTertiary">{subtitle}</AppText>
        </Column>
        <Card style={styles.card}>
          {children}
          <RootError errors={errors} />
          <Column gap="sm">
            <Button isLoading={isSubmitting} {...submit} />
            {secondaryAction && <Button variant="text" {...secondaryAction} />}
          </Column>
        </Card>
        <Column gap="sm" justify="flex-end" style={styles.footer}>
          {footer}
        </Column>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background, overflow: 'hidden' },
  circle: {
    position: 'absolute',
    top: -80,
    right: -110,
    width: 300,
    height: 300,
    borderRadius: 150,
    backgroundColor: colors.accentTint,
  },
  content: { flexGrow: 1, gap: spacing.xl, padding: spacing.lg },
  inset: { paddingHorizontal: spacing.sm },
  logo: { width: 36, height: 36 },
  headline: { marginTop: spacing.xxl },
  card: { gap: spacing.lg, padding: 20 },
  footer: { flexGrow: 1 },
}));
