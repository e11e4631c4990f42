import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getServerNow } from '../../api';
import type { RecordSummary } from '../../api/records';
import { Avatar, Card, Icon, Text } from '../../components';
import { layout } from '../../theme';
import { formatRelativeDateTime } from '../../utils';
import { formatCompactDate } from '../../utils/formatCompactDate';
import { styles } from './styles';

export const ClientRow = memo(({ record }: { record: RecordSummary }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = getServerNow();
  const { client, lastAppointmentStart, nextAppointmentStart } = record;

  return (
    <Card onPress={() => navigation.navigate('ClientRecord', { recordId: record.id })} style={[layout.row, styles.row]}>
      <Avatar name={client.fullName} photoUrl={client.photoUrl} size={48} />
      <View style={layout.fill}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {client.fullName}
        </Text>
        <Text variant="caption" color="textSecondary">
          {lastAppointmentStart
            ? t('records.list.lastAppointment', { date: formatCompactDate(lastAppointmentStart, now) })
            : t('records.list.noLastAppointment')}
        </Text>
        {nextAppointmentStart && (
          <Text variant="caption" color="primary">
            {t('records.list.nextAppointment', { time: formatRelativeDateTime(nextAppointmentStart, now) })}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" size={22} color="textSecondary" />
    </Card>
  );
});
