import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { AirbnbRating } from 'react-native-ratings';

import { Text } from '../../components';
import { colors, layout } from '../../theme';

const STAR_COUNT = 5;
// React 19 ignores the library's defaultProps, so each of these must be passed.
const STAR_PROPS = {
  count: STAR_COUNT,
  size: 44,
  starImage: require('./star.png'),
  selectedColor: colors.warning,
  unSelectedColor: colors.textDisabled,
  showRating: false,
};
const STAR_LABEL_KEYS = ['unrated', 'veryPoor', 'poor', 'fair', 'good', 'excellent'] as const;
const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface StarInputProps {
  /** 0 until a star is chosen. */
  value: number;
  onChange(stars: number): void;
  error?: string;
}

/** The library's stars have no labels, so a screen reader gets the row as one adjustable control. */
export function StarInput({ value, onChange, error }: StarInputProps) {
  const { t } = useTranslation();

  function adjustValue({ nativeEvent }: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    onChange(Math.min(STAR_COUNT, Math.max(1, value + step)));
  }

  return (
    <View style={layout.stackTight}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('reviews.rating')}
        aria-valuemin={0}
        aria-valuemax={STAR_COUNT}
        aria-valuenow={value}
        aria-valuetext={t('dietitian.reviews.stars', { count: value })}
        accessibilityActions={ADJUSTMENT_ACTIONS}
        onAccessibilityAction={adjustValue}
      >
        <AirbnbRating {...STAR_PROPS} defaultRating={value} onFinishRating={onChange} />
      </View>
      <Text variant="label" color={error ? 'danger' : 'textBody'} role={error ? 'alert' : undefined} align="center">
        {error ?? t(`reviews.starLabels.${STAR_LABEL_KEYS[value] ?? 'unrated'}`)}
      </Text>
    </View>
  );
}
