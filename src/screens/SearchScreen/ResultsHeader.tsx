import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { Schema } from '../../api';
import { Button, OptionSheet, Text } from '../../components';
import { colors, layout } from '../../theme';
import { styles } from './styles';

const SORTS = ['rating', 'price'] as const;

interface ResultsHeaderProps {
  /** Undefined while the list still shows the previous filters' results. */
  resultCount: number | undefined;
  sort: Schema<'DietitianSort'>;
  onSortChange(sort: Schema<'DietitianSort'>): void;
}

export function ResultsHeader({ resultCount, sort, onSortChange }: ResultsHeaderProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={[layout.rowBetween, styles.resultsHeader]}>
      {resultCount === undefined ? (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.textSecondary} />
      ) : (
        <Text variant="bodySmall" color="textSecondary" aria-live="polite">
          {t('search.resultCount', { count: resultCount })}
        </Text>
      )}
      <Button variant="text" icon="swap-vertical" label={t(`search.sort.${sort}`)} onPress={() => setIsOpen(true)} />
      <OptionSheet
        isVisible={isOpen}
        title={t('search.sort.title')}
        options={SORTS.map((value) => ({ value, label: t(`search.sort.${value}Option`) }))}
        value={sort}
        onSelect={onSortChange}
        onDismiss={() => setIsOpen(false)}
      />
    </View>
  );
}
