const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];

// On a phone, the reader's WebView requests `/../node_modules/expo/dom/entry.bundle`. URL parsing
// drops the `..`, and Metro would look inside dev/. An encoded slash keeps it.
const { rewriteRequestUrl } = config.server;
config.server.rewriteRequestUrl = (url) =>
  rewriteRequestUrl(url.replace('/node_modules/expo/dom/', '/..%2Fnode_modules/expo/dom/'));

module.exports = config;
