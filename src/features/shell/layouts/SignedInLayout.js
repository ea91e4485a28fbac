import { Redirect, Stack, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useState } from 'react';

import { usePhotoRecovery } from '../../../files/photoRecovery';
import { addSignOutListener } from '../../../session/lifecycle';
import { useHasModule, useIsSignedIn } from '../../../session/store';
import { dismissDialog } from '../../../ui/overlays/Dialog';
import { ChatConnection } from '../../chat/components/ChatConnection';
import { NotificationListener } from '../../notifications/components/NotificationListener';
import { renderGatedScreen } from '../../plans/components/RequireModule';
import { UpgradeSheet } from '../../plans/components/UpgradeSheet';

function SignedInStack() {
  const hasCommunity = useHasModule('community');
  useEffect(() => addSignOutListener(dismissDialog), []);
  usePhotoRecovery();
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} screenLayout={renderGatedScreen} />
      <UpgradeSheet />
      <NotificationListener />
      {hasCommunity ? <ChatConnection /> : null}
    </>
  );
}

/** Separate from the layout, because `useUnstableGlobalHref` renders its caller on each navigation. */
function SignInRedirect({ shouldKeepLink }) {
  const href = useUnstableGlobalHref();
  const [params] = useState(shouldKeepLink && href !== '/' ? { next: href } : {});
  return <Redirect href={{ pathname: '/sign-in', params }} />;
}

export function SignedInLayout() {
  const isSignedIn = useIsSignedIn();
  // A link opened while signed out is kept; the screen that a member signs out from is not.
  const [shouldKeepLink] = useState(!isSignedIn);
  return isSignedIn ? <SignedInStack /> : <SignInRedirect shouldKeepLink={shouldKeepLink} />;
}
