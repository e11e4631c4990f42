import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsOffline } from '../offline/connectivity';
import { layout, radius, spacing, tones } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isScreenFocused = useIsFocused();
  useAnnouncement(isOffline && isScreenFocused ? t('common.offline.title') : null);
  if (!isOffline) {
    return null;
  }
  return (
    <View role="status" style={[layout.rowTight, styles.banner]}>
      <Icon name="cloud-off-outline" size={18} color="warning" />
      <Text variant="label" color="warning">
        {t('common.offline.title')}
      </Text>
      <Text variant="small" color="textBody" align="right" style={layout.fill}>
        {t('common.offline.banner')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: spacing.screen,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.slot,
    backgroundColor: tones.warning.background,
  },
});
