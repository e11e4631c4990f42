import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useProfile } from '../../api/profile';
import { Button, Card, IconBubble, Text } from '../../components';
import { layout } from '../../theme';

/** Shown while clients cannot book the dietitian, with the step that is missing. */
export function SetupCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile().data;

  if (!profile || (profile.published && profile.hasWorkingHours)) {
    return null;
  }
  const route = profile.published ? 'WorkingHours' : 'Publish';
  return (
    <Card tone="warning" style={layout.stack}>
      <View style={layout.row}>
        <IconBubble name="eye-off-outline" tone="warning" size={44} />
        <View style={layout.fill}>
          <Text variant="bodyStrong">{t(`dashboard.setup.${route}.title`)}</Text>
          <Text variant="caption" color="textSecondary">
            {t(`dashboard.setup.${route}.message`)}
          </Text>
        </View>
      </View>
      <Button label={t(`dashboard.setup.${route}.action`)} onPress={() => navigation.navigate(route)} />
    </Card>
  );
}
