import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { PaymentMethod } from '@/api/types';
import { storageKeys } from '@/constants/storageKeys';
import type { Language } from '@/i18n/language';

interface Preferences {
  /** Overrides the device locale when set. */
  language: Language | null;
  lastPaymentMethod: PaymentMethod;
}

export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ language: null, lastPaymentMethod: 'pix' }), {
    name: storageKeys.preferences,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
