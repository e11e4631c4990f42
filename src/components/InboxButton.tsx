import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useNotificationStatus } from '../api/notifications';
import { colors, layout, radius, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 9;

export function InboxButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useNotificationStatus().data?.unreadCount ?? 0;

  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={unreadCount > 0 ? t('notifications.titleWithUnread', { unreadCount }) : t('notifications.title')}
        onPress={() => navigation.navigate('Inbox')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={[layout.center, styles.badge]}>
          <Text variant="badge" color="onPrimary" allowFontScaling={false}>
            {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 22,
    height: 22,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
});
