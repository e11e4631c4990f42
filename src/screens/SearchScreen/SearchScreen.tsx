import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type FlatList } from 'react-native';

import type { Schema } from '../../api';
import { useDietitianSearch } from '../../api/dietitians';
import { EmptyState, IconButton, PagedList, Screen, SearchField } from '../../components';
import { InboxButton } from '../../components/InboxButton';
import { useDebouncedValue, useRefetchOnFocus } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { layout } from '../../theme';
import { DietitianCard, DietitianCardSkeletons } from './DietitianCard';
import { FilterChips } from './FilterChips';
import { useFilterControls, type Filters } from './filters';
import { FilterSheet } from './FilterSheet';
import { ResultsHeader } from './ResultsHeader';

export function SearchScreen({ navigation }: ScreenProps<'Search'>) {
  const { t } = useTranslation();
  const [nameText, setNameText] = useState('');
  const [filters, setFilters] = useState<Filters>({});
  const [sort, setSort] = useState<Schema<'DietitianSort'>>('rating');
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const controls = useFilterControls(filters, setFilters);
  const nameQuery = useDebouncedValue(nameText.trim()) || undefined;
  const query = useDietitianSearch({ ...filters, nameQuery, sort });
  useRefetchOnFocus(query.refetch);

  const listRef = useRef<FlatList<Schema<'DietitianSummary'>>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filters, nameQuery, sort]);

  const resultCount = query.isPlaceholderData ? undefined : query.data?.totalCount;
  const hasFilters = controls.some((control) => control.value !== undefined);

  const openProfile = useCallback(
    (dietitianId: string) => navigation.navigate('DietitianProfile', { dietitianId, mode: filters.mode ?? undefined }),
    [navigation, filters.mode],
  );
  const bookSlot = useCallback(
    (dietitianId: string, start: string) =>
      navigation.navigate('Booking', { dietitianId, start, mode: filters.mode ?? undefined }),
    [navigation, filters.mode],
  );

  function clearSearch() {
    setNameText('');
    setFilters({});
  }

  const toolbar = (
    <>
      <View style={layout.rowTight}>
        <SearchField label={t('search.nameLabel')} value={nameText} onChangeText={setNameText} style={layout.fill} />
        <IconButton
          icon="tune-variant"
          label={t('search.filters.title')}
          color={hasFilters ? 'primary' : 'text'}
          onPress={() => setIsFilterSheetOpen(true)}
        />
      </View>
      <FilterChips controls={controls} />
    </>
  );

  const emptyState =
    hasFilters || nameQuery ? (
      <EmptyState
        icon="account-search-outline"
        title={t('search.noMatch.title')}
        message={t('search.noMatch.message')}
        action={{ label: t('search.filters.clear'), onPress: clearSearch }}
      />
    ) : (
      <EmptyState
        icon="account-search-outline"
        title={t('search.noDietitians.title')}
        message={t('search.noDietitians.message')}
      />
    );

  return (
    <Screen title={t('search.title')} actions={<InboxButton />} toolbar={toolbar} isScrollable={false}>
      <PagedList
        ref={listRef}
        query={query}
        keyExtractor={(dietitian) => dietitian.id}
        renderItem={({ item }) => (
          <DietitianCard dietitian={item} filters={filters} onOpenProfile={openProfile} onBookSlot={bookSlot} />
        )}
        initialNumToRender={5}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          query.data?.items.length ? (
            <ResultsHeader resultCount={resultCount} sort={sort} onSortChange={setSort} />
          ) : undefined
        }
        skeleton={<DietitianCardSkeletons />}
        emptyState={emptyState}
      />
      <FilterSheet
        isVisible={isFilterSheetOpen}
        controls={controls}
        resultCount={resultCount}
        onClear={() => setFilters({})}
        onDismiss={() => setIsFilterSheetOpen(false)}
      />
    </Screen>
  );
}
