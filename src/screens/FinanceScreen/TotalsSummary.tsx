import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MonthTotals } from '../../api/ledger';
import { Text } from '../../components';
import { colors, layout } from '../../theme';
import { formatMoney } from '../../utils';
import { ENTRY_TYPE_TONES, ENTRY_TYPES } from './categories';
import { styles } from './styles';

export function TotalsSummary({ totals }: { totals: MonthTotals }) {
  const { t } = useTranslation();
  const net = formatMoney(totals.net);
  return (
    <View>
      <View accessible aria-label={`${t('finance.net')}, ${net}`}>
        <Text variant="caption" color="textSecondary">
          {t('finance.net')}
        </Text>
        <Text variant="hero" color={totals.net < 0 ? 'expense' : 'text'} numberOfLines={1} adjustsFontSizeToFit>
          {net}
        </Text>
      </View>
      <View style={styles.legend}>
        {ENTRY_TYPES.map((type) => (
          <View key={type} accessible style={layout.rowTight}>
            <View style={[styles.dot, { backgroundColor: colors[ENTRY_TYPE_TONES[type]] }]} />
            <Text variant="caption" color="textSecondary">
              {t(`finance.${type}`)}
            </Text>
            <Text variant="label">{formatMoney(totals[type])}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
