import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LedgerEntry } from '../../api/ledger';
import { Card, IconBubble, Text } from '../../components';
import { layout } from '../../theme';
import { formatMoney, formatPersonName } from '../../utils';
import { CATEGORY_ICONS, ENTRY_TYPE_TONES } from './categories';
import { styles } from './styles';

export function EntryRow({ entry, onPress }: { entry: LedgerEntry; onPress(): void }) {
  const { t } = useTranslation();
  const tone = ENTRY_TYPE_TONES[entry.type];
  const category = t(`finance.categories.${entry.category}`);
  const clientName = entry.client && formatPersonName(entry.client);
  const title = clientName ?? category;
  const subtitle = [clientName && category, entry.memo].filter(Boolean).join(' · ');
  const amount = formatMoney(entry.amount);

  return (
    <Card
      onPress={onPress}
      accessibilityLabel={[title, subtitle, t(`finance.${entry.type}`), amount].filter(Boolean).join(', ')}
      style={[layout.row, styles.entryRow]}
    >
      <IconBubble name={CATEGORY_ICONS[entry.category]} tone={tone} />
      <View style={styles.entryBody}>
        <View style={styles.entryText}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <Text variant="bodyStrong" color={tone}>
          {`${entry.type === 'income' ? '+' : '−'}${amount}`}
        </Text>
      </View>
    </Card>
  );
}
