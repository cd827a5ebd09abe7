import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Search } from '@/hooks/useSearch';

import { EmptyState } from './EmptyState';
import { TextBox } from './form/TextBox';
import { IconButton } from './IconButton';

const MAX_SEARCH_LENGTH = 100;

export function SearchField({ label, search }: { label: string; search: Search }): ReactElement {
  const { t } = useTranslation();
  return (
    <TextBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="search-outline"
      value={search.text}
      onChangeText={search.setText}
      maxLength={MAX_SEARCH_LENGTH}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      trailing={
        search.text !== '' && (
          <IconButton
            icon="close"
            variant="plain"
            accessibilityLabel={t('common.search.clear')}
            onPress={() => search.setText('')}
          />
        )
      }
    />
  );
}

export function NoSearchResults({ search }: { search: Search }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t('common.search.noResultsTitle')}
      message={t('common.search.noResultsMessage', { term: search.term ?? '' })}
    />
  );
}
