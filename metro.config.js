const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Without `module`, @hookform/resolvers/zod and redux-persist resolve to CommonJS, and each loads
// a second copy of its peer dependency.
config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];

// Expo's own import transform prepares for tree shaking, which is off, and emits a getter for each
// export. React Native's Babel transform, which Jest also uses, gives a bundle 3% smaller.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
