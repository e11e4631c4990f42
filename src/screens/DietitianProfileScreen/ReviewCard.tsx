import { View } from 'react-native';

import type { Schema } from '../../api';
import { Avatar, Card, Text } from '../../components';
import { Stars } from '../../components/Rating';
import { layout } from '../../theme';
import { formatDate, formatPersonName } from '../../utils';

export function ReviewCard({ review }: { review: Schema<'PublicReview'> }) {
  return (
    <Card style={layout.stackTight}>
      <View style={layout.row}>
        <Avatar name={review.authorName} size={36} />
        <View style={layout.fill}>
          <Text variant="label">{formatPersonName({ fullName: review.authorName })}</Text>
          <Text variant="small" color="textSecondary">
            {formatDate(review.createdAt, 'monthYear')}
          </Text>
        </View>
        <Stars count={review.stars} />
      </View>
      {review.comment ? (
        <Text variant="bodySmall" color="textBody">
          {review.comment}
        </Text>
      ) : null}
    </Card>
  );
}
