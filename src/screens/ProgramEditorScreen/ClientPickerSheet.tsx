import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordList, type RecordSummary } from '../../api/records';
import { Avatar, BottomSheet, EmptyState, ListRow, PagedList, SearchField } from '../../components';
import { useDebouncedValue } from '../../hooks';
import { styles } from './styles';

type ClientOption = Pick<RecordSummary, 'id' | 'client'>;

interface ClientPickerSheetProps {
  /** Listed first until the user searches. */
  currentRecord: ClientOption;
  onSelect(recordId: string): void;
  onDismiss(): void;
}

export function ClientPickerSheet({ currentRecord, onSelect, onDismiss }: ClientPickerSheetProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const records = useRecordList(useDebouncedValue(searchText.trim()));

  const renderOption = ({ id, client }: ClientOption, subtitle?: string) => (
    <ListRow
      title={client.fullName}
      subtitle={subtitle}
      leading={<Avatar name={client.fullName} photoUrl={client.photoUrl} size={40} />}
      onPress={() => onSelect(id)}
    />
  );

  return (
    <BottomSheet title={t('programs.actions.duplicateTitle')} isScrollable={false} isFullHeight onDismiss={onDismiss}>
      <SearchField label={t('records.list.search')} value={searchText} onChangeText={setSearchText} />
      <PagedList
        query={records}
        keyExtractor={(record) => record.id}
        contentContainerStyle={styles.clientList}
        ListHeaderComponent={searchText ? null : renderOption(currentRecord, t('programs.actions.sameClient'))}
        renderItem={({ item }) => (!searchText && item.id === currentRecord.id ? null : renderOption(item))}
        emptyState={<EmptyState icon="account-search-outline" title={t('common.noResults')} />}
      />
    </BottomSheet>
  );
}
