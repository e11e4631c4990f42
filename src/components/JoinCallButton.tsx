import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useInvalidateQueries, useNow, type Schema } from '../api';
import { useIsOffline } from '../offline/connectivity';
import { layout } from '../theme';
import { formatCountdown, formatDuration } from '../utils';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const ROOM_POLL_INTERVAL_MS = 10_000;
const SECONDS_COUNTDOWN_MS = 60_000;

interface JoinCallButtonProps {
  appointment: Pick<Schema<'AppointmentRead'>, 'id' | 'joinOpensAt' | 'joinClosesAt' | 'isRoomReady'>;
  variant?: ButtonProps['variant'];
}

/** Draws nothing for an appointment that has no call. */
export function JoinCallButton({ appointment, variant }: JoinCallButtonProps) {
  const { id, joinOpensAt, joinClosesAt, isRoomReady } = appointment;
  if (!joinOpensAt || !joinClosesAt) {
    return null;
  }
  return (
    <JoinControls
      appointmentId={id}
      opensAt={joinOpensAt}
      closesAt={joinClosesAt}
      isRoomReady={isRoomReady}
      variant={variant}
    />
  );
}

/** Covers a room that becomes ready while the WebSocket is down. */
function useRoomPolling(isPreparing: boolean): void {
  const invalidate = useInvalidateQueries();
  const isActive = useIsFocused() && isPreparing;

  useEffect(() => {
    if (isActive) {
      const timer = setInterval(() => invalidate('appointments', 'dashboard'), ROOM_POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isActive, invalidate]);
}

interface JoinControlsProps extends Pick<ButtonProps, 'variant'> {
  appointmentId: string;
  opensAt: string;
  closesAt: string;
  isRoomReady: boolean;
}

function JoinControls({ appointmentId, opensAt, closesAt, isRoomReady, variant }: JoinControlsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const now = useNow(1000).getTime();
  const isClosed = now >= Date.parse(closesAt);
  const remainingMs = Date.parse(opensAt) - now;
  useRoomPolling(!isRoomReady && !isClosed && !isOffline);

  function getDisabledReason(): { icon: IconName; text: string } | null {
    if (isClosed) {
      return { icon: 'video-off-outline', text: t('video.closed') };
    }
    if (!isRoomReady) {
      return { icon: 'progress-clock', text: t('video.preparing') };
    }
    if (remainingMs > 0) {
      const duration = remainingMs < SECONDS_COUNTDOWN_MS ? formatCountdown(remainingMs) : formatDuration(remainingMs);
      return { icon: 'timer-outline', text: t('video.opensIn', { duration }) };
    }
    return null;
  }
  const reason = getDisabledReason();

  return (
    <View style={layout.stackTight}>
      <Button
        label={t('video.join')}
        icon="video"
        variant={variant}
        isDisabled={reason !== null}
        requiresNetwork={reason === null}
        onPress={() => navigation.navigate('VideoRoom', { appointmentId })}
      />
      {reason && (
        <View style={[layout.rowTight, layout.center]}>
          <Icon name={reason.icon} size={16} color="textSecondary" />
          <Text variant="caption" color="textSecondary" style={layout.shrink}>
            {reason.text}
          </Text>
        </View>
      )}
    </View>
  );
}
