import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/constants/theme';
import { callPhone, formatPhone } from '@/utils/phone';
import { joinDetails } from '@/utils/text';

import { IconButton } from './IconButton';
import { Avatar } from './IconTile';
import { Column, Row } from './Layout';
import { ListRow } from './ListRow';

interface ContactRowProps {
  name: string;
  phone: string;
  roleLabel?: string;
  tone?: Tone;
  onPress?(): void;
}

/** A person with a call button, as a row of a `RowGroup`. */
export function ContactRow({
  name,
  phone,
  roleLabel,
  tone,
  onPress,
}: ContactRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row style={styles.row}>
      <Column fill>
        <ListRow
          leading={<Avatar name={name} tone={tone} />}
          title={name}
          subtitle={joinDetails(roleLabel, formatPhone(phone))}
          hasChevron={false}
          onPress={onPress}
        />
      </Column>
      <IconButton
        icon="call-outline"
        accessibilityLabel={t('common.call', { name })}
        onPress={() => callPhone(phone)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { gap: 0, paddingRight: spacing.lg } });
