import { t } from 'i18next';

import type { Booking, Company, DocumentKind } from '@/api/types';
import { describeTaxId } from '@/features/company/taxId';
import { getLanguage } from '@/i18n/language';
import { formatDate, formatTime, getToday } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { formatPickupDate, type DocumentField } from '../tripFields';
import { html, type Html } from './html';
import { stylesheet } from './stylesheet';

export interface DocumentData {
  company: Company;
  /** A data URI: the print engine loads no other image. */
  logoUri: string | undefined;
  booking: Booking;
}

export function renderField({ label, value }: DocumentField): Html {
  return html`<div>
    <p class="label">${label}</p>
    <p class="value">${value}</p>
  </div>`;
}

export function renderFields(fields: DocumentField[]): Html {
  return html`<div class="fields">${fields.map(renderField)}</div>`;
}

export function renderItinerary(booking: Booking): Html {
  return html`<div class="columns">
    <div class="schedule">
      <p class="label">${t('documents.pickupTime')}</p>
      <p class="time">${formatTime(booking.pickup_at)}</p>
      <p>${formatPickupDate(booking)}</p>
    </div>
    <div>
      <div class="stop pickup">
        ${renderField({ label: t('bookings.fields.pickup'), value: booking.pickup_address })}
      </div>
      <div class="stop dropoff">
        ${renderField({ label: t('bookings.fields.dropoff'), value: booking.dropoff_address })}
      </div>
    </div>
  </div>`;
}

function renderHeader(kind: DocumentKind, { company, logoUri, booking }: DocumentData): Html {
  const isCancelled = booking.status === 'cancelled';
  return html`<header>
    ${logoUri && html`<img src="${logoUri}" alt="" />`}
    <div class="company">
      <p class="company-name">${company.name}</p>
      <p class="muted">${describeTaxId(company.tax_id)}</p>
      <p class="muted">${company.address}</p>
    </div>
    <div class="reference">
      <h1>${t(`documents.${kind}.title`)}</h1>
      <p class="code">${booking.code}</p>
      ${isCancelled && html`<p class="badge error">${t('bookings.statuses.cancelled')}</p>`}
    </div>
  </header>`;
}

/** It stays in the document flow: a fixed footer does not repeat on iOS, and can cover text. */
export function renderFooter({ company, booking }: DocumentData): Html {
  const issueDate = t('documents.issuedOn', { date: formatDate(getToday(), 'longDate') });
  return html`<footer>
    <p>${t('documents.responsibility', { company: company.name })}</p>
    <p>${joinDetails(t('documents.bookingCode', { code: booking.code }), issueDate)}</p>
  </footer>`;
}

/** A complete HTML document: the company header, then `content`. */
export function renderDocument(kind: DocumentKind, data: DocumentData, content: Html): string {
  return html`<!doctype html>
    <html lang="${getLanguage()}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${t(`documents.${kind}.title`)} ${data.booking.code}</title>
        ${stylesheet}
      </head>
      <body class="${kind}">
        ${renderHeader(kind, data)} ${content}
      </body>
    </html>`.markup;
}
