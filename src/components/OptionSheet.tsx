import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { layout, sizes, spacing } from '../theme';
import { foldText, matchesQuery } from '../utils/text';
import { BottomSheet } from './BottomSheet';
import { Icon, type IconName } from './Icon';
import { SearchField } from './SearchField';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_SEARCHABLE_OPTION_COUNT = 12;

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface OptionSheetProps<Value> {
  isVisible: boolean;
  title: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onSelect(value: NoInfer<Value>): void;
  /** Also called after a selection. */
  onDismiss(): void;
}

/** Labels that start with `query` come before those that only contain it. */
function searchOptions<Value>(options: readonly Option<Value>[], query: string): Option<Value>[] {
  const getRank = ({ label }: Option<Value>) => (foldText(label).startsWith(foldText(query.trim())) ? 0 : 1);
  return options
    .filter(({ label }) => matchesQuery(label, query))
    .sort((first, second) => getRank(first) - getRank(second));
}

/** A single choice. A long list gets a search field. */
export function OptionSheet<Value extends string | number | null>({
  isVisible,
  title,
  options,
  value,
  onSelect,
  onDismiss,
}: OptionSheetProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;

  function closeSheet() {
    setQuery('');
    onDismiss();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onDismiss={closeSheet}
      isScrollable={false}
      isFullHeight={isSearchable}
    >
      {isSearchable && <SearchField label={t('common.search')} value={query} onChangeText={setQuery} />}
      <FlatList
        data={query ? searchOptions(options, query) : options}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={20}
        ListEmptyComponent={
          <Text color="textSecondary" align="center" style={styles.empty}>
            {t('common.noResults')}
          </Text>
        }
        renderItem={({ item }) => {
          const isSelected = item.value === value;
          return (
            <Touchable
              role="radio"
              aria-label={item.label}
              aria-checked={isSelected}
              onPress={() => {
                onSelect(item.value);
                closeSheet();
              }}
              style={[layout.row, styles.option]}
            >
              {item.icon && <Icon name={item.icon} color={isSelected ? 'primary' : 'textSecondary'} />}
              <Text
                variant={isSelected ? 'bodyStrong' : 'body'}
                color={isSelected ? 'primary' : 'text'}
                style={layout.fill}
              >
                {item.label}
              </Text>
              {isSelected && <Icon name="check" color="primary" />}
            </Touchable>
          );
        }}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: sizes.field, paddingVertical: spacing.sm },
  empty: { padding: spacing.xl },
});
