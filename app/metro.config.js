const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

const source = path.join(__dirname, 'src');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // The workspace hoists packages to the repository's root.
  watchFolders: ['../node_modules', '../client', '../contract'].map(folder =>
    path.join(__dirname, folder),
  ),
  resolver: {
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        context,
        name.startsWith('@/') ? path.join(source, name.slice(2)) : name,
        platform,
      ),
  },
});

module.exports = withNativeWind(config, {
  input: path.join(source, 'themes/tailwind.css'),
  inlineRem: 16,
});
