import { Redirect, Stack, useGlobalSearchParams } from 'expo-router';

import { useIsSignedIn } from '../../../session/store';

const APP_PATH_PATTERN = /^\/(?![/\\])/;

export function SignedOutLayout() {
  const { next = '' } = useGlobalSearchParams();
  if (useIsSignedIn())
    return <Redirect href={APP_PATH_PATTERN.test(next) ? next : '/'} withAnchor />;
  return <Stack screenOptions={{ headerShown: false }} />;
}
