import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useSupportContact } from '../../api/legal';
import { BottomSheet, Button, Card, QueryView, SkeletonRows, Text, useSnackbar } from '../../components';
import { layout } from '../../theme';

export function SupportContactSheet({ onDismiss }: { onDismiss(): void }) {
  const { t } = useTranslation();
  const { showError } = useSnackbar();
  const query = useSupportContact();

  const composeEmail = (email: string) =>
    Linking.openURL(`mailto:${email}`).catch(() => showError(t('auth.welcome.noEmailApp')));

  return (
    <BottomSheet title={t('auth.welcome.support')} subtitle={t('auth.welcome.supportMessage')} onDismiss={onDismiss}>
      <QueryView query={query} skeleton={<SkeletonRows count={1} />}>
        {({ email, controllerName, controllerAddress }) => (
          <>
            <Card style={layout.stackTight}>
              <Text variant="bodyStrong" selectable>
                {email}
              </Text>
              <Text variant="caption" color="textSecondary">
                {`${controllerName}\n${controllerAddress}`}
              </Text>
            </Card>
            <Button label={t('auth.welcome.sendEmail')} icon="email-outline" onPress={() => composeEmail(email)} />
          </>
        )}
      </QueryView>
    </BottomSheet>
  );
}
