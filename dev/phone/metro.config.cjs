const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

module.exports = {
  ...getDefaultConfig(__dirname),
  watchFolders: ['.', '../server', '../../core', '../../mobile', '../../node_modules'].map(folder =>
    path.resolve(__dirname, folder),
  ),
};
