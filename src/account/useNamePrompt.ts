import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import {useEffect, useState} from 'react';

import {userIdAtom} from '@/atoms/session';
import {useProfile} from '@/hooks/useProfile';

/** Asks once per app start for the name that the user left out at sign-in. */
export function useNamePrompt(): void {
  const navigation = useNavigation();
  const userId = useAtomValue(userIdAtom);
  const [userIdToAsk, setUserIdToAsk] = useState(userId);
  const {data: profile, isSuccess, isFetchedAfterMount} = useProfile();
  // The name cannot be saved while only a cached profile is available.
  const isNameMissing =
    isSuccess && isFetchedAfterMount && profile.displayName === null;

  useEffect(() => {
    if (isNameMissing && userId === userIdToAsk) {
      setUserIdToAsk(null);
      navigation.navigate('EditName');
    }
  }, [isNameMissing, navigation, userId, userIdToAsk]);
}
