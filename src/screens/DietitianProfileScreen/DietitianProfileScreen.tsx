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

export function DietitianProfileScreen({ route: { params }, navigation }: ScreenProps<'DietitianProfile'>) {
  const { t } = useTranslation();
  const now = useNow();
  const [isNameHidden, setIsNameHidden] = useState(false);
  const { data: dietitian, error } = useDietitian(params.dietitianId);

  const footer = dietitian && !hasErrorCode(error, 'not_found') && (
    <View style={styles.footer}>
      <View style={layout.shrink}>
        <Text variant="caption" color="textSecondary">
          {t(dietitian.firstSlot ? 'dietitian.firstSlot' : 'dietitian.noSlots')}
        </Text>
        {dietitian.firstSlot ? (
          <Text variant="bodyStrong">{formatRelativeDateTime(dietitian.firstSlot, now)}</Text>
        ) : null}
      </View>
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
