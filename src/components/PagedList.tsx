import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, type FlatListProps } from 'react-native';

import { hasErrorCode } from '../api/ApiError';
import { colors, layout } from '../theme';
import { Button } from './Button';
import { QueryView } from './QueryView';
import { useScreenContentStyle } from './Screen';
import { ScrollToTopOnTabPress } from './ScrollToTopOnTabPress';
import { useRefreshControl } from './useRefreshControl';

interface PagedListProps<Item> extends Omit<FlatListProps<Item>, 'data'> {
  /** The result of `usePagedQuery`. */
  query: UseInfiniteQueryResult<{ items: Item[] }>;
  emptyState: ReactElement;
  skeleton?: ReactNode;
  ref?: RefObject<FlatList<Item> | null>;
}

/** A virtualized list with infinite scroll, pull to refresh and every query state, for a non-scrolling `Screen`. */
export function PagedList<Item>({
  query,
  emptyState,
  skeleton,
  ListFooterComponent,
  contentContainerStyle,
  ref,
  ...props
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const ownRef = useRef<FlatList<Item>>(null);
  const listRef = ref ?? ownRef;
  const contentStyle = useScreenContentStyle();
  const refreshControl = useRefreshControl(query.refetch);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  function renderFooter() {
    if (query.isFetchingNextPage) {
      return <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />;
    }
    if (query.isFetchNextPageError) {
      return <Button label={t('common.retry')} icon="refresh" variant="text" onPress={query.fetchNextPage} />;
    }
    return ListFooterComponent;
  }

  return (
    <>
      <ScrollToTopOnTabPress scrollRef={listRef} />
      <FlatList
        ref={listRef}
        data={hasErrorCode(query.error, 'not_found') ? [] : query.data?.items}
        style={layout.fill}
        contentContainerStyle={[styles.content, contentStyle, contentContainerStyle]}
        indicatorStyle="white"
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        ListEmptyComponent={
          <QueryView query={query} skeleton={skeleton}>
            {() => emptyState}
          </QueryView>
        }
        ListFooterComponent={renderFooter()}
        {...props}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
