import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withSpring } from 'react-native-reanimated';

import { IconBubble, Text } from '../../components';
import { layout } from '../../theme';
import { styles } from './styles';

// The screen's own transition ends first.
const ENTER_DELAY_MS = 200;

export function RequestSentBanner() {
  const { t } = useTranslation();
  const scale = useSharedValue(0.4);
  const iconStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.value }] }));

  useEffect(() => {
    scale.value = withDelay(ENTER_DELAY_MS, withSpring(1, { duration: 400, dampingRatio: 0.55 }));
  }, [scale]);

  return (
    <View aria-live="polite" style={[layout.row, styles.banner]}>
      <Animated.View style={iconStyle}>
        <IconBubble name="check-bold" tone="primary" size={48} />
      </Animated.View>
      <View style={layout.fill}>
        <Text variant="section">{t('appointments.detail.requestSent')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('appointments.detail.requestSentMessage')}
        </Text>
      </View>
    </View>
  );
}
