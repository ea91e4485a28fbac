import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { invalidateAfter } from '../../../api/queryClient';
import { goBack } from '../../../lib/navigation';
import { useIsSignedIn } from '../../../session/store';
import { IconButton } from '../../../ui/controls/Button';
import { Screen } from '../../../ui/layout/Screen';
import { BackButton } from '../../../ui/layout/ScreenHeader';
import { Text } from '../../../ui/content/Text';
import { confirmDiscard, useUnsavedChangesGuard } from '../../../ui/forms/useUnsavedChangesGuard';
import { WebPage } from '../components/WebPage';

export function WebScreen() {
  const { t } = useTranslation();
  const { path } = useLocalSearchParams();
  const pageRef = useRef(null);
  const [{ title, canGoBack }, setNavigation] = useState({ title: '', canGoBack: false });
  const isSignedIn = useIsSignedIn();
  const [wasOpenedSignedIn] = useState(isSignedIn);
  const hasSessionEnded = wasOpenedSignedIn && !isSignedIn;
  const [isDirty, setIsDirty] = useState(false);
  useUnsavedChangesGuard(isDirty && !hasSessionEnded);

  const goBackInPage = useCallback(async () => {
    if (isDirty && !(await confirmDiscard())) return;
    setIsDirty(false);
    pageRef.current?.goBack();
  }, [isDirty]);

  // This route is also public, so no layout redirects it to the sign-in screen.
  useFocusEffect(
    useCallback(() => {
      if (hasSessionEnded) goBack();
    }, [hasSessionEnded]),
  );

  useFocusEffect(
    useCallback(() => {
      if (!canGoBack) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        if (!pageRef.current) return false;
        goBackInPage();
        return true;
      });
      return () => subscription.remove();
    }, [canGoBack, goBackInPage]),
  );

  // A page may have changed anything that the screens beneath show.
  useEffect(() => () => invalidateAfter('webPage'), []);

  function goBackOrClose() {
    if (canGoBack && pageRef.current) goBackInPage();
    else goBack();
  }

  /** The server's `unsaved-changes.js` posts `{type: 'form', isDirty}`. */
  function handleMessage(message) {
    if (message.type === 'form') setIsDirty(message.isDirty);
  }

  return (
    <Screen>
      <View className="flex-row items-center gap-3 border-b border-muted px-5 py-3">
        <BackButton onPress={goBackOrClose} />
        <Text
          variant="strong"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className="flex-1 text-center"
        >
          {/* Until a page has a title, the WebView reports its address, which holds the code. */}
          {title.includes('/web/session') ? '' : title}
        </Text>
        <IconButton icon={X} label={t('actions.close')} onPress={() => goBack()} />
      </View>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <WebPage
          ref={pageRef}
          path={path}
          onNavigate={setNavigation}
          onMessage={handleMessage}
          onError={() => setIsDirty(false)}
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}
