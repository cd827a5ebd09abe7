import i18next from 'i18next';

export const languages = ['pt-BR', 'en'] as const;
export type Language = (typeof languages)[number];

export function getLanguage(): Language {
  return i18next.language === 'pt-BR' ? 'pt-BR' : 'en';
}
