import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentUser } from '../../auth';
import { Button, Card, IconBubble, Notice, Screen, Text } from '../../components';
import { useShareExport } from '../../hooks/useShareExport';
import { layout } from '../../theme';
import { ConsequenceList } from './ConsequenceList';
import { useAccountDeletion } from './useAccountDeletion';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const { deleteAccount, isDeleting, errorMessage } = useAccountDeletion();
  const { shareExport, isExporting } = useShareExport();

  return (
    <Screen
      title={t('account.deletion.title')}
      footer={
        <>
          <Notice message={errorMessage} />
          <Button
            variant="danger"
            label={t('account.deletion.submit')}
            onPress={deleteAccount}
            isLoading={isDeleting}
            isDisabled={isExporting}
            requiresNetwork
          />
        </>
      }
    >
      <Card tone="danger" style={layout.row}>
        <IconBubble name="alert-outline" tone="danger" size={44} />
        <View style={layout.fill}>
          <Text variant="bodyStrong">{t('account.deletion.warning')}</Text>
          <Text variant="bodySmall" color="textBody">
            {t(`account.deletion.cancellation.${role}`)}
          </Text>
        </View>
      </Card>
      <Card style={layout.stack}>
        <Text variant="bodySmall" color="textBody">
          {t('account.deletion.exportHint')}
        </Text>
        <Button
          variant="tonal"
          icon="tray-arrow-down"
          label={t('account.export.title')}
          onPress={shareExport}
          isLoading={isExporting}
          isDisabled={isDeleting}
          isCompact
          requiresNetwork
        />
      </Card>
      <ConsequenceList outcome="erased" userRole={role} />
      <ConsequenceList outcome="kept" userRole={role} />
    </Screen>
  );
}
