import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { User } from '../../auth';
import { Avatar, Badge, Card, Icon, Text } from '../../components';
import { layout } from '../../theme';
import { formatPhone } from '../../utils';
import { styles } from './styles';

export function IdentityCard({ user, onPress }: { user: User; onPress(): void }) {
  const { t } = useTranslation();
  const phone = formatPhone(user.phone);
  return (
    <Card
      tone="primary"
      accessibilityLabel={`${user.fullName}, ${phone}. ${t('account.edit.open')}`}
      onPress={onPress}
      style={layout.row}
    >
      <Avatar name={user.fullName} photoUrl={user.photoUrl} size={64} />
      <View style={styles.identity}>
        <Text variant="section">{user.fullName}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {phone}
        </Text>
        <View style={layout.rowBetween}>
          <Badge label={t(`account.roles.${user.role}`)} tone="primary" />
          <Icon name="pencil-outline" color="textSecondary" />
        </View>
      </View>
    </Card>
  );
}
