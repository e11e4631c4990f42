import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Appointment, StatusAction } from '../../api/appointments';
import { useIsOffline } from '../../hooks';
import { layout } from '../../theme';
import { isActionAllowed } from '../../utils/appointments';
import { Button } from '../Button';
import { Text } from '../Text';
import { useStatusAction } from './useStatusAction';

const DISPLAY_ORDER: StatusAction[] = ['decline', 'confirm', 'no_show', 'complete'];

export function listStatusActions(appointment: Appointment, now: Date): StatusAction[] {
  return DISPLAY_ORDER.filter((action) => isActionAllowed(appointment, action, now));
}

interface StatusButtonsProps {
  appointment: Appointment;
  now: Date;
  isCompact?: boolean;
  onSettled?(): void;
}

/** The decision that the dietitian can make now: decline or confirm, no-show or complete. */
export function StatusButtons({ appointment, now, isCompact, onSettled }: StatusButtonsProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { runAction, runningAction } = useStatusAction(appointment, onSettled);
  const actions = listStatusActions(appointment, now);

  if (actions.length === 0) {
    return null;
  }
  return (
    <View style={layout.stackTight}>
      <View style={layout.columns}>
        {actions.map((action) => (
          <Button
            key={action}
            label={t(`appointments.actions.${action}`)}
            variant={action === 'confirm' || action === 'complete' ? 'primary' : 'secondary'}
            isCompact={isCompact}
            isLoading={runningAction === action}
            isDisabled={isOffline || (runningAction !== null && runningAction !== action)}
            onPress={() => runAction(action)}
            style={layout.fill}
          />
        ))}
      </View>
      {isOffline && (
        <Text variant="small" color="textSecondary" align="center">
          {t('common.offline.actionDisabled')}
        </Text>
      )}
    </View>
  );
}
