import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';

export interface FieldLabelProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
}

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Row role="alert" gap="xs">
      <Icon name="alert-circle" size={16} color="error" />
      <AppText variant="captionStrong" color="error" style={styles.errorText}>
        {message}
      </AppText>
    </Row>
  );
}

/** A control between its label and its error or hint. */
export function FieldFrame({
  label,
  isOptional,
  hint,
  error,
  children,
}: FieldLabelProps & { error?: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column style={styles.frame}>
      <AppText aria-hidden variant="label" color="textTertiary">
        {isOptional ? t('common.optionalLabel', { label }) : label}
      </AppText>
      {children}
      {error ? (
        <FieldError message={error} />
      ) : (
        hint && (
          <AppText variant="caption" color="textTertiary">
            {hint}
          </AppText>
        )
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  errorText: { flexShrink: 1 },
});
