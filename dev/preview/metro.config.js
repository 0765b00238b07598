const { join } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Expo watches only the workspaces, and the stand-ins are not one.
config.watchFolders.push(join(__dirname, '../fakes'));

module.exports = config;
