const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const REPOSITORY_DIRECTORY = path.dirname(__dirname);

/** Build the Metro configuration for a project root: the repository, or `dev/`. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.watchFolders = [REPOSITORY_DIRECTORY];
  config.resolver.blockList = [config.resolver.blockList, /[\\/]\.(venv|data)[\\/]/].flat();
  // The address is inlined into transformed files, so it must be part of their cache key.
  config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? '';
  return withNativeWind(config, {
    input: path.join(REPOSITORY_DIRECTORY, 'global.css'),
    configPath: path.join(REPOSITORY_DIRECTORY, 'tailwind.config.js'),
    disableTypeScriptGeneration: true,
    inlineRem: 16,
  });
}

module.exports = { createMetroConfig };
