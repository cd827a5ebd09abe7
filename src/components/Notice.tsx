import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  /** Text buttons. They share the title's line when there is room and no message. */
  children?: ReactNode;
}

/** A tinted inline message. */
export function Notice({ tone, icon, title, message, children }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row
      wrap
      role="alert"
      justify="flex-end"
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Row style={[styles.content, message !== undefined && styles.fullWidth]}>
        <Icon name={icon} size={20} color={tone} />
        <Column fill>
          <AppText variant="detailStrong" color={tone}>
            {title}
          </AppText>
          {message && (
            <AppText variant="caption" color="textSecondary">
              {message}
            </AppText>
          )}
        </Column>
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, borderRadius: radii.input + 2, rowGap: 0 },
  content: { flexGrow: 1, flexShrink: 1, flexBasis: 170, paddingVertical: spacing.md },
  fullWidth: { flexBasis: '100%' },
});
