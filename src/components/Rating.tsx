import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { formatNumber } from '../utils';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { Text } from './Text';

const STAR_VALUES = [1, 2, 3, 4, 5];

interface RatingProps {
  /** Null while the profile has too few reviews. */
  average: number | null;
  count: number;
}

/** "★ 4,9 (128)", or the "New" badge. */
export function Rating({ average, count }: RatingProps) {
  const { t } = useTranslation();
  if (average === null) {
    return <Badge label={t('dietitian.new')} tone="warning" />;
  }
  const rating = formatNumber(average, 1);
  return (
    <View
      accessible
      role="img"
      aria-label={`${t('dietitian.rating', { rating })}, ${t('dietitian.reviews.count', { count })}`}
      style={[styles.row, styles.spaced]}
    >
      <Icon name="star" size={16} color="warning" />
      <Text variant="label">{rating}</Text>
      <Text variant="caption" color="textSecondary">
        ({formatNumber(count, 0)})
      </Text>
    </View>
  );
}

export function Stars({ count, size = 15 }: { count: number; size?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('dietitian.reviews.stars', { count })} style={styles.row}>
      {STAR_VALUES.map((value) => (
        <Icon key={value} name="star" size={size} color={value <= count ? 'warning' : 'selected'} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spaced: { gap: spacing.xs },
});
