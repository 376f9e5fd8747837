import { Platform } from 'react-native';
import { HAS_ANDROID_MAP_KEY } from '@/constants/config';

/** An Android build crashes if it mounts a map without a Google Maps key. */
export const IS_MAP_AVAILABLE = Platform.OS !== 'android' || HAS_ANDROID_MAP_KEY;
