import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '../../api';
import type { Appointment } from '../../api/appointments';
import { MODE_ICONS } from '../../constants/modes';
import { layout, statusTones } from '../../theme';
import { formatLongDay, formatMoney, formatTimeRange } from '../../utils';
import { formatOtherPartyName } from '../../utils/appointments';
import { StatusChip } from '../Badge';
import { BottomSheet } from '../BottomSheet';
import { Card } from '../Card';
import { ListGroup, ListRow } from '../ListRow';
import { Text } from '../Text';
import { AppointmentProgress } from './AppointmentProgress';
import { CancelSheet } from './CancelSheet';
import { DietitianButtons } from './DietitianButtons';
import { listStatusActions, StatusButtons } from './StatusButtons';

interface SheetProps {
  appointment: Appointment;
  onDismiss(): void;
}

function OpenActionsSheet({ appointment, onDismiss }: SheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(1000);
  const [isCancelling, setIsCancelling] = useState(false);
  const { id, start, end, status, mode, price, note } = appointment;

  function openDetail() {
    onDismiss();
    navigation.navigate('AppointmentDetail', { appointmentId: id });
  }

  if (isCancelling) {
    return <CancelSheet appointment={appointment} onDismiss={onDismiss} />;
  }
  return (
    <BottomSheet
      title={formatOtherPartyName(appointment, 'dietitian')}
      subtitle={formatLongDay(start, now)}
      onDismiss={onDismiss}
      footer={
        listStatusActions(appointment, now).length > 0 && (
          <StatusButtons appointment={appointment} now={now} onSettled={onDismiss} />
        )
      }
    >
      <Card tone={statusTones[status]} style={layout.stackTight}>
        <View style={layout.rowBetween}>
          <Text variant="value" style={layout.shrink}>
            {formatTimeRange(start, end)}
          </Text>
          <StatusChip status={status} />
        </View>
        <AppointmentProgress appointment={appointment} now={now} />
        {note ? (
          <Text variant="bodySmall" color="textBody" numberOfLines={3}>
            “{note}”
          </Text>
        ) : null}
      </Card>
      <ListGroup>
        <ListRow
          icon={MODE_ICONS[mode]}
          title={t('appointments.actions.openDetail')}
          subtitle={`${t(`common.mode.${mode}`)} · ${formatMoney(price)}`}
          onPress={openDetail}
        />
      </ListGroup>
      <DietitianButtons
        appointment={appointment}
        now={now}
        onCancel={() => setIsCancelling(true)}
        onNavigate={onDismiss}
      />
    </BottomSheet>
  );
}

/** What the dietitian can do with `appointment` now. The sheet is closed while it is null. */
export function AppointmentActionsSheet({
  appointment,
  onDismiss,
}: Pick<SheetProps, 'onDismiss'> & { appointment: Appointment | null | undefined }) {
  return appointment ? <OpenActionsSheet key={appointment.id} appointment={appointment} onDismiss={onDismiss} /> : null;
}
