const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// Expo injects EXPO_PUBLIC_ variables into each bundle. A value in the app config would be cached.
process.env.EXPO_PUBLIC_PORT_OFFSET = process.env.PORT_OFFSET ?? '0';

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];

// A production bundle inlines the variable instead, so each offset needs its own transform cache.
if (process.env.NODE_ENV === 'production') {
  config.cacheVersion = `port-offset-${process.env.EXPO_PUBLIC_PORT_OFFSET}`;
}

module.exports = config;
