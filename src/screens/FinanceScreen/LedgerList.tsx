import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLedger, type LedgerEntry } from '../../api/ledger';
import { Card, EmptyState, PagedList, Skeleton, SkeletonRows, SwipeToDelete, Text } from '../../components';
import { useIsOffline, useRefetchOnFocus } from '../../hooks';
import { layout } from '../../theme';
import { formatDate } from '../../utils';
import { EntryRow } from './EntryRow';
import { styles } from './styles';
import { TotalsSummary } from './TotalsSummary';
import { useRemoveEntry } from './useRemoveEntry';

interface LedgerListProps {
  month: string;
  onAdd(): void;
  onEdit(entry: LedgerEntry): void;
}

export function LedgerList({ month, onAdd, onEdit }: LedgerListProps) {
  const { t } = useTranslation();
  const query = useLedger(month);
  const isOffline = useIsOffline();
  const { removeEntry } = useRemoveEntry();
  useRefetchOnFocus(query.refetch);

  function renderEntry({ item, index }: { item: LedgerEntry; index: number }) {
    const isFirstOfDay = query.data?.items[index - 1]?.date !== item.date;
    return (
      <View style={layout.stackTight}>
        {isFirstOfDay && (
          <Text variant="label" color="textSecondary" role="heading" style={styles.dayHeading}>
            {formatDate(item.date, 'dayMonthWeekday')}
          </Text>
        )}
        <SwipeToDelete isDisabled={isOffline} onDelete={() => removeEntry(item)}>
          <EntryRow entry={item} onPress={() => onEdit(item)} />
        </SwipeToDelete>
      </View>
    );
  }

  return (
    <PagedList
      query={query}
      keyExtractor={(entry) => entry.id}
      renderItem={renderEntry}
      contentContainerStyle={layout.stackTight}
      ListHeaderComponent={
        query.data?.items.length ? (
          <Card>
            <TotalsSummary totals={query.data.totals} />
          </Card>
        ) : undefined
      }
      skeleton={
        <>
          <Skeleton height={116} />
          <SkeletonRows />
        </>
      }
      emptyState={
        <EmptyState
          icon="wallet-outline"
          title={t('finance.empty.title')}
          message={t('finance.empty.message')}
          action={{ label: t('finance.empty.action'), variant: 'secondary', requiresNetwork: true, onPress: onAdd }}
        />
      }
    />
  );
}
