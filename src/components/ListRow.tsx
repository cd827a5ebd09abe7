import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { spacing, type ColorName } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Truncates the subtitle. Leave it unset when the subtitle holds an amount. */
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** An amount, badge or control. It moves below the title when the two do not fit on one line. */
  trailing?: ReactNode;
  onPress?(): void;
  hasChevron?: boolean;
  disabled?: boolean;
}

export function ListRow({
  title,
  titleColor = 'text',
  subtitle,
  subtitleLineCount,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  ...touchableProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <Row fill wrap justify="flex-end" style={styles.body}>
        <Column style={styles.text}>
          <AppText
            variant="bodyStrong"
            color={touchableProps.disabled ? 'textTertiary' : titleColor}
            numberOfLines={2}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="textTertiary" numberOfLines={subtitleLineCount}>
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        {trailing}
      </Row>
      {hasChevron && <Icon name="chevron-forward" size={16} color="textTertiary" />}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: { rowGap: spacing.xs },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 104, gap: 1 },
});
