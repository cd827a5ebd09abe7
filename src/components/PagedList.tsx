import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { getPagedItems, type PagedQuery } from '@/api/pagination';
import { spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useRefresh } from '@/hooks/useRefresh';

import { AppText } from './AppText';
import { Button } from './Button';
import { RowGroupSlice } from './Card';
import { QueryFallback } from './QueryFallback';

export interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  getKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  /** `rows` joins `ListRow`s into one card per group; `cards` spaces out separate cards. */
  layout?: 'rows' | 'cards';
  /** Consecutive items with the same title form a group under it. */
  getGroupTitle?(item: Item): string;
  /** Scrolls with the list, above it. */
  header?: ReactNode;
  /** Reloads the header's own data on pull to refresh. */
  refetchHeader?(): Promise<unknown>;
  empty: ReactElement;
}

/** A virtualized list with pull to refresh, pagination and every loading state. */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  layout = 'rows',
  getGroupTitle,
  header,
  refetchHeader,
  empty,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const refresh = useRefresh(() => Promise.all([query.refetch(), refetchHeader?.()]));
  const bottomInset = useBottomInset();
  const items = useMemo(() => getPagedItems(query.data), [query.data]);

  function renderEntry({ item, index }: { item: Item; index: number }): ReactElement {
    const groupTitle = getGroupTitle?.(item);
    const isInGroup = (other: Item | undefined): boolean =>
      other !== undefined && getGroupTitle?.(other) === groupTitle;
    const isFirst = !isInGroup(items[index - 1]);
    const isLast = !isInGroup(items[index + 1]);
    return (
      <View style={(layout === 'cards' || isLast) && styles.spaced}>
        {isFirst && groupTitle && (
          <AppText
            role="heading"
            aria-level={2}
            variant="label"
            color="textTertiary"
            style={styles.groupTitle}
          >
            {groupTitle}
          </AppText>
        )}
        {layout === 'cards' ? (
          renderItem(item)
        ) : (
          <RowGroupSlice isFirst={isFirst} isLast={isLast}>
            {renderItem(item)}
          </RowGroupSlice>
        )}
      </View>
    );
  }

  function loadNextPage(): void {
    if (query.hasNextPage) {
      // Cancelling a refetch in flight would keep the rows that it was about to replace.
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  const skeleton = layout === 'cards' ? (['card', 'card', 'card'] as const) : (['rows'] as const);
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={renderEntry}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // A record added at the top must come into view, not be kept above the first visible row.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: bottomInset }}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={
        query.data ? empty : <QueryFallback query={query} skeleton={[...skeleton]} />
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage ? (
            <ActivityIndicator aria-label={t('common.loading')} />
          ) : (
            query.hasNextPage && (
              <Button variant="text" label={t('common.loadMore')} onPress={loadNextPage} />
            )
          )}
        </View>
      }
      {...refresh}
    />
  );
}

const styles = StyleSheet.create({
  spaced: { paddingBottom: spacing.md },
  groupTitle: { paddingTop: spacing.xs, paddingBottom: spacing.sm, paddingLeft: spacing.xs },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { paddingVertical: spacing.sm },
});
