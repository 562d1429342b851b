const fs = require('node:fs');
const path = require('node:path');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/**
 * @param {string} file
 * @returns {boolean}
 */
function isProgram(file) {
  try {
    fs.accessSync(file, fs.constants.X_OK);
    return fs.statSync(file).isFile();
  } catch {
    return false;
  }
}

/**
 * Finds the installed Chromium, so that Playwright downloads no browser.
 * @returns {string}
 */
function chromiumPath() {
  const chosen = process.env.CHROMIUM_PATH;

  if (chosen) {
    if (!isProgram(chosen)) {
      throw new Error(`CHROMIUM_PATH is not a program: ${chosen}`);
    }

    return chosen;
  }

  const suffix = process.platform === 'win32' ? '.exe' : '';
  const folders = (process.env.PATH ?? '')
    .split(path.delimiter)
    .filter(Boolean);
  const found = NAMES.flatMap(name =>
    folders.map(folder => path.join(folder, name + suffix))
  ).find(isProgram);

  if (!found) {
    throw new Error(
      `Chromium was not found. Put one of ${NAMES.join(', ')} on PATH, or set CHROMIUM_PATH to the browser's program.`
    );
  }

  return found;
}

module.exports = { chromiumPath };
