import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, Button, Chip, Field, SelectField } from '../../components';
import type { FilterControl } from './filters';
import { styles } from './styles';

const ALL_CITIES = '';

interface FilterSheetProps {
  isVisible: boolean;
  controls: FilterControl[];
  /** Undefined until the results of the current filters have loaded. */
  resultCount: number | undefined;
  onClear(): void;
  onDismiss(): void;
}

/** Every filter at once. A change applies immediately, so the button can state the result count. */
export function FilterSheet({ isVisible, controls, resultCount, onClear, onDismiss }: FilterSheetProps) {
  const { t } = useTranslation();
  // The long list of specialties would push the other filters out of view.
  const orderedControls = [...controls].sort(
    (first, second) => Number(first.name === 'specialty') - Number(second.name === 'specialty'),
  );
  const footer = (
    <>
      <Button
        label={resultCount ? t('search.filters.showCount', { count: resultCount }) : t('search.filters.showResults')}
        onPress={onDismiss}
      />
      <Button
        variant="text"
        label={t('search.filters.clear')}
        isDisabled={controls.every((control) => control.value === undefined)}
        onPress={onClear}
      />
    </>
  );

  return (
    <BottomSheet isVisible={isVisible} title={t('search.filters.title')} footer={footer} onDismiss={onDismiss}>
      {orderedControls.map(({ name, label, options, value, setValue }) =>
        name === 'city' ? (
          <SelectField
            key={name}
            label={label}
            options={[{ value: ALL_CITIES, label: t('search.filters.allCities') }, ...options]}
            value={value ?? ALL_CITIES}
            onChange={(city) => setValue(city === ALL_CITIES ? undefined : city)}
          />
        ) : (
          <Field key={name} label={label}>
            <View style={styles.optionChips}>
              {options.map((option) => (
                <Chip
                  key={option.value}
                  role="radio"
                  label={option.label}
                  icon={option.icon}
                  isSelected={option.value === value}
                  onPress={() => setValue(option.value === value ? undefined : option.value)}
                />
              ))}
            </View>
          </Field>
        ),
      )}
    </BottomSheet>
  );
}
