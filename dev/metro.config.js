const { getDefaultConfig } = require('expo/metro-config');
const { cacheVersion } = require('../frontend/metro.config');

const config = getDefaultConfig(__dirname);
config.cacheVersion = cacheVersion;

module.exports = config;
