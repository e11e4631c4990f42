import { Fragment, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, G, Rect } from 'react-native-svg';

import type { MonthTotals } from '../../api/ledger';
import { Text, Touchable } from '../../components';
import { colors } from '../../theme';
import { formatDate, formatMoney } from '../../utils';
import { getLargestTotal } from '../../utils/report';
import { ENTRY_TYPE_TONES, ENTRY_TYPES } from './categories';
import { styles } from './styles';

const CHART_HEIGHT = 116;
const BAR_WIDTH = 16;
const BAR_GAP = 3;
const UNSELECTED_OPACITY = 0.55;

function MonthBars({ totals, largestTotal, opacity }: { totals: MonthTotals; largestTotal: number; opacity: number }) {
  const clipId = useId();
  return (
    <Svg width={2 * BAR_WIDTH + BAR_GAP} height={CHART_HEIGHT}>
      {ENTRY_TYPES.map((type, index) => {
        const track = { x: index * (BAR_WIDTH + BAR_GAP), width: BAR_WIDTH, height: CHART_HEIGHT, rx: BAR_WIDTH / 2 };
        // The bar is a second track, moved down and clipped, so that a small value keeps its proportion and its shape.
        return (
          <Fragment key={type}>
            <Defs>
              <ClipPath id={clipId + type}>
                <Rect {...track} />
              </ClipPath>
            </Defs>
            <Rect {...track} fill={colors.raised} />
            <G clipPath={`url(#${clipId + type})`} opacity={opacity}>
              <Rect
                {...track}
                y={CHART_HEIGHT * (1 - totals[type] / largestTotal)}
                fill={colors[ENTRY_TYPE_TONES[type]]}
              />
            </G>
          </Fragment>
        );
      })}
    </Svg>
  );
}

interface MonthChartProps {
  months: MonthTotals[];
  selectedMonth: string;
  onSelectMonth(month: string): void;
}

export function MonthChart({ months, selectedMonth, onSelectMonth }: MonthChartProps) {
  const { t } = useTranslation();
  const largestTotal = getLargestTotal(months);

  return (
    <View role="radiogroup" aria-label={t('finance.report.lastSixMonths')} style={styles.chart}>
      {months.map((totals) => {
        const isSelected = totals.month === selectedMonth;
        return (
          <Touchable
            key={totals.month}
            role="radio"
            aria-checked={isSelected}
            aria-label={t('finance.report.monthSummary', {
              month: formatDate(totals.month, 'monthYear'),
              income: formatMoney(totals.income),
              expense: formatMoney(totals.expense),
            })}
            onPress={() => onSelectMonth(totals.month)}
            style={styles.chartColumn}
          >
            <MonthBars totals={totals} largestTotal={largestTotal} opacity={isSelected ? 1 : UNSELECTED_OPACITY} />
            <Text variant={isSelected ? 'badge' : 'small'} color={isSelected ? 'text' : 'textSecondary'}>
              {formatDate(totals.month, 'monthShort')}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
