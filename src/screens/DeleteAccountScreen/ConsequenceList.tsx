import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { User } from '../../auth';
import { Card, Icon, SectionHeader, Text } from '../../components';
import { layout } from '../../theme';
import { styles } from './styles';

const OUTCOMES = {
  erased: {
    icon: 'close-circle-outline',
    color: 'danger',
    client: ['identity', 'clientRecords', 'comments', 'messages'],
    dietitian: ['identity', 'profile', 'practiceRecords', 'ledger', 'messages'],
  },
  kept: {
    icon: 'incognito',
    color: 'textSecondary',
    client: ['clientAppointments', 'stars'],
    dietitian: ['dietitianAppointments'],
  },
} as const;

interface ConsequenceListProps {
  outcome: keyof typeof OUTCOMES;
  userRole: User['role'];
}

export function ConsequenceList({ outcome, userRole }: ConsequenceListProps) {
  const { t } = useTranslation();
  const { icon, color, [userRole]: items } = OUTCOMES[outcome];
  return (
    <>
      <SectionHeader title={t(`account.deletion.${outcome}Title`)} />
      <Card style={layout.stack}>
        {items.map((item) => (
          <View key={item} style={styles.item}>
            <Icon name={icon} color={color} />
            <Text variant="bodySmall" color="textBody" style={layout.fill}>
              {t(`account.deletion.items.${item}`)}
            </Text>
          </View>
        ))}
      </Card>
    </>
  );
}
