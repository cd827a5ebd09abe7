import dayjs from 'dayjs';

const EXPIRY_WARNING_DAY_COUNT = 30;

export type LicenceStatus = 'valid' | 'expiring' | 'expired';

/** Both arguments are calendar dates. A licence is still valid on its `expiryDate`. */
export function getLicenceStatus(expiryDate: string, today: string): LicenceStatus {
  if (expiryDate < today) {
    return 'expired';
  }
  return dayjs(expiryDate).diff(today, 'day') <= EXPIRY_WARNING_DAY_COUNT ? 'expiring' : 'valid';
}
