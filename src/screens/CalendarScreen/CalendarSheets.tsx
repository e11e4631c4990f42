import { useTranslation } from 'react-i18next';

import type { Schema } from '../../api';
import type { Block } from '../../api/calendar';
import { useSnackbar } from '../../components';
import { AppointmentActionsSheet } from '../../components/appointments';
import { ConflictsSheet, type ConflictingAppointment } from '../../components/practice';
import type { DateInput } from '../../utils';
import { BlockFormSheet } from './BlockFormSheet';
import { BlockSheet } from './BlockSheet';
import { DaySheet } from './DaySheet';
import { LegendSheet } from './LegendSheet';
import type { CalendarDay } from './weekLayout';

export type CalendarSheet =
  | { type: 'legend' }
  | { type: 'day'; dateKey: string }
  | { type: 'appointment'; appointmentId: string }
  | { type: 'block'; block: Block }
  | { type: 'newBlock'; start: DateInput }
  | { type: 'conflicts'; appointments: ConflictingAppointment[] };

/** Replaces the open sheet. Null closes it. */
export type OpenSheet = (sheet: CalendarSheet | null) => void;

interface CalendarSheetsProps {
  sheet: CalendarSheet;
  days: CalendarDay[];
  onOpenSheet: OpenSheet;
}

export function CalendarSheets({ sheet, days, onOpenSheet }: CalendarSheetsProps) {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const closeSheet = () => onOpenSheet(null);

  function handleBlockCreated({ conflictingAppointments: appointments }: Schema<'BlockCreated'>) {
    if (appointments.length > 0) {
      onOpenSheet({ type: 'conflicts', appointments });
    } else {
      closeSheet();
      showMessage(t('calendar.block.added'));
    }
  }

  switch (sheet.type) {
    case 'legend':
      return <LegendSheet onDismiss={closeSheet} />;
    case 'day': {
      const day = days.find(({ dateKey }) => dateKey === sheet.dateKey);
      return day && <DaySheet day={day} onOpenSheet={onOpenSheet} onDismiss={closeSheet} />;
    }
    case 'appointment': {
      const entry = days.flatMap((day) => day.appointments).find(({ item }) => item.id === sheet.appointmentId);
      return <AppointmentActionsSheet appointment={entry?.item} onDismiss={closeSheet} />;
    }
    case 'block':
      return <BlockSheet block={sheet.block} onDismiss={closeSheet} />;
    case 'newBlock':
      return <BlockFormSheet initialStart={sheet.start} onCreated={handleBlockCreated} onDismiss={closeSheet} />;
    case 'conflicts':
      return (
        <ConflictsSheet title={t('calendar.block.added')} appointments={sheet.appointments} onDismiss={closeSheet} />
      );
  }
}
