import { useTranslation } from 'react-i18next';

import type { Schema } from '../../api';
import { MODE_ICONS } from '../../constants/modes';
import { formatMoney } from '../../utils';
import { listOfferedModes, type ModePrices } from '../../utils/dietitians';
import { SegmentedControl } from '../SegmentedControl';

interface ModePickerProps {
  dietitian: ModePrices;
  value: Schema<'Mode'>;
  onChange(mode: Schema<'Mode'>): void;
}

export function ModePicker({ dietitian, value, onChange }: ModePickerProps) {
  const { t } = useTranslation();
  const options = listOfferedModes(dietitian).map(({ mode, price }) => ({
    value: mode,
    label: `${t(`common.mode.${mode}`)} · ${formatMoney(price)}`,
    icon: MODE_ICONS[mode],
  }));
  return <SegmentedControl role="radio" accessibilityLabel={t('booking.mode')} {...{ options, value, onChange }} />;
}
