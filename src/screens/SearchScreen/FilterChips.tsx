import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Chip, OptionSheet } from '../../components';
import type { FilterControl } from './filters';
import { styles } from './styles';

export function FilterChips({ controls }: { controls: FilterControl[] }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.chipRow}
      contentContainerStyle={styles.chipRowContent}
    >
      {controls.map((control) => (
        <FilterChip key={control.name} control={control} />
      ))}
    </ScrollView>
  );
}

function FilterChip({ control: { label, options, value, setValue } }: { control: FilterControl }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      {selectedOption ? (
        <Chip
          isSelected
          label={selectedOption.label}
          accessibilityLabel={t('search.filters.remove', { label: selectedOption.label })}
          trailingIcon="close"
          onPress={() => setValue(undefined)}
        />
      ) : (
        <Chip label={label} trailingIcon="chevron-down" onPress={() => setIsOpen(true)} />
      )}
      <OptionSheet<string | number>
        isVisible={isOpen}
        title={label}
        options={options}
        value={value}
        onSelect={setValue}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}
