// Metro needs `Promise.withResolvers`, which Node 20 lacks.
require('core-js/actual/promise/with-resolvers');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.blockList = [config.resolver.blockList, /[\\/]\.build[\\/]/].flat();

module.exports = config;
