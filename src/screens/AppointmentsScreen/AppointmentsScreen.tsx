import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../api';
import { Screen, SegmentedControl } from '../../components';
import { InboxButton } from '../../components/InboxButton';
import { AppointmentList } from './AppointmentList';

const PERIODS = ['upcoming', 'past'] as const;

export function AppointmentsScreen() {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<Schema<'AppointmentPeriod'>>('upcoming');
  const options = PERIODS.map((value) => ({ value, label: t(`appointments.list.${value}`) }));

  return (
    <Screen
      title={t('appointments.list.title')}
      actions={<InboxButton />}
      toolbar={<SegmentedControl<typeof period> role="tab" options={options} value={period} onChange={setPeriod} />}
      isScrollable={false}
    >
      <AppointmentList key={period} period={period} />
    </Screen>
  );
}
