// Listed here instead of found by expo-router's own entry, so that the dev entry gets them too.
export const routeFiles = require.context('../app');
