const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Metro only notices edits outside the project directory in these folders.
config.watchFolders = ['src', 'assets'].map((name) => path.resolve(__dirname, '../..', name));

module.exports = config;
