import { useTranslation } from 'react-i18next';

import { useNow } from '../../api';
import { useMarkNotificationsRead, useNotifications, useNotificationStatus } from '../../api/notifications';
import { useCurrentUser } from '../../auth';
import { EmptyState, IconButton, PagedList, Screen, Text, useSnackbar } from '../../components';
import { useOpenTab } from '../../navigation';
import { useOpenNotification } from '../../notifications/useOpenNotification';
import { formatLongDay, toDateKey } from '../../utils';
import { NotificationCard } from './NotificationCard';
import { PermissionCard } from './PermissionCard';
import { styles } from './styles';

const EMPTY_ACTIONS = {
  client: { labelKey: 'notifications.empty.findDietitian', screen: 'Search' },
  dietitian: { labelKey: 'notifications.empty.openCalendar', screen: 'Calendar' },
} as const;

export function InboxScreen() {
  const openTab = useOpenTab();
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const { showError } = useSnackbar();
  const now = useNow();
  const query = useNotifications();
  const hasUnread = Boolean(useNotificationStatus().data?.unreadCount);
  const markRead = useMarkNotificationsRead();
  const openNotification = useOpenNotification();
  const { labelKey, screen } = EMPTY_ACTIONS[role];

  function isFirstOfDay(createdAt: string, index: number) {
    const previous = query.data?.items[index - 1];
    return !previous || toDateKey(previous.createdAt) !== toDateKey(createdAt);
  }

  return (
    <Screen
      title={t('notifications.title')}
      isScrollable={false}
      actions={
        hasUnread && (
          <IconButton
            icon="check-all"
            label={t('notifications.markAllRead')}
            isLoading={markRead.isPending}
            requiresNetwork
            onPress={() => markRead.mutate({}, { onError: showError })}
          />
        )
      }
    >
      <PagedList
        query={query}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={PermissionCard}
        renderItem={({ item, index }) => (
          <>
            {isFirstOfDay(item.createdAt, index) && (
              <Text role="heading" variant="label" color="textSecondary" style={styles.dayHeading}>
                {formatLongDay(item.createdAt, now)}
              </Text>
            )}
            <NotificationCard notification={item} onPress={openNotification} />
          </>
        )}
        emptyState={
          <EmptyState
            icon="bell-outline"
            title={t('notifications.empty.title')}
            message={t(`notifications.empty.${role}`)}
            action={{ label: t(labelKey), onPress: () => openTab(screen) }}
          />
        }
      />
    </Screen>
  );
}
