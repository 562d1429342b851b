// Generates the native projects in a temporary copy, and checks that they keep
// the app's promises about privacy and background recording. Needs no SDK.
import fs from 'node:fs';
import path from 'node:path';
import expoPlist from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';
import { ROOT, runCheck, runOffline } from './expo-check.mjs';

/** Every permission of an Android release build, and what it is for. */
const PERMISSIONS = {
  ACCESS_FINE_LOCATION: 'GPS fixes during a run',
  ACCESS_COARSE_LOCATION: 'asking for precise location at all',
  ACCESS_BACKGROUND_LOCATION: 'recording with the screen locked',
  FOREGROUND_SERVICE: 'keeping the recorder alive',
  FOREGROUND_SERVICE_LOCATION: 'that service on Android 14 and later',
  RECEIVE_BOOT_COMPLETED: 'the persisted jobs that deliver background fixes',
  VIBRATE: 'haptics'
};

const USAGE_STRINGS = [
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription'
];

/** @typedef {[holds: boolean, problem: string]} Rule */

/** @param {string} file */
const readXml = file =>
  configPlugins.XML.readXMLAsync({ path: file, fallback: '<missing/>' });

/** @param {string} file */
const readPlist = file =>
  expoPlist.default.parse(fs.readFileSync(file, 'utf8'));

/** @param {string} folder */
function prebuild(folder) {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    fs.cpSync(path.join(ROOT, name), path.join(folder, name), {
      recursive: true
    });
  }
  const modules = path.join(ROOT, 'node_modules');
  fs.symlinkSync(modules, path.join(folder, 'node_modules'), 'junction');
  const template = path.join(modules, 'expo/template.tgz');
  runOffline(
    'expo',
    ['prebuild', '--no-install', '--template', template],
    folder
  );
}

/** @returns {string[]} The Android folder of every library that is linked in. */
function linkedLibraries() {
  const ask = command =>
    JSON.parse(
      runOffline('expo-modules-autolinking', [
        command,
        '--platform',
        'android',
        '--json'
      ])
    );
  const { dependencies, reactNativePath } = ask('react-native-config');
  const projects = [
    ...ask('resolve').modules.flatMap(module => module.projects),
    ...Object.values(dependencies).map(library => library.platforms.android)
  ];
  return [
    path.join(reactNativePath, 'ReactAndroid'),
    ...projects.map(project => project.sourceDir)
  ];
}

/**
 * Merges as Gradle does: the first manifest to name a permission decides.
 * @param {string[]} projects From the highest priority down.
 * @returns {Promise<string[]>}
 */
async function releasePermissions(projects) {
  const kept = new Map();
  const files = projects.flatMap(project =>
    ['release', 'main'].map(set =>
      path.join(project, 'src', set, 'AndroidManifest.xml')
    )
  );
  for (const file of files) {
    const { manifest } = await readXml(file);
    const uses = ['uses-permission', 'uses-permission-sdk-23'].flatMap(
      tag => manifest?.[tag] ?? []
    );
    for (const { $ } of uses) {
      const name = $['android:name'].replace(/^android\.permission\./, '');
      if (!kept.has(name)) kept.set(name, $['tools:node'] !== 'remove');
    }
  }
  return [...kept.keys()].filter(name => kept.get(name));
}

/**
 * @param {string} app
 * @returns {Promise<Rule[]>}
 */
async function androidRules(app) {
  const permissions = await releasePermissions([app, ...linkedLibraries()]);
  console.log(`Android release permissions: ${permissions.join(', ')}`);
  const { manifest } = await readXml(
    path.join(app, 'src/main/AndroidManifest.xml')
  );
  const [{ $: application, 'meta-data': metaData }] = manifest.application;
  const updates = metaData.find(
    ({ $ }) => $['android:name'] === 'expo.modules.updates.ENABLED'
  );
  const resource = application['android:dataExtractionRules']?.replace('@', '');
  const { 'data-extraction-rules': extraction } = await readXml(
    path.join(app, `src/main/res/${resource}.xml`)
  );
  const excludesFiles = way =>
    extraction?.[way]?.[0].exclude?.some(
      ({ $ }) => $.domain === 'file' && $.path === '.'
    );

  return [
    ...permissions.map(name => [
      name in PERMISSIONS,
      `Android's release has ${name}, which nothing justifies.`
    ]),
    ...Object.entries(PERMISSIONS).map(([name, reason]) => [
      permissions.includes(name),
      `Android lacks ${name}, needed for ${reason}.`
    ]),
    [application['android:allowBackup'] === 'false', 'Android allows backup.'],
    ...['cloud-backup', 'device-transfer'].map(way => [
      excludesFiles(way),
      `Android's ${way} would copy the log.`
    ]),
    [updates?.$['android:value'] === 'false', 'Android has updates enabled.']
  ];
}

/**
 * @param {string} app
 * @returns {Rule[]}
 */
function iosRules(app) {
  const info = readPlist(path.join(app, 'Info.plist'));
  const expo = readPlist(path.join(app, 'Supporting/Expo.plist'));
  const entitlements = Object.keys(
    readPlist(path.join(app, 'Chalkmile.entitlements'))
  );
  const delegate = fs.readFileSync(path.join(app, 'AppDelegate.swift'), 'utf8');
  const usages = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription')
  );
  const modes = String(info.UIBackgroundModes ?? '');

  return [
    ...usages.map(key => [
      USAGE_STRINGS.includes(key),
      `iOS has ${key}, which nothing justifies.`
    ]),
    ...USAGE_STRINGS.map(key => [
      info[key]?.startsWith('Chalkmile '),
      `iOS's ${key} is missing or a library's default.`
    ]),
    [
      modes === 'location',
      `iOS's background modes are [${modes}], not [location].`
    ],
    [
      info.NSAppTransportSecurity?.NSAllowsArbitraryLoads === false,
      'iOS allows arbitrary network loads.'
    ],
    [
      !info.UIFileSharingEnabled && !info.UISupportsDocumentBrowser,
      "iOS would show the log's own files in Files."
    ],
    [entitlements.length === 0, `iOS has entitlements: ${entitlements}.`],
    [
      /didFinishLaunchingWithOptions.*isExcludedFromBackup = true.*startReactNative/s.test(
        delegate
      ),
      'iOS does not exclude Documents from backup at launch.'
    ],
    [expo.EXUpdatesEnabled === false, 'iOS has updates enabled.']
  ];
}

await runCheck('Native configuration', async folder => {
  prebuild(folder);
  const rules = [
    ...(await androidRules(path.join(folder, 'android/app'))),
    ...iosRules(path.join(folder, 'ios/Chalkmile'))
  ];
  return rules.filter(([holds]) => !holds).map(([, problem]) => problem);
});
