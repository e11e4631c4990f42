import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '../../components';
import { useIsOffline } from '../../hooks';
import { useShareExport } from '../../hooks/useShareExport';
import { colors } from '../../theme';

export function ExportRow() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { shareExport, isExporting } = useShareExport();
  return (
    <ListRow
      icon="tray-arrow-down"
      title={t('account.export.title')}
      subtitle={t(isOffline ? 'common.offline.actionDisabled' : 'account.export.hint')}
      trailing={isExporting && <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />}
      isDisabled={isOffline || isExporting}
      onPress={shareExport}
    />
  );
}
