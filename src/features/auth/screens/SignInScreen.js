import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSessionStore } from '../../../session/store';
import { Headline, Logo } from '../../../ui/content/Brand';
import { RowGroup } from '../../../ui/content/Card';
import { Illustration } from '../../../ui/content/Illustration';
import { Notice } from '../../../ui/content/Notice';
import { Row, RowIcon } from '../../../ui/content/Row';
import { Screen, ScreenScroll } from '../../../ui/layout/Screen';
import { InactiveSheet } from '../components/InactiveSheet';
import { MembershipSheet } from '../components/MembershipSheet';
import { SignInForm } from '../components/SignInForm';

function setSignOutReason(signOutReason) {
  useSessionStore.setState({ signOutReason });
}

export function SignInScreen() {
  const { t } = useTranslation('auth');
  const signOutReason = useSessionStore((state) => state.signOutReason);
  const [isMembershipOpen, setIsMembershipOpen] = useState(false);
  const [deletionMessage, setDeletionMessage] = useState(null);
  const isInactive = signOutReason === 'inactive';

  function showInactiveNotice({ reason, message }) {
    setDeletionMessage(reason === 'deletion_pending' ? message : null);
    setSignOutReason('inactive');
  }

  return (
    <Screen>
      <ScreenScroll className="gap-5 px-6 pt-9">
        <Logo size={38} />
        <View className="h-32 flex-row gap-2">
          <Illustration name="threadSpools" className="flex-1 rounded-card" />
          <Illustration name="linenApron" className="flex-1 rounded-b-card rounded-t-[56px]" />
          <Illustration name="embroideryHoop" className="flex-1 rounded-card" />
        </View>
        <View className="-mx-1">
          <Headline boldLine={t('headline.bold')} lightLine={t('headline.light')} />
        </View>
        {signOutReason && !isInactive ? (
          <Notice tone="info" message={t(`signedOut.${signOutReason}`)} />
        ) : null}
        <SignInForm onInactive={showInactiveNotice} />
        <RowGroup>
          <Row
            leading={<RowIcon icon={Sparkles} tone="accent" size={44} />}
            title={t('membership.title')}
            subtitle={t('membership.subtitle')}
            subtitleLines={2}
            hasChevron
            onPress={() => setIsMembershipOpen(true)}
          />
        </RowGroup>
      </ScreenScroll>
      <MembershipSheet visible={isMembershipOpen} onClose={() => setIsMembershipOpen(false)} />
      <InactiveSheet
        visible={isInactive}
        deletionMessage={deletionMessage}
        onClose={() => setSignOutReason(null)}
      />
    </Screen>
  );
}
