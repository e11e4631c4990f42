import { View } from 'react-native';

import { layout, type ColorName } from '../../theme';
import { formatDateTime, formatMoney, formatPhoneLocalTime } from '../../utils';
import { Text } from '../Text';

interface SlotSummaryProps {
  start: string;
  /** In kuruş. */
  price?: number | null;
  caption?: string;
  captionColor?: ColorName;
}

/** The selected slot, for a screen's footer. */
export function SlotSummary({ start, price, caption, captionColor = 'textSecondary' }: SlotSummaryProps) {
  const phoneLocalTime = formatPhoneLocalTime(start);
  return (
    <View aria-live="polite">
      <View style={layout.rowBetween}>
        <Text variant="bodyStrong" style={layout.shrink}>
          {formatDateTime(start)}
        </Text>
        {typeof price === 'number' && <Text variant="section">{formatMoney(price)}</Text>}
      </View>
      {phoneLocalTime ? (
        <Text variant="caption" color="info">
          {phoneLocalTime}
        </Text>
      ) : null}
      {caption ? (
        <Text variant="caption" color={captionColor}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}
