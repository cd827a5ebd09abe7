import type { finance as english } from '../en/finance';
import type { Translation } from '../types';

export const finance: Translation<typeof english> = {};
