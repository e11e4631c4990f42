import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { queryRoots } from '../../api';
import { Button, Card, IconBubble, Text } from '../../components';
import { useDevice } from '../../device/DeviceContext';
import { useRequestNotificationPermission } from '../../notifications/useRequestNotificationPermission';
import { layout } from '../../theme';
import { styles } from './styles';

export function PermissionCard() {
  const { t } = useTranslation();
  const { notifications, permissions } = useDevice();
  const requestPermission = useRequestNotificationPermission();
  // As a query, the permission is read again when the user returns from Settings.
  const { data: permission } = useQuery({
    queryKey: [...queryRoots.notifications, 'permission'],
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
  });

  if (!permission || permission === 'granted') {
    return null;
  }
  const isDenied = permission === 'denied';
  return (
    <Card tone="warning" style={layout.stack}>
      <View style={layout.columns}>
        <IconBubble name="bell-off-outline" tone="warning" size={40} />
        <View style={styles.texts}>
          <Text variant="label">{t('notifications.permission.title')}</Text>
          <Text variant="bodySmall" color="textBody">
            {t('notifications.permission.message')}
          </Text>
        </View>
      </View>
      <Button
        label={t(isDenied ? 'notifications.permission.openSettings' : 'notifications.permission.allow')}
        variant="secondary"
        isCompact
        onPress={isDenied ? permissions.openSettings : requestPermission}
      />
    </Card>
  );
}
