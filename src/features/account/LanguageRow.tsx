import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RadioRow } from '@/components/RadioRow';
import { Sheet } from '@/components/Sheet';
import { languages, type Language } from '@/i18n/language';
import { usePreferencesStore } from '@/store/preferences';

/** Null follows the device's language. */
const languageOptions = [null, ...languages];

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedLanguage = usePreferencesStore((state) => state.language);
  const title = t('company.language.title');

  function getLanguageName(language: Language | null): string {
    return t(`company.language.names.${language ?? 'device'}`);
  }

  function selectLanguage(language: Language | null): void {
    setIsSheetOpen(false);
    usePreferencesStore.setState({ language });
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon="language-outline" />}
        title={title}
        subtitle={getLanguageName(selectedLanguage)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={title} onDismiss={() => setIsSheetOpen(false)}>
          <View role="radiogroup" aria-label={title}>
            <RowGroup>
              {languageOptions.map((language) => (
                <RadioRow
                  key={language}
                  title={getLanguageName(language)}
                  isSelected={language === selectedLanguage}
                  onPress={() => selectLanguage(language)}
                />
              ))}
            </RowGroup>
          </View>
        </Sheet>
      )}
    </>
  );
}
