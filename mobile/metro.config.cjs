const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const SHARED_DIR = path.resolve(__dirname, '../packages/shared');
const BROWSER_STAND_INS = { 'react-native-linear-gradient': 'react-native-web-linear-gradient' };

const config = getDefaultConfig(__dirname);
config.watchFolders = [SHARED_DIR];
// The browser build takes CanvasKit along as a file, so our own server serves it.
config.resolver.assetExts.push('wasm');

// A module runs when it is first used, so start-up does not wait for the card, map or place code.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

config.resolver.resolveRequest = (context, name, platform) => {
  const origin = context.originModulePath;
  if (name.startsWith('.')) {
    // Our imports end in `.js` so that Node can run them, but Metro finds `.web.js` twins only without it.
    const isOurs = !origin.startsWith(path.join(__dirname, 'node_modules'));
    return context.resolveRequest(context, isOurs ? name.replace(/\.js$/, '') : name, platform);
  }
  // The shared package must use the app's copies of its libraries, or the bundle would hold two of each.
  const from = origin.startsWith(SHARED_DIR) ? { ...context, originModulePath: __filename } : context;
  return context.resolveRequest(from, (platform === 'web' && BROWSER_STAND_INS[name]) || name, platform);
};

module.exports = config;
