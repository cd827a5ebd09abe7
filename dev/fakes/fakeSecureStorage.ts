import type { SecureStorageService } from '@/services/types';

/** Keeps these entries apart from those of AsyncStorage, which also uses `localStorage`. */
export const SECURE_STORAGE_PREFIX = 'secure-storage:';

export function createFakeSecureStorage(): SecureStorageService {
  return {
    getItem: async (key) => localStorage.getItem(SECURE_STORAGE_PREFIX + key),
    setItem: async (key, value) => localStorage.setItem(SECURE_STORAGE_PREFIX + key, value),
    removeItem: async (key) => localStorage.removeItem(SECURE_STORAGE_PREFIX + key),
  };
}
