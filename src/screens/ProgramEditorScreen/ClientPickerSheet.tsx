import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordList } from '../../api/records';
import { Avatar, BottomSheet, EmptyState, ListRow, PagedList, SearchField } from '../../components';
import { useDebouncedValue } from '../../hooks';
import { styles } from './styles';

interface ClientPickerSheetProps {
  onSelect(recordId: string): void;
  onDismiss(): void;
}

export function ClientPickerSheet({ onSelect, onDismiss }: ClientPickerSheetProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const records = useRecordList(useDebouncedValue(searchText.trim()));

  return (
    <BottomSheet title={t('programs.actions.duplicateTitle')} isScrollable={false} isFullHeight onDismiss={onDismiss}>
      <SearchField label={t('records.list.search')} value={searchText} onChangeText={setSearchText} />
      <PagedList
        query={records}
        keyExtractor={(record) => record.id}
        contentContainerStyle={styles.clientList}
        renderItem={({ item: { id, client } }) => (
          <ListRow
            title={client.fullName}
            leading={<Avatar name={client.fullName} photoUrl={client.photoUrl} size={40} />}
            onPress={() => onSelect(id)}
          />
        )}
        emptyState={<EmptyState icon="account-search-outline" title={t('common.noResults')} />}
      />
    </BottomSheet>
  );
}
