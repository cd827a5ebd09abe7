import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** `tab` has a large title, `detail` a back arrow and `form` a close button. */
  variant?: 'tab' | 'detail' | 'form';
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  variant = 'detail',
  actions,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTab = variant === 'tab';
  const subtitleText = subtitle ? (
    <AppText variant={isTab ? 'detail' : 'caption'} color="textTertiary" numberOfLines={2}>
      {subtitle}
    </AppText>
  ) : null;

  return (
    <Row gap="md">
      {!isTab && (
        <IconButton
          icon={variant === 'form' ? 'close' : 'arrow-back'}
          accessibilityLabel={t(variant === 'form' ? 'common.close' : 'common.back')}
          onPress={navigation.goBack}
        />
      )}
      <Column fill>
        {isTab && subtitleText}
        <AppText
          role="heading"
          variant={isTab ? 'title' : 'heading'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </AppText>
        {!isTab && subtitleText}
      </Column>
      {actions && <Row>{actions}</Row>}
    </Row>
  );
}
