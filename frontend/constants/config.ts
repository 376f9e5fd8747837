// Build-time settings, from app.config.js.

import Constants from 'expo-constants';

const extra = Constants.expoConfig?.extra as { apiUrl: string; hasAndroidMapKey: boolean };

/** Empty in the web build, which calls the server that serves it. */
export const API_URL = extra.apiUrl || globalThis.location?.origin;
export const HAS_ANDROID_MAP_KEY = extra.hasAndroidMapKey;

if (!API_URL) throw new Error('API_URL must be set when building for iOS or Android');
