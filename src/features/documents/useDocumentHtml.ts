import { useQueryClient } from '@tanstack/react-query';

import { fetchBooking } from '@/api/bookings';
import { fetchClient } from '@/api/clients';
import { fetchCompany, fetchLogoDataUri } from '@/api/company';
import type { Booking, BookingDetail, DocumentKind } from '@/api/types';
import { getBookingKey } from '@/features/bookings/queries';
import { useClient } from '@/features/clients/queries';
import { useCompany, useLogo } from '@/features/company/queries';
import { useIsOnline } from '@/store/connectivity';

import { renderContract } from './templates/contract';
import type { DocumentData } from './templates/layout';
import { renderVoucher } from './templates/voucher';

/**
 * Returns a function that renders a document of `booking`: from fresh data when online, and from
 * the cache when offline. It resolves to null if the cache lacks what the document states.
 */
export function useDocumentHtml(booking: Booking): (kind: DocumentKind) => Promise<string | null> {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  // Subscribing here loads what the documents need while there is still a connection.
  const { data: cachedCompany } = useCompany();
  const { data: cachedClient } = useClient(booking.client_id);
  const cachedLogoUri = useLogo(cachedCompany);

  async function fetchLetterhead(): Promise<Omit<DocumentData, 'booking'>> {
    const company = await fetchCompany();
    if (company.logo_url === null) {
      return { company, logoUri: undefined };
    }
    const logoUri = company.logo_url === cachedCompany?.logo_url ? cachedLogoUri : undefined;
    return { company, logoUri: logoUri ?? (await fetchLogoDataUri()) };
  }

  async function renderFromServer(kind: DocumentKind): Promise<string> {
    const [letterhead, detail] = await Promise.all([fetchLetterhead(), fetchBooking(booking.id)]);
    const data = { ...letterhead, booking: detail };
    return kind === 'voucher'
      ? renderVoucher(data)
      : renderContract({
          ...data,
          client: await fetchClient(detail.client_id),
          fetchedAt: Date.now(),
        });
  }

  function renderFromCache(kind: DocumentKind): string | null {
    if (!cachedCompany) {
      return null;
    }
    const letterhead = { company: cachedCompany, logoUri: cachedLogoUri };
    if (kind === 'voucher') {
      return renderVoucher({ ...letterhead, booking });
    }
    // `booking` may be a list row without payments, and an invalidated detail may lack the newest.
    const detail = queryClient.getQueryState<BookingDetail>(getBookingKey(booking));
    if (!detail?.data || detail.isInvalidated || !cachedClient) {
      return null;
    }
    return renderContract({
      ...letterhead,
      booking: detail.data,
      client: cachedClient,
      fetchedAt: detail.dataUpdatedAt,
    });
  }

  return async (kind) => (isOnline ? renderFromServer(kind) : renderFromCache(kind));
}
