import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail, DocumentKind } from '@/api/types';
import { ActionTile } from '@/components/ActionTile';
import type { IconName } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { useAccount } from '@/features/auth/useAccount';
import { useDeviceServices } from '@/services/DeviceServicesContext';
import { showError } from '@/utils/errorMessages';

import { buildBookingMessage } from './bookingMessage';
import { useDocumentSharing } from './useDocumentSharing';

const documentTiles: { kind: DocumentKind; icon: IconName }[] = [
  { kind: 'voucher', icon: 'ticket-outline' },
  { kind: 'contract', icon: 'document-text-outline' },
];

export function DocumentActions({ booking }: { booking: BookingDetail }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDeviceServices();
  const { company_name: companyName } = useAccount();
  const { shareDocument, pendingKind } = useDocumentSharing(booking);

  return (
    <Row align="stretch">
      {documentTiles.map(({ kind, icon }) => (
        <ActionTile
          key={kind}
          icon={icon}
          label={t(`documents.${kind}.generate`)}
          isLoading={pendingKind === kind}
          disabled={pendingKind !== null}
          onPress={() => shareDocument(kind)}
        />
      ))}
      <ActionTile
        icon="share-outline"
        label={t('documents.shareDetails')}
        disabled={pendingKind !== null}
        onPress={() =>
          sharing.shareText(buildBookingMessage(companyName, booking)).catch(showError)
        }
      />
    </Row>
  );
}
