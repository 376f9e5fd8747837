import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { FontDisplay, useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { monitorConnection } from '@/services/connection';
import { restoreSession } from '@/services/session';

void SplashScreen.preventAutoHideAsync();

const FONT_FILES = {
  // Otherwise an icon first renders empty, and Android draws a map marker only once.
  ...Ionicons.font,
  Poppins_400Regular: { uri: Poppins_400Regular, display: FontDisplay.SWAP },
  Poppins_600SemiBold: { uri: Poppins_600SemiBold, display: FontDisplay.SWAP },
  Poppins_700Bold: { uri: Poppins_700Bold, display: FontDisplay.SWAP },
};

/** Loads fonts and stored state behind the splash screen. Returns whether the app can render. */
export function useStartup(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [isSessionRestored, setIsSessionRestored] = useState(false);
  const canRenderText = areFontsLoaded || fontError !== null || Platform.OS === 'web';
  const isReady = isSessionRestored && canRenderText;

  useEffect(() => {
    void restoreSession().finally(() => setIsSessionRestored(true));
  }, []);

  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    return monitorConnection();
  }, [isReady]);

  return isReady;
}
