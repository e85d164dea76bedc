const { withInfoPlist } = require('expo/config-plugins');

/** expo-task-manager always declares the `fetch` background mode, which the app does not use. */
module.exports = function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (modConfig) => {
    const { modResults } = modConfig;
    modResults.UIBackgroundModes = modResults.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
};
