import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schema } from '../../api';
import { Card, Text } from '../../components';
import { layout } from '../../theme';
import { formatNumber } from '../../utils';
import { styles } from './styles';

export function RatingSummary({ dietitian }: { dietitian: Schema<'DietitianRead'> }) {
  const { t } = useTranslation();
  const { ratingAvg, ratingCount, starCounts } = dietitian;
  const chartSummary = starCounts
    .map(({ stars, count }) => `${t('dietitian.reviews.stars', { count: stars })}: ${count}`)
    .join(', ');

  return (
    <Card style={layout.stack}>
      <View style={styles.summary}>
        <View style={layout.center}>
          <Text variant={ratingAvg === null ? 'value' : 'hero'}>
            {ratingAvg === null ? t('dietitian.new') : formatNumber(ratingAvg, 1)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('dietitian.reviews.count', { count: ratingCount })}
          </Text>
        </View>
        <View accessible role="img" aria-label={chartSummary} style={layout.fill}>
          {starCounts.map(({ stars, count }) => (
            <View key={stars} style={layout.rowTight}>
              <Text variant="small" color="textSecondary" style={styles.starValue}>
                {stars}
              </Text>
              <View style={styles.track}>
                <View style={[styles.bar, { width: `${(100 * count) / ratingCount}%` }]} />
              </View>
            </View>
          ))}
        </View>
      </View>
      <Text variant="small" color="textSecondary">
        {t('dietitian.reviews.source')}
      </Text>
    </Card>
  );
}
