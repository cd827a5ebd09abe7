import type { Device, SharedPdf } from './Device';
import { pressButton } from './screens';

/** From a booking's detail. */
export async function generatePdf(
  device: Device,
  kind: 'voucher' | 'contract',
): Promise<SharedPdf> {
  await pressButton(device.page, `Generate ${kind}`);
  return device.readSharedPdf();
}
