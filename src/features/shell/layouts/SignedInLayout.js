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

export function SignedInLayout() {
  const isSignedIn = useIsSignedIn();
  const href = useUnstableGlobalHref();
  // A link opened while signed out is kept; the screen that a member signs out from is not.
  const [params] = useState(isSignedIn || href === '/' ? {} : { next: href });
  return isSignedIn ? <SignedInStack /> : <Redirect href={{ pathname: '/sign-in', params }} />;
}
