import type { ApiOperator } from '../dev/api/ApiOperator';
import { generatePdf } from './support/documents';
import { expect, getData, test } from './support/fixtures';
import { chooseMenuAction, openBooking } from './support/flows';
import { parsePdf } from './support/pdf';
import { confirmDialog, getButton, getVisibleText, pressButton } from './support/screens';

const UPLOAD_URL_PATTERN = '**/bookings/*/documents/*';
const UPLOAD_FAILURE = /no copy was saved to your account/;

/** The text of the contract on the server, or null while there is none. */
async function fetchContractText(operator: ApiOperator, id: string) {
  const { data } = await operator.api.GET('/bookings/{id}/documents/{kind}', {
    params: { path: { id, kind: 'contract' } },
    parseAs: 'arrayBuffer',
  });
  return data ? (await parsePdf(Buffer.from(data))).text : null;
}

test.describe('on an open booking', () => {
  let bookingId: string;

  test.beforeEach(async ({ page, device, operator }) => {
    bookingId = (await operator.createBooking()).id;
    await device.openApp(operator);
    await openBooking(page);
    await expect(getVisibleText(page, 'No payments yet')).toBeVisible();
  });

  test('generating again replaces the old file', async ({ device, operator }) => {
    await generatePdf(device, 'contract');
    await expect
      .poll(() => fetchContractText(operator, bookingId))
      .toEqual(expect.stringContaining('Unpaid'));
    await operator.createPayment({ booking_id: bookingId, amount_cents: 10_000 });

    await generatePdf(device, 'contract');

    await expect.poll(() => fetchContractText(operator, bookingId)).toContain('Partly paid');
    const { storedDocuments } = await device.readPreviewState();
    expect(Object.keys(storedDocuments)).toEqual(['Contract-TR-0001.pdf']);
    expect(
      await getData(operator.api.GET('/bookings/{id}', { params: { path: { id: bookingId } } })),
    ).toMatchObject({ documents: [{ kind: 'contract' }] });
  });

  test('a failed upload still shares the PDF, and says so', async ({ page, device }) => {
    await page.route(UPLOAD_URL_PATTERN, (route) => route.abort());

    const { text } = await generatePdf(device, 'voucher');

    expect(text).toContain('TR-0001');
    await expect(page.getByText(UPLOAD_FAILURE)).toBeVisible();
  });

  test('an unanswered upload does not delay sharing', async ({ page, device }) => {
    await page.route(UPLOAD_URL_PATTERN, () => undefined);

    const { text } = await generatePdf(device, 'voucher');

    expect(text).toContain('TR-0001');
    await expect(getButton(page, 'Generate contract')).toBeEnabled();
  });

  test('a print failure is reported', async ({ page, device }) => {
    await page.route((await device.readPreviewState()).printServerUrl, (route) => route.abort());

    await pressButton(page, 'Generate voucher');

    await expect(page.getByText("The PDF couldn't be created")).toBeVisible();
  });

  test('deleting the booking deletes its PDFs from the phone', async ({ page, device }) => {
    await generatePdf(device, 'voucher');

    await chooseMenuAction(page, 'Delete booking');
    await confirmDialog(page, 'Delete booking');

    await expect.poll(async () => (await device.readPreviewState()).storedDocuments).toEqual({});
  });

  test('offline, a contract is built from the cached booking', async ({ page, device }) => {
    await expect
      .poll(async () => JSON.stringify(await device.readStorage()))
      .toMatch(/open_balance_cents.*contract_terms|contract_terms.*open_balance_cents/);
    await device.setOffline(true);
    await expect(getVisibleText(page, 'Offline')).toBeVisible();

    const { text } = await generatePdf(device, 'contract');

    expect(text).toContain('R$300.00');
    await expect(page.getByText(UPLOAD_FAILURE)).toBeVisible();
  });

  test('offline, a contract is refused if a newer payment did not load', async ({
    page,
    device,
    operator,
  }) => {
    await page.route(`**/bookings/${bookingId}`, () => undefined);
    await Promise.all([
      page.waitForRequest(`**/bookings/${bookingId}`),
      operator.createPayment({ booking_id: bookingId, amount_cents: 10_000 }),
    ]);
    await device.setOffline(true);
    await expect(getVisibleText(page, 'Offline')).toBeVisible();

    await pressButton(page, 'Generate contract');

    await expect(page.getByText('Connect to generate this contract')).toBeVisible();
  });
});

test('offline, a contract is refused for a booking known only from a list', async ({
  page,
  device,
  operator,
}) => {
  const { client_id } = await operator.createBooking();
  await operator.createBooking({ client_id });
  await device.openApp(operator);
  await openBooking(page);
  await generatePdf(device, 'contract');
  await pressButton(page, 'Back');
  await device.setOffline(true);
  await openBooking(page, 'TR-0002');

  await pressButton(page, 'Generate contract');

  await expect(page.getByText('Connect to generate this contract')).toBeVisible();
});
