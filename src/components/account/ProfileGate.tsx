import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';

import type {Profile} from '@/api/generated/api';
import ErrorState from '@/components/ErrorState';
import ListSkeleton from '@/components/ListSkeleton';
import {useProfile} from '@/hooks/useProfile';

/** Renders `children` once the profile is available, and its loading or error state until then. */
export default function ProfileGate({
  children,
}: {
  children: (profile: Profile) => ReactElement;
}): ReactElement {
  const {data: profile, error, isFetching, refetch} = useProfile();
  if (profile !== undefined) {
    return children(profile);
  }
  return error !== null && !isFetching ? (
    <ScrollView contentContainerClassName="grow">
      <ErrorState error={error} onRetry={() => void refetch()} />
    </ScrollView>
  ) : (
    <ListSkeleton leading="avatar" />
  );
}
