import type { trips as english } from '../en/trips';
import type { Translation } from '../types';

export const trips: Translation<typeof english> = {};
