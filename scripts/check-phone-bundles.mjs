// Exports the iOS and Android bundles, and reads their source maps to check
// that they hold the product and none of its tooling. Needs no SDK.
import fs from 'node:fs';
import path from 'node:path';
import { ROOT, runCheck, runOffline } from './expo-check.mjs';

const PLATFORMS = ['ios', 'android'];
const REQUIRED = ['src/app/', 'src/device/'];
const TOOLING = /^(dev|test|e2e|bench)\//;
/** Hermes ships no compiler for Linux on Arm. */
const HAS_COMPILER = !(
  process.platform === 'linux' && process.arch.startsWith('arm')
);

/** @param {string} file */
const readJson = file => JSON.parse(fs.readFileSync(file, 'utf8'));

/**
 * A map names a source by its full path, or from the root with a slash first.
 * @param {string} source
 * @returns {string}
 */
const fromRoot = source =>
  source.replace(ROOT, '').replaceAll('\\', '/').replace(/^\//, '');

/**
 * @param {string} platform
 * @param {string} bundle
 * @returns {string[]}
 */
function bundleProblems(platform, bundle) {
  const sources = readJson(`${bundle}.map`).sources.map(fromRoot);
  const own = sources.filter(source => source.startsWith('src/'));
  const megabytes = (fs.statSync(bundle).size / 1e6).toFixed(2);
  console.log(
    `${platform}: ${megabytes} MB (${path.extname(bundle)}), ${sources.length} modules, ${own.length} from src/`
  );
  return [
    ...REQUIRED.filter(
      folder => !own.some(source => source.startsWith(folder))
    ).map(folder => `The ${platform} bundle has nothing from ${folder}.`),
    ...sources
      .filter(source => TOOLING.test(source))
      .map(source => `The ${platform} bundle contains ${source}.`)
  ];
}

await runCheck('Phone bundles', folder => {
  runOffline('expo', [
    'export',
    ...PLATFORMS.flatMap(platform => ['--platform', platform]),
    ...(HAS_COMPILER ? [] : ['--no-bytecode']),
    '--output-dir',
    folder,
    '--source-maps'
  ]);
  const { fileMetadata } = readJson(path.join(folder, 'metadata.json'));
  return PLATFORMS.flatMap(platform =>
    bundleProblems(platform, path.join(folder, fileMetadata[platform].bundle))
  );
});
