import { t } from 'i18next';

import { formatPhone } from '@/utils/phone';

import { getDriverFields, getServiceFields } from '../tripFields';
import { html } from './html';
import {
  renderDocument,
  renderFields,
  renderFooter,
  renderItinerary,
  type DocumentData,
} from './layout';

/** The voucher states no amount: it often goes to a passenger who is not the one paying. */
export function renderVoucher(data: DocumentData): string {
  const { booking } = data;
  const content = html`
    <h2>${t('bookings.fields.client')}</h2>
    <p class="client-name">${booking.client_name}</p>
    <p class="muted">${formatPhone(booking.client_phone)}</p>

    <h2>${t('documents.trip')}</h2>
    <div class="card">${renderItinerary(booking)} ${renderFields(getServiceFields(booking))}</div>

    <h2>${t('documents.voucher.driverSection')}</h2>
    <div class="card">${renderFields(getDriverFields(booking))}</div>

    ${renderFooter(data)}
  `;
  return renderDocument('voucher', data, content);
}
