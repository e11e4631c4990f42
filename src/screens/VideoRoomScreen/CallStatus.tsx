import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { getErrorMessage } from '../../api';
import { EmptyState, Text } from '../../components';
import { colors, layout } from '../../theme';
import { styles } from './styles';
import type { CallState } from './useCall';

/** What the screen shows until the room's page has loaded. */
export function CallStatus({ state }: { state: CallState }) {
  const { t } = useTranslation();

  switch (state.status) {
    case 'denied':
      return (
        <EmptyState
          icon="video-off-outline"
          tone="warning"
          title={t('video.denied.title')}
          message={t('video.denied.message')}
        />
      );
    case 'preparing':
      return <EmptyState icon="progress-clock" title={t('video.preparing')} message={t('video.preparingMessage')} />;
    case 'notOpen':
      return (
        <EmptyState
          icon="clock-outline"
          tone="info"
          title={t('video.notOpen.title')}
          message={t('video.notOpen.message')}
        />
      );
    case 'failed':
      return (
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t('video.failed.title')}
          message={state.error ? getErrorMessage(state.error) : t('video.failed.message')}
        />
      );
    default:
      return (
        <View style={[layout.center, layout.stack, styles.progress]}>
          <ActivityIndicator size="large" color={colors.primary} />
          <Text color="textSecondary">{t('video.connecting')}</Text>
        </View>
      );
  }
}
