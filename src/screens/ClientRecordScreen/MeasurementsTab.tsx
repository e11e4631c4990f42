import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { getServerNow, useInvalidateQueries } from '../../api';
import type { Measurement } from '../../api/records';
import { EmptyState, SwipeToDelete, Text, Touchable, useRefreshControl, useScreenContentStyle } from '../../components';
import { useIsOffline } from '../../hooks';
import { layout } from '../../theme';
import { formatCompactDate } from '../../utils/formatCompactDate';
import { EMPTY_VALUE, formatMetricValue } from './metrics';
import { ProgressCard } from './ProgressCard';
import { styles } from './styles';
import type { RecordTabProps } from './tabs';
import { useRemoveMeasurement } from './useRemoveMeasurement';

function MeasurementValues({ measurement: { date, weightKg, waistCm } }: { measurement: Measurement }) {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="bodySmall" style={styles.measurementDate}>
        {formatCompactDate(date, getServerNow())}
      </Text>
      <Text variant="bodyStrong">{weightKg === null ? EMPTY_VALUE : formatMetricValue(weightKg, 'weightKg')}</Text>
      <Text variant="caption" color="textSecondary" align="right" style={styles.waist}>
        {waistCm !== null && `${t('records.measurements.waistCm')} ${formatMetricValue(waistCm, 'waistCm')}`}
      </Text>
    </>
  );
}

export function MeasurementsTab({ record, header, onEdit }: RecordTabProps & { onEdit(item: Measurement): void }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const invalidate = useInvalidateQueries();
  const contentStyle = useScreenContentStyle();
  const refreshControl = useRefreshControl(() => invalidate('records'));
  const { removeMeasurement } = useRemoveMeasurement(record.id);
  const { measurements } = record;

  return (
    <FlatList
      data={measurements}
      keyExtractor={(measurement) => measurement.id}
      contentContainerStyle={[contentStyle, styles.joinedRows]}
      indicatorStyle="white"
      refreshControl={refreshControl}
      ListHeaderComponent={
        <View style={[layout.stack, styles.listHeader]}>
          {header}
          <ProgressCard measurements={measurements} />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="scale-bathroom"
          title={t('records.measurements.emptyTitle')}
          message={t('records.measurements.emptyMessage')}
        />
      }
      renderItem={({ item, index }) => (
        <SwipeToDelete onDelete={() => removeMeasurement(item)} isDisabled={isOffline}>
          <Touchable
            accessibilityHint={t('records.measurements.edit')}
            disabled={isOffline}
            onPress={() => onEdit(item)}
            style={[
              layout.row,
              styles.measurementRow,
              index === 0 && styles.firstRow,
              index === measurements.length - 1 && styles.lastRow,
            ]}
          >
            <MeasurementValues measurement={item} />
          </Touchable>
        </SwipeToDelete>
      )}
    />
  );
}
