import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ClientRecord, Measurement } from '../../api/records';
import { IconButton, Screen, SegmentedControl } from '../../components';
import { layout } from '../../theme';
import { AppointmentsTab } from './AppointmentsTab';
import { DetailsSheet } from './DetailsSheet';
import { MeasurementSheet } from './MeasurementSheet';
import { MeasurementsTab } from './MeasurementsTab';
import { NotesTab } from './NotesTab';
import { ProgramsTab } from './ProgramsTab';
import { RecordFooter } from './RecordFooter';
import { RecordSummary } from './RecordSummary';
import { RECORD_TABS, type RecordTab } from './tabs';

type OpenSheet = { name: 'details' } | { name: 'measurement'; measurement?: Measurement };

export function RecordContent({ record }: { record: ClientRecord }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<RecordTab>('measurements');
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setSheet(null);
  const openMeasurement = (measurement?: Measurement) => setSheet({ name: 'measurement', measurement });

  const header = (
    <View style={layout.stack}>
      <RecordSummary record={record} />
      <SegmentedControl<RecordTab>
        options={RECORD_TABS.map((value) => ({ value, label: t(`records.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
    </View>
  );

  return (
    <Screen
      title={record.client.fullName}
      isScrollable={false}
      actions={
        <IconButton
          icon="pencil-outline"
          label={t('records.details.edit')}
          onPress={() => setSheet({ name: 'details' })}
          requiresNetwork
        />
      }
      footer={<RecordFooter record={record} tab={tab} onAddMeasurement={openMeasurement} />}
    >
      {tab === 'measurements' && <MeasurementsTab record={record} header={header} onEdit={openMeasurement} />}
      {tab === 'notes' && <NotesTab record={record} header={header} />}
      {tab === 'programs' && <ProgramsTab record={record} header={header} />}
      {tab === 'appointments' && <AppointmentsTab record={record} header={header} />}
      {sheet?.name === 'details' && <DetailsSheet record={record} onDismiss={closeSheet} />}
      {sheet?.name === 'measurement' && (
        <MeasurementSheet record={record} measurement={sheet.measurement} onDismiss={closeSheet} />
      )}
    </Screen>
  );
}
