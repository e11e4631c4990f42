import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOffline } from '../offline/connectivity';
import { layout, radius, spacing, tones } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner() {
  const { t } = useTranslation();
  if (!useIsOffline()) {
    return null;
  }
  return (
    <View role="status" aria-live="polite" style={[layout.rowTight, styles.banner]}>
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
