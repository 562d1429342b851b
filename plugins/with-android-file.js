const fs = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/**
 * Writes a file that Expo's template does not have, under android/app/src.
 * @type {import('expo/config-plugins').ConfigPlugin<{ file: string, text: string }>}
 */
const withAndroidFile = (config, { file, text }) =>
  withDangerousMod(config, [
    'android',
    async mod => {
      const target = path.join(
        mod.modRequest.platformProjectRoot,
        'app/src',
        file
      );
      await fs.mkdir(path.dirname(target), { recursive: true });
      await fs.writeFile(target, text);
      return mod;
    }
  ]);

module.exports = { withAndroidFile };
