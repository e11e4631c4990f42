import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import type { Appointment } from '../../api/appointments';
import { Button } from '../../components';
import { listStatusActions, StatusButtons } from '../../components/appointments';
import { JoinCallButton } from '../../components/JoinCallButton';
import { isActionAllowed, isCallAvailable } from '../../utils/appointments';

type FooterAction = 'join' | 'status' | 'rate' | 'bookAgain';

const MAX_FOOTER_ACTION_COUNT = 2;

/** What the viewer can do next, most urgent first. */
export function listFooterActions(appointment: Appointment, now: Date): FooterAction[] {
  const availability: [FooterAction, boolean][] = [
    ['rate', appointment.review === null && isActionAllowed(appointment, 'review', now)],
    ['join', isCallAvailable(appointment, now)],
    ['status', listStatusActions(appointment, now).length > 0],
    ['bookAgain', isActionAllowed(appointment, 'book_again', now)],
  ];
  return availability
    .flatMap(([action, isAvailable]) => (isAvailable ? [action] : []))
    .slice(0, MAX_FOOTER_ACTION_COUNT);
}

interface DetailFooterProps {
  appointment: Appointment;
  now: Date;
  onRate(): void;
}

export function DetailFooter({ appointment, now, onRate }: DetailFooterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = listFooterActions(appointment, now);

  const controls = {
    rate: <Button label={t('reviews.rate')} icon="star" requiresNetwork onPress={onRate} />,
    join: (
      <JoinCallButton
        appointment={appointment}
        variant={appointment.status === 'confirmed' ? 'primary' : 'secondary'}
      />
    ),
    status: <StatusButtons appointment={appointment} now={now} />,
    bookAgain: (
      <Button
        label={t('appointments.actions.book_again')}
        variant={actions.length === 1 ? 'primary' : 'text'}
        onPress={() =>
          navigation.navigate('Booking', { dietitianId: appointment.dietitian.id, mode: appointment.mode })
        }
      />
    ),
  };

  return actions.map((action) => <Fragment key={action}>{controls[action]}</Fragment>);
}
