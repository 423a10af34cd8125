const REACT_NATIVE_WEB = /[\\/]react-native-web[\\/]/;

module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    plugins: ['@lingui/babel-plugin-lingui-macro'],
    overrides: [
      {
        // React Native loads a component at its first use. This package would load all at launch.
        test: (filename = '') => REACT_NATIVE_WEB.test(filename),
        presets: [
          ['babel-preset-expo', { disableImportExportTransform: false, lazyImports: () => true }],
        ],
      },
    ],
  };
};
