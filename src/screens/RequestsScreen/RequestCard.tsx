import { useTranslation } from 'react-i18next';

import type { Appointment } from '../../api/appointments';
import { Avatar, Card, ListRow, Text } from '../../components';
import { AppointmentProgress, StatusButtons } from '../../components/appointments';
import { formatDateTime, formatMoney, formatPersonName } from '../../utils';
import { styles } from './styles';

interface RequestCardProps {
  appointment: Appointment;
  now: Date;
  onPress(): void;
}

export function RequestCard({ appointment, now, onPress }: RequestCardProps) {
  const { t } = useTranslation();
  const { client, start, mode, price, note } = appointment;
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Avatar name={client.fullName} photoUrl={client.photoUrl} />}
        title={formatPersonName(client)}
        subtitle={`${formatDateTime(start)}\n${t(`common.mode.${mode}`)} · ${formatMoney(price)}`}
        onPress={onPress}
      />
      {note ? (
        <Text variant="bodySmall" color="textBody" numberOfLines={3}>
          “{note}”
        </Text>
      ) : null}
      <AppointmentProgress appointment={appointment} now={now} />
      <StatusButtons appointment={appointment} now={now} isCompact />
    </Card>
  );
}
