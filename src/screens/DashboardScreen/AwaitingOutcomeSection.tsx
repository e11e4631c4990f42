import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Appointment } from '../../api/appointments';
import { Badge, Card, IconButton, Text, Touchable } from '../../components';
import { useStatusAction } from '../../components/appointments/useStatusAction';
import { layout } from '../../theme';
import { formatPersonName, formatRelativeDateTime } from '../../utils';
import { isActionAllowed } from '../../utils/appointments';
import { styles } from './styles';

const OUTCOME_BUTTONS = [
  { action: 'no_show', icon: 'account-off-outline', color: 'text' },
  { action: 'complete', icon: 'check-bold', color: 'primary' },
] as const;

interface OutcomeRowProps {
  appointment: Appointment;
  now: Date;
  onPress(): void;
}

function OutcomeRow({ appointment, now, onPress }: OutcomeRowProps) {
  const { t } = useTranslation();
  const { runAction, runningAction } = useStatusAction(appointment);
  const name = formatPersonName(appointment.client);
  const time = formatRelativeDateTime(appointment.start, now);

  return (
    <View style={layout.rowTight}>
      <Touchable aria-label={`${name}, ${time}`} onPress={onPress} style={styles.outcomeSummary}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {`${time} · ${t(`common.mode.${appointment.mode}`)}`}
        </Text>
      </Touchable>
      {OUTCOME_BUTTONS.map(({ action, ...appearance }) => (
        <IconButton
          key={action}
          {...appearance}
          background="raised"
          label={`${t(`appointments.actions.${action}`)}: ${name}, ${time}`}
          isLoading={runningAction === action}
          isDisabled={runningAction !== null || !isActionAllowed(appointment, action, now)}
          requiresNetwork
          onPress={() => runAction(action)}
        />
      ))}
    </View>
  );
}

interface AwaitingOutcomeSectionProps {
  /** The oldest few of `totalCount`. */
  appointments: Appointment[];
  totalCount: number;
  now: Date;
  onSelect(appointmentId: string): void;
}

export function AwaitingOutcomeSection({ appointments, totalCount, now, onSelect }: AwaitingOutcomeSectionProps) {
  const { t } = useTranslation();
  if (totalCount === 0) {
    return null;
  }
  return (
    <Card tone="warning" style={[layout.stackTight, styles.outcomeCard]}>
      <View style={layout.rowBetween}>
        <Text role="heading" variant="label" color="warning" style={layout.shrink}>
          {t('dashboard.awaitingOutcome')}
        </Text>
        <Badge tone="warning" label={String(totalCount)} />
      </View>
      {appointments.map((appointment) => (
        <OutcomeRow key={appointment.id} appointment={appointment} now={now} onPress={() => onSelect(appointment.id)} />
      ))}
    </Card>
  );
}
