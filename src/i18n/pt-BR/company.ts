import type { company as english } from '../en/company';
import type { Translation } from '../types';

export const company: Translation<typeof english> = {};
