import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentUser } from '../../auth';
import { Avatar, Text } from '../../components';
import { InboxButton } from '../../components/InboxButton';
import { layout } from '../../theme';
import { formatDate, toIstanbulDate } from '../../utils';
import { styles } from './styles';

function getPartOfDay(now: Date) {
  const hour = toIstanbulDate(now).getHours();
  if (hour < 5 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}

export function DashboardHeader({ now }: { now: Date }) {
  const { t } = useTranslation();
  const { fullName, photoUrl } = useCurrentUser();
  return (
    <View style={[layout.row, styles.header]}>
      <Avatar name={fullName} photoUrl={photoUrl} />
      <View style={layout.fill}>
        <Text variant="caption" color="textSecondary">
          {formatDate(now, 'dayMonthWeekday')}
        </Text>
        <Text variant="value" role="heading" numberOfLines={2}>
          {t(`dashboard.greeting.${getPartOfDay(now)}`, { name: fullName.split(' ')[0] })}
        </Text>
      </View>
      <InboxButton />
    </View>
  );
}
