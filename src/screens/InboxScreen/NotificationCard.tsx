import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Notification } from '../../api/notifications';
import { Card, IconBubble, Text, type IconName } from '../../components';
import { layout, type Tone } from '../../theme';
import { formatTime } from '../../utils';
import { styles } from './styles';

const ICONS: Record<Notification['kind'], { name: IconName; tone: Tone }> = {
  appointment_requested: { name: 'calendar-clock', tone: 'warning' },
  appointment_confirmed: { name: 'calendar-check', tone: 'primary' },
  appointment_declined: { name: 'calendar-remove', tone: 'neutral' },
  appointment_expired: { name: 'timer-sand-complete', tone: 'neutral' },
  appointment_cancelled: { name: 'calendar-remove', tone: 'danger' },
  appointment_rescheduled: { name: 'calendar-sync', tone: 'warning' },
  follow_up_booked: { name: 'calendar-plus', tone: 'primary' },
  reminder_h24: { name: 'bell-ring', tone: 'info' },
  reminder_h1: { name: 'alarm', tone: 'info' },
  program_assigned: { name: 'food-apple', tone: 'primary' },
  program_updated: { name: 'food-apple', tone: 'primary' },
  ticket_answered: { name: 'lifebuoy', tone: 'info' },
};

interface NotificationCardProps {
  notification: Notification;
  onPress(notification: Notification): void;
}

export function NotificationCard({ notification, onPress }: NotificationCardProps) {
  const { t } = useTranslation();
  const { kind, title, body, createdAt, isRead } = notification;
  const time = formatTime(createdAt);

  return (
    <Card
      tone={isRead ? 'neutral' : 'primary'}
      accessibilityLabel={[...(isRead ? [] : [t('notifications.unread')]), title, body, time].join(', ')}
      onPress={() => onPress(notification)}
      style={styles.card}
    >
      <IconBubble {...ICONS[kind]} size={40} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="label" color={isRead ? 'textBody' : 'text'} style={layout.fill}>
            {title}
          </Text>
          <View style={styles.time}>
            <Text variant="caption" color="textSecondary">
              {time}
            </Text>
            {!isRead && <View style={styles.unreadDot} />}
          </View>
        </View>
        <Text variant="bodySmall" color={isRead ? 'textSecondary' : 'textBody'}>
          {body}
        </Text>
      </View>
    </Card>
  );
}
