// Android can end the app while the camera is open, and delivers the photo at the next launch.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';

import { useAdapters } from '../adapters/context';
import { showErrorToast } from '../ui/overlays/Toast';

const PATHNAME_KEY = 'photoPickerPathname';

const useRecoveryStore = create(() => ({ photo: null, pathname: null }));

/** Store the screen that is about to open a picker. */
export function savePickerPathname(pathname) {
  return AsyncStorage.setItem(PATHNAME_KEY, pathname);
}

async function recoverPhoto(pickers) {
  const photo = await pickers.recoverPhoto();
  const pathname = photo && (await AsyncStorage.getItem(PATHNAME_KEY));
  if (!pathname) return;
  useRecoveryStore.setState({ photo, pathname });
  router.navigate(pathname);
}

/** Reopen the screen whose photo arrived after a restart. The signed-in layout calls this once. */
export function usePhotoRecovery() {
  const { pickers } = useAdapters();
  useEffect(() => void recoverPhoto(pickers).catch(showErrorToast), [pickers]);
}

/** Call `onRecover` once with the photo that was recovered for the screen at `pathname`. */
export function useRecoveredPhoto(pathname, onRecover) {
  const photo = useRecoveryStore((state) => (state.pathname === pathname ? state.photo : null));
  const deliverPhoto = useEffectEvent((file) => onRecover(file));
  useEffect(() => {
    if (!photo) return;
    useRecoveryStore.setState({ photo: null });
    deliverPhoto(photo);
  }, [photo]);
}
