import { formatDate } from '@/utils/dates';
import { capitalize } from '@/utils/text';

/** "January 2027" or "Janeiro de 2027". */
export function formatMonthTitle(month: string): string {
  return capitalize(formatDate(month, 'monthYear'));
}
