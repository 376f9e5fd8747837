const { getDefaultConfig } = require('expo/metro-config');
const appConfig = require('./app.config');

const config = getDefaultConfig(__dirname);

// The web bundle inlines the app config, so cached transforms would keep an earlier API_URL.
config.cacheVersion = JSON.stringify(appConfig);

module.exports = config;
