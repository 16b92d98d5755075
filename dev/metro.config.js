const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Metro sees only the files under its root unless they are listed here.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
