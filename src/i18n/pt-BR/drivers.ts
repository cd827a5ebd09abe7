import type { drivers as english } from '../en/drivers';
import type { Translation } from '../types';

export const drivers: Translation<typeof english> = {};
