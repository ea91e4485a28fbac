import '../../../i18n/i18n';

import { Inter_300Light } from '@expo-google-fonts/inter/300Light';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useAdapters } from '../../../adapters/context';
import { queryClient } from '../../../api/queryClient';
import { restoreSession } from '../../../session/lifecycle';
import { useSessionStore } from '../../../session/store';
import { useSessionConnection } from '../../../session/useSessionConnection';
import { OverlayHost } from '../../../ui/overlays/ModalLayer';
import { useColors } from '../../../ui/theme';
import { useToastHaptics } from '../../../ui/overlays/Toast';

const FONTS = {
  Inter_300Light,
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
};

function subscribeToFocus(setFocused) {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
}

export function RootLayout() {
  const adapters = useAdapters();
  const { background } = useColors();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isRestored = useSessionStore((state) => state.isRestored);
  const isReady = isRestored && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    onlineManager.setEventListener(adapters.connectivity.subscribe);
    focusManager.setEventListener(subscribeToFocus);
    restoreSession(adapters);
  }, [adapters]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  useSessionConnection();
  useToastHaptics();

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider
            value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
          >
            <StatusBar style="auto" />
            <Stack screenOptions={{ headerShown: false }} />
            <OverlayHost />
          </ThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
