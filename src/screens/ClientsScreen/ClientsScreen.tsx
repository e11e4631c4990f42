import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItemInfo } from 'react-native';

import type { RecordSummary } from '../../api/records';
import { EmptyState, PagedList, Screen, SearchField, SkeletonRows } from '../../components';
import { useDebouncedValue, useIsOffline, useRefetchOnFocus } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { ClientRow } from './ClientRow';
import { styles } from './styles';
import { UnsentNotes } from './UnsentNotes';
import { useClientSearch } from './useClientSearch';

const renderClient = ({ item }: ListRenderItemInfo<RecordSummary>) => <ClientRow record={item} />;

export function ClientsScreen({ navigation }: ScreenProps<'Clients'>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const nameQuery = useDebouncedValue(searchText.trim());
  const records = useClientSearch(nameQuery);
  const isListPartial = useIsOffline() && records.hasNextPage;
  useRefetchOnFocus(records.refetch);

  return (
    <Screen
      title={t('common.tabs.Clients')}
      toolbar={<SearchField label={t('records.list.search')} value={searchText} onChangeText={setSearchText} />}
      isScrollable={false}
    >
      <PagedList
        query={records}
        renderItem={renderClient}
        keyExtractor={(record) => record.id}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        skeleton={<SkeletonRows count={6} />}
        ListHeaderComponent={UnsentNotes}
        emptyState={
          nameQuery ? (
            <EmptyState
              icon="account-search-outline"
              title={t('records.list.noMatchTitle')}
              message={t(isListPartial ? 'records.list.noCachedMatchMessage' : 'records.list.noMatchMessage')}
              action={{ label: t('records.list.clearSearch'), variant: 'secondary', onPress: () => setSearchText('') }}
            />
          ) : (
            <EmptyState
              icon="account-group-outline"
              title={t('records.list.emptyTitle')}
              message={t('records.list.emptyMessage')}
              action={{ label: t('records.list.emptyAction'), onPress: () => navigation.navigate('ProfileEdit') }}
            />
          )
        }
      />
    </Screen>
  );
}
