import { useEffect } from 'react';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';

/** Its `user` access shows sign-in and onboarding. Once this renders, both are complete. */
export function SignInScreen() {
  const navigation = useAppNavigation();
  useEffect(() => navigation.goBack(), [navigation]);
  return null;
}
