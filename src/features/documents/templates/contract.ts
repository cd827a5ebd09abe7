import { t } from 'i18next';

import type { BookingDetail, Client, Payment } from '@/api/types';
import { getContractTerms } from '@/features/company/contractTerms';
import { describeTaxId } from '@/features/company/taxId';
import { formatDate, formatTime } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { formatPhone } from '@/utils/phone';
import { joinDetails } from '@/utils/text';

import { getDriverFields, getServiceFields } from '../tripFields';
import { html, type Html } from './html';
import {
  renderDocument,
  renderField,
  renderFields,
  renderFooter,
  renderItinerary,
  type DocumentData,
} from './layout';

const NUMBERED_CLAUSE = /^(\d+(?:\.\d+)*[.)])\s+(.+)$/;

interface ContractData extends DocumentData {
  booking: BookingDetail;
  client: Client;
  /** When `booking` was read from the server, in epoch milliseconds. */
  fetchedAt: number;
}

function renderParties({ company, client }: ContractData): Html {
  const { document_id: documentId } = client;
  return html`<div class="card columns">
    <div>
      ${renderField({ label: t('documents.contract.provider'), value: company.name })}
      <p class="muted">${describeTaxId(company.tax_id)}</p>
    </div>
    <div>
      ${renderField({ label: t('documents.contract.client'), value: client.name })}
      <p class="muted">${documentId && t('documents.contract.documentId', { documentId })}</p>
      <p class="muted">${joinDetails(formatPhone(client.phone), client.email)}</p>
    </div>
  </div>`;
}

function renderPaymentStatus({ status, payment_status: paymentStatus }: BookingDetail): Html {
  if (status === 'cancelled' && paymentStatus !== 'paid') {
    return html`<p class="badge error">${t('bookings.balance.nothingToCollect')}</p>`;
  }
  const tone = paymentStatus === 'paid' ? 'success' : 'warning';
  return html`<p class="badge ${tone}">${t(`payments.statuses.${paymentStatus}`)}</p>`;
}

/** A payment's `note` is the operator's own, and is left out. */
function renderPaymentTable(payments: Payment[]): Html {
  const rows = payments.map(
    (payment) =>
      html`<tr>
        <td>${formatDate(payment.paid_at, 'longDate')}</td>
        <td>${t(`payments.methods.${payment.method}`)}</td>
        <td>${formatMoney(payment.amount_cents)}</td>
      </tr>`,
  );
  return html`<table>
    <thead>
      <tr>
        <th>${t('documents.contract.paidOn')}</th>
        <th>${t('payments.fields.method')}</th>
        <th>${t('payments.receipt.amount')}</th>
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

function renderPayments({ company, booking, fetchedAt }: ContractData): Html {
  const oldestFirst = booking.payments.filter((payment) => payment.voided_at === null).reverse();
  const totals = [
    { label: t('bookings.fields.price'), value: formatMoney(booking.price_cents) },
    { label: t('documents.contract.paid'), value: formatMoney(booking.paid_cents) },
    { label: t('documents.contract.balanceDue'), value: formatMoney(booking.balance_due_cents) },
  ];
  const note = joinDetails(
    t('documents.contract.paymentsAsOf', {
      date: formatDate(fetchedAt, 'longDate'),
      time: formatTime(fetchedAt),
    }),
    booking.balance_due_cents > 0 &&
      company.pix_key &&
      t('clients.statement.pixKey', { key: company.pix_key }),
  );
  return html`
    <div class="card columns totals">
      ${totals.map(renderField)}
      <div>
        <p class="label">${t('documents.contract.paymentStatus')}</p>
        ${renderPaymentStatus(booking)}
      </div>
    </div>
    ${oldestFirst.length > 0 && renderPaymentTable(oldestFirst)}
    <p class="muted payment-note">${note}</p>
  `;
}

function renderSignature(name: string, roleLabel: string): Html {
  return html`<div>
    <p>${name}</p>
    <p class="label">${roleLabel}</p>
  </div>`;
}

function renderClause(line: string): Html {
  const [, number, text] = NUMBERED_CLAUSE.exec(line) ?? [];
  return number
    ? html`<p class="clause numbered"><b>${number}&nbsp;</b>${text}</p>`
    : html`<p class="clause">${line}</p>`;
}

/**
 * Starts on a new page unless it fits on the current one. The last clause stays with the
 * signatures, so that they never stand on a page without any of the terms.
 */
function renderAgreement(data: ContractData): Html {
  const { company, booking, client } = data;
  const clauses = getContractTerms(company)
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .map(renderClause);
  return html`<div class="unbroken">
    <h2>${t('documents.contract.terms')}</h2>
    ${clauses.slice(0, -1)}
    <div class="unbroken">
      ${clauses.at(-1)}
      <h2>${t('documents.contract.signatures')}</h2>
      <p>${t('documents.contract.acceptance', { code: booking.code })}</p>
      <div class="signatures">
        ${renderSignature(company.name, t('documents.contract.provider'))}
        ${renderSignature(client.name, t('documents.contract.client'))}
      </div>
      ${renderFooter(data)}
    </div>
  </div>`;
}

export function renderContract(data: ContractData): string {
  const { booking } = data;
  const content = html`
    <h2>${t('documents.contract.parties')}</h2>
    ${renderParties(data)}

    <h2>${t('documents.trip')}</h2>
    <div class="card">
      ${renderItinerary(booking)} ${renderFields(getServiceFields(booking))}
      ${renderFields(getDriverFields(booking))}
    </div>

    <h2>${t('documents.contract.priceSection')}</h2>
    ${renderPayments(data)} ${renderAgreement(data)}
  `;
  return renderDocument('contract', data, content);
}
