import { getLocales } from 'expo-localization';
import { changeLanguage, use as addPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { usePreferencesStore } from '@/store/preferences';

import { en } from './en';
import type { Language } from './language';
import { ptBR } from './pt-BR';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

function resolveLanguage(override: Language | null): Language {
  return override ?? (getLocales()[0].languageCode === 'pt' ? 'pt-BR' : 'en');
}

void addPlugin(initReactI18next).init({
  lng: resolveLanguage(null),
  fallbackLng: 'en',
  resources: { en: { translation: en }, 'pt-BR': { translation: ptBR } },
  // React Native renders text literally; the PDF templates escape HTML themselves.
  interpolation: { escapeValue: false },
});

usePreferencesStore.subscribe(({ language }, previous) => {
  if (language !== previous.language) {
    void changeLanguage(resolveLanguage(language));
  }
});
