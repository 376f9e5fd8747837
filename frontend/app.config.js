// Adds the build-time settings to app.json. Asset paths there start with ../frontend so that they
// also resolve from the dev workspace.

const { expo } = require('./app.json');
const defaultPermissionTexts = require('./locales/permissions/en.json');

const API_URL = process.env.API_URL ?? '';
const GOOGLE_MAPS_ANDROID_KEY = process.env.GOOGLE_MAPS_ANDROID_KEY;
const linkHosts = API_URL.startsWith('https:') ? [new URL(API_URL).host] : [];
const LINKED_PATHS = ['/route/', '/chat', '/requests', '/week', '/pro'];

module.exports = {
  ...expo,
  ios: {
    ...expo.ios,
    infoPlist: { ...expo.ios.infoPlist, ...defaultPermissionTexts.ios },
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
  },
  android: {
    ...expo.android,
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: LINKED_PATHS.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  plugins: [
    ...expo.plugins,
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY }],
  ],
  extra: { apiUrl: API_URL, hasAndroidMapKey: Boolean(GOOGLE_MAPS_ANDROID_KEY) },
};
