const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.dirname(__dirname);

/** `expo start` has no entry flag, so each development entry is an Expo project root of its own. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [repositoryRoot];
  // The publisher writes thousands of files there while Metro runs.
  const generatedDirectory = path.join(repositoryRoot, 'var', path.sep);
  config.resolver.blockList = [
    config.resolver.blockList,
    new RegExp(`^${generatedDirectory.replace(/\W/g, '\\$&')}`),
  ].flat();
  return withNativeWind(config, {
    input: path.join(repositoryRoot, 'global.css'),
    configPath: path.join(repositoryRoot, 'tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
