import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getServerNow } from '../../api';
import type { Measurement } from '../../api/records';
import { Badge, Card, Chip, Text } from '../../components';
import { layout } from '../../theme';
import { formatCompactDate } from '../../utils/formatCompactDate';
import {
  formatChange,
  formatMetricNumber,
  formatMetricValue,
  getSeries,
  METRIC_UNITS,
  METRICS,
  type Metric,
} from './metrics';
import { styles } from './styles';
import { TrendChart } from './TrendChart';

function getTrendIcon(change: number) {
  if (change === 0) {
    return 'trending-neutral';
  }
  return change > 0 ? 'trending-up' : 'trending-down';
}

export function ProgressCard({ measurements }: { measurements: Measurement[] }) {
  const { t } = useTranslation();
  const [selectedMetric, setSelectedMetric] = useState<Metric>();
  const metrics = METRICS.filter((name) => measurements.some((measurement) => measurement[name] !== null));
  const metric = metrics.find((name) => name === selectedMetric) ?? metrics[0] ?? 'weightKg';
  const series = getSeries(measurements, metric);
  const first = series.at(0);
  const last = series.at(-1);
  if (!first || !last) {
    return null;
  }

  const now = getServerNow();
  const labels = {
    metric: t(`records.measurements.${metric}`),
    firstDate: formatCompactDate(first.date, now),
    firstValue: formatMetricValue(first.value, metric),
    lastDate: formatCompactDate(last.date, now),
    lastValue: formatMetricValue(last.value, metric),
  };

  return (
    <Card style={styles.progressCard}>
      <View style={[layout.wrap, styles.spread]}>
        <Text variant="hero">
          {formatMetricNumber(last.value)}
          <Text color="textSecondary">{` ${METRIC_UNITS[metric]}`}</Text>
        </Text>
        <View role="radiogroup" style={layout.rowTight}>
          {metrics.map((name) => (
            <Chip
              key={name}
              role="radio"
              label={t(`records.measurements.${name}`)}
              isSelected={name === metric}
              onPress={() => setSelectedMetric(name)}
            />
          ))}
        </View>
      </View>
      {series.length === 1 ? (
        <Badge label={t('records.measurements.first')} />
      ) : (
        <View style={layout.stackTight}>
          <Badge
            tone="primary"
            icon={getTrendIcon(last.value - first.value)}
            label={formatChange(first, last, metric)}
          />
          <TrendChart series={series} summary={t('records.measurements.chartSummary', labels)} />
          <View aria-hidden style={layout.rowBetween}>
            <Text variant="small" color="textSecondary" style={layout.shrink}>
              {`${labels.firstDate} · ${labels.firstValue}`}
            </Text>
            <Text variant="small" color="textSecondary">
              {labels.lastDate}
            </Text>
          </View>
        </View>
      )}
    </Card>
  );
}
