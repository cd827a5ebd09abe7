import { generatePdf } from './support/documents';
import { expect, test } from './support/fixtures';
import { openBooking } from './support/flows';
import { openMoreRow } from './support/more';
import { blockLiveUpdates } from './support/networkFaults';
import { getButton, getVisibleText, openTab, pressButton } from './support/screens';

const RESPONSIBILITY = 'The provider, Mendes Transfer, is solely responsible for this service.';

test(
  'a voucher with the code and the responsibility footer is shared',
  { tag: '@acceptance-7' },
  async ({ page, device, operator }) => {
    await operator.createBooking();
    await device.openApp(operator);
    await openBooking(page);

    const { text, fileName } = await generatePdf(device, 'voucher');

    expect(fileName).toBe('Voucher-TR-0001.pdf');
    expect(text).toContain('TR-0001');
    expect(text).toContain(RESPONSIBILITY);
  },
);

test('a voucher states the trip and the driver, but no price or notes', async ({
  page,
  device,
  operator,
}) => {
  const driver = await operator.createDriver();
  await operator.createBooking({ driver_id: driver.id, flight_no: 'LA 8065', notes: 'Tips well' });
  await device.openApp(operator);
  await openBooking(page);

  const { text } = await generatePdf(device, 'voucher');

  expect(text).toMatch(
    /Mariana Costa.*14:15.*GRU Airport.*Alameda Santos.*LA 8065.*Paulo Reis.*FTR4B21/,
  );
  expect(text).not.toMatch(/R\$|Tips well/);
});

test('a contract states the price and the payments that are not voided', async ({
  page,
  device,
  operator,
}) => {
  const { id } = await operator.createBooking();
  await operator.createPayment({ booking_id: id, amount_cents: 10_000 });
  await operator.voidPayment(
    (await operator.createPayment({ booking_id: id, amount_cents: 7_700 })).id,
  );
  await device.openApp(operator);
  await openBooking(page);

  const { text } = await generatePdf(device, 'contract');

  expect(text).toMatch(/R\$300\.00.*R\$100\.00.*R\$200\.00.*Partly paid.*Pix R\$100\.00/);
  expect(text).not.toContain('R$77.00');
});

test('a contract identifies the parties, and ends with terms and signatures', async ({
  page,
  device,
  operator,
}) => {
  await operator.updateCompany({ tax_id: '12ABC34501DE35' });
  const client = await operator.createClient({ document_id: 'FZ123456' });
  await operator.createBooking({ client_id: client.id });
  await device.openApp(operator);
  await openBooking(page);

  const { text } = await generatePdf(device, 'contract');

  expect(text).toMatch(/CNPJ 12\.ABC\.345\/01DE-35.*Document ID: FZ123456/);
  expect(text).toMatch(/1\. Service\..*The parties agree.*Mendes Transfer.*Mariana Costa/);
  expect(text).toContain(RESPONSIBILITY);
});

test('a contract includes a payment that the screen has not received', async ({
  page,
  device,
  operator,
}) => {
  const { id } = await operator.createBooking();
  await blockLiveUpdates(page);
  await device.openApp(operator);
  await openBooking(page);
  await expect(getVisibleText(page, 'No payments yet')).toBeVisible();
  await operator.createPayment({ booking_id: id, amount_cents: 12_345 });

  const { text } = await generatePdf(device, 'contract');

  expect(text).toContain('Pix R$123.45');
});

test('a name with markup characters is the same text in both PDFs', async ({
  page,
  device,
  operator,
}) => {
  const name = "João D'Ávila & Conceição <Ltda>";
  await operator.createBooking({ client_id: (await operator.createClient({ name })).id });
  await device.openApp(operator);
  await openBooking(page);

  expect((await generatePdf(device, 'voucher')).text).toContain(name);
  expect((await generatePdf(device, 'contract')).text).toContain(name);
});

test('a contract of 120 clauses keeps all of its text, with no blank page', async ({
  page,
  device,
  operator,
}) => {
  const clauses = Array.from(
    { length: 120 },
    (_, index) =>
      `${index + 1}. The client accepts condition ${index + 1} of the service, as it is described in full in this contract and in the booking that it refers to.`,
  );
  const address = `${'Avenida Brigadeiro Faria Lima, '.repeat(6)}Torre Sul 3477`;
  await operator.updateCompany({ contract_terms: clauses.join('\n\n') });
  await operator.createBooking({ pickup_address: address });
  await device.openApp(operator);
  await openBooking(page);

  const { text, pageTexts } = await generatePdf(device, 'contract');

  expect([address, ...clauses].filter((expectedText) => !text.includes(expectedText))).toEqual([]);
  expect(pageTexts.filter((pageText) => !/[a-z]/.test(pageText))).toEqual([]);
  expect(pageTexts.at(-1)).toMatch(/condition 120 .*The parties agree.*solely responsible/);
});

test('a PDF embeds the company logo', async ({ page, device, operator }) => {
  await operator.createBooking();
  await device.openApp(operator);
  await openMoreRow(page, 'Company profile');
  await device.pickImage(getButton(page, 'Choose logo'), 'assets/icon.png');
  await expect(getVisibleText(page, 'Logo saved')).toBeVisible();
  await pressButton(page, 'Close');
  await openBooking(page);

  const { bytes } = await generatePdf(device, 'voucher');

  expect(bytes.toString('latin1')).toMatch(/\/Subtype \/Image\s+\/Width 512/);
});

test('the details are shared as text without the price', async ({ page, device, operator }) => {
  await operator.createBooking();
  await device.openApp(operator);
  await openBooking(page);

  await pressButton(page, 'Share details');

  const message = await device.readSharedText();
  expect(message).toContain('Mendes Transfer\nBooking TR-0001');
  expect(message).toContain('Time: 14:15\nPickup: GRU Airport, Terminal 3');
  expect(message).not.toContain('R$');
});

test.describe('in Portuguese', () => {
  test.use({ locale: 'pt-BR' });

  test('a contract and its standard terms are translated', async ({ page, device, operator }) => {
    await operator.createBooking();
    await device.openApp(operator);
    await openTab(page, 'Reservas');
    await pressButton(page, /TR-0001/);

    await pressButton(page, 'Gerar contrato');

    const { text, fileName } = await device.readSharedPdf();
    expect(fileName).toBe('Contrato-TR-0001.pdf');
    expect(text).toMatch(/R\$ 300,00.*1\. Objeto\..*único responsável por este serviço/);
  });
});
