// Jest runs worklets as plain functions, so it needs neither their code strings nor source maps.
const jestWorkletOptions = { disableSourceMaps: true, omitNativeOnlyData: true };

module.exports = (api) =>
  api.env('test')
    ? {
        presets: [['babel-preset-expo', { worklets: false }]],
        plugins: [['react-native-worklets/plugin', jestWorkletOptions]],
      }
    : { presets: ['babel-preset-expo'] };
