import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Appointment } from '../../api/appointments';
import { Button, Card, Text } from '../../components';
import { Stars } from '../../components/Rating';
import { layout } from '../../theme';
import { formatDateTime } from '../../utils';
import { isActionAllowed } from '../../utils/appointments';

interface ReviewCardProps {
  appointment: Appointment;
  now: Date;
  onEdit(): void;
}

export function ReviewCard({ appointment, now, onEdit }: ReviewCardProps) {
  const { t } = useTranslation();
  const { review } = appointment;

  if (review === null) {
    return null;
  }
  return (
    <Card style={layout.stackTight}>
      <View style={layout.rowBetween}>
        <Text variant="bodyStrong" style={layout.shrink}>
          {t('reviews.ownReview')}
        </Text>
        <Stars count={review.stars} size={20} />
      </View>
      {review.comment ? (
        <Text variant="bodySmall" color="textBody">
          {review.comment}
        </Text>
      ) : null}
      {isActionAllowed(appointment, 'review', now) && (
        <>
          <Button label={t('reviews.edit')} variant="secondary" isCompact requiresNetwork onPress={onEdit} />
          <Text variant="caption" color="textSecondary" align="center">
            {t('reviews.editDeadline', { time: formatDateTime(review.editDeadline) })}
          </Text>
        </>
      )}
    </Card>
  );
}
