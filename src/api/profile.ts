import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, queryRoots, useInvalidateQueries, type Schema } from '.';

export type Profile = Schema<'ProfileRead'>;
export type RequiredField = Profile['missingFields'][number];

export function useProfile() {
  return useQuery({ queryKey: queryRoots.profile, queryFn: ({ signal }) => api.get('/profile', { signal }) });
}

function useStoreProfile() {
  const queryClient = useQueryClient();
  const invalidate = useInvalidateQueries();
  return (profile: Profile) => {
    queryClient.setQueryData(queryRoots.profile, profile);
    void invalidate('dietitians', 'dashboard');
  };
}

export function useSaveProfile() {
  return useMutation({
    mutationFn: (body: Schema<'ProfileUpdate'>) => api.put('/profile', { body }),
    onSuccess: useStoreProfile(),
  });
}

export function useSetPublished() {
  return useMutation({
    mutationFn: (published: boolean) => api.put('/profile/published', { body: { published } }),
    onSuccess: useStoreProfile(),
  });
}
