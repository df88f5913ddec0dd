module.exports = (api) => {
  const forBrowsers = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: [['babel-preset-expo', { web: { worklets: false, reanimated: false } }]],
    // The preset's own use of this plugin also ships each worklet's source text, which only a phone reads.
    plugins: forBrowsers ? [['react-native-worklets/plugin', { omitNativeOnlyData: true }]] : [],
  };
};
