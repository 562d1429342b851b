const { withInfoPlist } = require('expo/config-plugins');

/**
 * expo-task-manager always declares iOS's background fetch mode. The location
 * task does not need it, and Chalkmile has nothing to fetch.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = config =>
  withInfoPlist(config, mod => {
    const modes = mod.modResults.UIBackgroundModes ?? [];
    mod.modResults.UIBackgroundModes = modes.filter(mode => mode !== 'fetch');
    return mod;
  });
