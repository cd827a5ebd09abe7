import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Column, Row } from './Layout';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress(): void };
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <Row justify="space-between" style={styles.header}>
      <AppText role="heading" aria-level={2} variant="subheading" style={styles.title}>
        {title}
      </AppText>
      {action && <Button variant="text" style={styles.action} {...action} />}
    </Row>
  );
}

export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="md">
      <SectionHeader {...headerProps} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.sm, paddingLeft: spacing.xs },
  title: { flexShrink: 1 },
  // The touch target stays 44 high without making the header taller than its title.
  action: { marginVertical: -11 },
});
