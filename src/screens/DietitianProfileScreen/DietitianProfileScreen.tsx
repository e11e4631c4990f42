import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasErrorCode, useNow } from '../../api';
import { useDietitian } from '../../api/dietitians';
import { Button, Screen, Text } from '../../components';
import type { ScreenProps } from '../../navigation';
import { layout } from '../../theme';
import { formatRelativeDateTime } from '../../utils';
import { DietitianProfileView } from './DietitianProfileView';
import { styles } from './styles';

/** The scroll offset at which the name under the portrait has left the screen. */
const NAME_BOTTOM_OFFSET = 145;

function FirstSlot({ start }: { start: string | null }) {
  const { t } = useTranslation();
  const now = useNow();
  // A cached profile can be days old.
  if (start !== null && new Date(start) <= now) {
    return null;
  }
  return (
    <View style={layout.shrink}>
      <Text variant="caption" color="textSecondary">
        {t(start ? 'dietitian.firstSlot' : 'dietitian.noSlots')}
      </Text>
      {start ? <Text variant="bodyStrong">{formatRelativeDateTime(start, now)}</Text> : null}
    </View>
  );
}

export function DietitianProfileScreen({ route: { params }, navigation }: ScreenProps<'DietitianProfile'>) {
  const { t } = useTranslation();
  const [isNameHidden, setIsNameHidden] = useState(false);
  const { data: dietitian, error } = useDietitian(params.dietitianId);

  const footer = dietitian && !hasErrorCode(error, 'not_found') && (
    <View style={styles.footer}>
      <FirstSlot start={dietitian.firstSlot} />
      <Button
        label={t('dietitian.book')}
        isDisabled={dietitian.firstSlot === null}
        onPress={() => navigation.navigate('Booking', params)}
        style={styles.bookButton}
      />
    </View>
  );

  return (
    <Screen title={isNameHidden ? dietitian?.fullName : undefined} isScrollable={false} footer={footer}>
      <DietitianProfileView
        dietitianId={params.dietitianId}
        onScroll={({ nativeEvent }) => setIsNameHidden(nativeEvent.contentOffset.y > NAME_BOTTOM_OFFSET)}
      />
    </Screen>
  );
}
