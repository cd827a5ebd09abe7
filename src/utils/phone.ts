import { t } from 'i18next';
import { Linking } from 'react-native';

import { showFailure } from '@/store/snackbar';

const BARE_BRAZILIAN_NUMBER = /^([1-9]{2})(9\d{4}|[2-5]\d{3})(\d{4})$/;

/** Punctuates a Brazilian number typed as bare digits. Any other number stays as it was typed. */
export function formatPhone(phone: string): string {
  return phone.replace(BARE_BRAZILIAN_NUMBER, '($1) $2-$3');
}

export function callPhone(phone: string): void {
  Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() =>
    showFailure(t('errors.link_unavailable')),
  );
}
