import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCatalog } from '../../api/catalog';
import { useProfile } from '../../api/profile';
import { QueryView, Screen, Skeleton } from '../../components';
import type { ScreenProps } from '../../navigation';
import { layout, radius, sizes } from '../../theme';
import { ProfileForm } from './ProfileForm';

function ProfileSkeleton() {
  return (
    <>
      <Skeleton height={80} />
      <View style={layout.center}>
        <Skeleton width={96} height={96} borderRadius={radius.full} />
      </View>
      <Skeleton height={sizes.field} />
      <Skeleton height={120} />
      <Skeleton height={160} />
    </>
  );
}

export function ProfileEditScreen({ route }: ScreenProps<'ProfileEdit'>) {
  const { t } = useTranslation();
  const profileQuery = useProfile();
  const catalogQuery = useCatalog();
  const isOnboarding = route.params?.isOnboarding ?? false;
  const title = t(isOnboarding ? 'profile.onboarding.title' : 'profile.title');

  if (profileQuery.data && catalogQuery.data) {
    return (
      <ProfileForm title={title} profile={profileQuery.data} catalog={catalogQuery.data} isOnboarding={isOnboarding} />
    );
  }
  const query = {
    data: undefined,
    error: profileQuery.error ?? catalogQuery.error,
    isFetching: profileQuery.isFetching || catalogQuery.isFetching,
    refetch: () => Promise.all([profileQuery.refetch(), catalogQuery.refetch()]),
  };
  return (
    <Screen title={title}>
      <QueryView query={query} skeleton={<ProfileSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
