import { getData } from '../../dev/api/apiClient';
import { getRelativeDate } from '../../dev/api/calendar';
import type { SeededCompany } from '../../dev/seed/seedCompany';

const LARGE_AMOUNT_CENTS = 123_456_789;
const LONG_CLIENT_NAME = 'Mariana Costa de Albuquerque Figueiredo e Vasconcelos Junior';
const LONG_COMPANY_NAME = 'Mendes Transfer Executivo, Turismo e Locação de Veículos Ltda';

/** Gives the sample company 60-character names and amounts of R$1,234,567.89. */
export async function applyExtremeValues({ operator, clients }: SeededCompany): Promise<void> {
  const { api } = operator;
  const { id: clientId, phone } = clients.mariana;
  await operator.updateCompany({ name: LONG_COMPANY_NAME });
  await getData(
    api.PUT('/clients/{id}', {
      params: { path: { id: clientId } },
      body: { name: LONG_CLIENT_NAME, phone },
    }),
  );

  const today = getRelativeDate(0);
  const query = { client_id: clientId, start_date: today, end_date: today };
  for (const { id } of (await getData(api.GET('/bookings', { params: { query } }))).items) {
    const body = { price_cents: 2 * LARGE_AMOUNT_CENTS };
    await getData(api.PATCH('/bookings/{id}', { params: { path: { id } }, body }));
    await operator.createPayment({ booking_id: id, amount_cents: LARGE_AMOUNT_CENTS });
  }
  await operator.createExpense({ amount_cents: LARGE_AMOUNT_CENTS });
}
