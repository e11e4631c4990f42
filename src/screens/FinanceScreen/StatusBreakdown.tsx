import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { Report } from '../../api/reports';
import { Card, Text } from '../../components';
import { colors, layout, statusTones, tones } from '../../theme';
import { formatNoShowRate, listStatusRows } from '../../utils/report';
import { styles } from './styles';

const RING_SIZE = 96;
const RING_THICKNESS = 9;
const RING_CENTER = RING_SIZE / 2;
const RING = { cx: RING_CENTER, cy: RING_CENTER, r: (RING_SIZE - RING_THICKNESS) / 2, strokeWidth: RING_THICKNESS };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

function NoShowRing({ report }: { report: Report }) {
  const { t } = useTranslation();
  const rate = formatNoShowRate(report);
  return (
    <View accessible role="img" aria-label={`${t('finance.report.noShowRate')}, ${rate}`}>
      <Svg width={RING_SIZE} height={RING_SIZE} fill="none">
        <Circle {...RING} stroke={colors.raised} />
        {report.noShowRate ? (
          <Circle
            {...RING}
            stroke={colors.danger}
            strokeLinecap="round"
            strokeDasharray={[report.noShowRate * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform={`rotate(-90 ${RING_CENTER} ${RING_CENTER})`}
          />
        ) : null}
      </Svg>
      <View style={[StyleSheet.absoluteFill, layout.center]}>
        <Text variant="value">{rate}</Text>
        <Text variant="small" color="textSecondary">
          {t('finance.report.noShow')}
        </Text>
      </View>
    </View>
  );
}

export function StatusBreakdown({ report }: { report: Report }) {
  const { t } = useTranslation();
  const rows = listStatusRows(report);
  return (
    <Card style={styles.statusCard}>
      <NoShowRing report={report} />
      <View style={styles.statusRows}>
        {rows.map(({ status, label, count }) => (
          <View key={status} accessible aria-label={`${label}, ${count}`} style={layout.rowTight}>
            <View style={[styles.dot, { backgroundColor: tones[statusTones[status]].color }]} />
            <Text variant="bodySmall" color="textBody" style={layout.fill}>
              {label}
            </Text>
            <Text variant="label">{count}</Text>
          </View>
        ))}
        {rows.length === 0 && (
          <Text variant="bodySmall" color="textSecondary">
            {t('finance.report.noAppointments')}
          </Text>
        )}
      </View>
    </Card>
  );
}
