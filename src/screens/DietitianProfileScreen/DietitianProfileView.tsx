import { useTranslation } from 'react-i18next';
import { View, type ScrollViewProps } from 'react-native';

import { hasErrorCode } from '../../api';
import { useDietitian, useDietitianReviews } from '../../api/dietitians';
import { Notice, PagedList, QueryView, SkeletonRows, useRefreshControl, useScreenContentStyle } from '../../components';
import { layout } from '../../theme';
import { ProfileDetails, ProfileDetailsSkeleton } from './ProfileDetails';
import { ReviewCard } from './ReviewCard';

interface DietitianProfileViewProps extends Pick<ScrollViewProps, 'onScroll'> {
  dietitianId: string;
}

/** A profile as clients see it, with its reviews. It scrolls by itself. */
export function DietitianProfileView({ dietitianId, onScroll }: DietitianProfileViewProps) {
  const { t } = useTranslation();
  const profileQuery = useDietitian(dietitianId);
  const reviewsQuery = useDietitianReviews(dietitianId);
  const contentStyle = useScreenContentStyle();
  const refetchAll = () => Promise.all([profileQuery.refetch(), reviewsQuery.refetch()]);
  const refreshControl = useRefreshControl(refetchAll);

  const details = (
    <QueryView query={{ ...profileQuery, refetch: refetchAll }} skeleton={<ProfileDetailsSkeleton />}>
      {(dietitian) => <ProfileDetails dietitian={dietitian} />}
    </QueryView>
  );

  if (!profileQuery.data || hasErrorCode(profileQuery.error, 'not_found')) {
    return <View style={[layout.fill, contentStyle]}>{details}</View>;
  }
  return (
    <PagedList
      query={reviewsQuery}
      keyExtractor={(review) => review.id}
      renderItem={({ item }) => <ReviewCard review={item} />}
      refreshControl={refreshControl}
      onScroll={onScroll}
      ListHeaderComponent={details}
      skeleton={<SkeletonRows count={2} />}
      emptyState={<Notice tone="neutral" icon="star-outline" message={t('dietitian.reviews.empty')} />}
    />
  );
}
