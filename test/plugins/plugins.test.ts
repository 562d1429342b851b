// scripts/check-native-config.mjs runs these on Expo's real template.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { XML } from 'expo/config-plugins';

import withNoAndroidBackup from '../../plugins/with-no-android-backup';
import withNoBackgroundFetch from '../../plugins/with-no-background-fetch';
import withNoIosBackup from '../../plugins/with-no-ios-backup';
import withOfflineRelease from '../../plugins/with-offline-release';

let platformProjectRoot;

beforeEach(() => {
  platformProjectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'chalkmile-'));
});
afterEach(() => fs.rmSync(platformProjectRoot, { recursive: true }));

async function apply(mod, modResults) {
  return (await mod({ modResults, modRequest: { platformProjectRoot } }))
    .modResults;
}

const written = file =>
  XML.readXMLAsync({ path: path.join(platformProjectRoot, 'app/src', file) });

it('removes INTERNET from the release build only', async () => {
  await apply(withOfflineRelease({}).mods.android.dangerous);
  const { manifest } = await written('release/AndroidManifest.xml');
  expect(manifest['uses-permission']).toEqual([
    {
      $: {
        'android:name': 'android.permission.INTERNET',
        'tools:node': 'remove'
      }
    }
  ]);
  expect(fs.readdirSync(path.join(platformProjectRoot, 'app/src'))).toEqual([
    'release'
  ]);
});

it.each(['cloud-backup', 'device-transfer'])(
  "keeps the app's files out of %s",
  async way => {
    const { android } = withNoAndroidBackup({}).mods;
    const application = { $: { 'android:name': '.MainApplication' } };
    await apply(android.dangerous);
    await apply(android.manifest, { manifest: { application: [application] } });
    const resource = application.$['android:dataExtractionRules'].slice(1);
    const rules = await written(`main/res/${resource}.xml`);
    expect(rules['data-extraction-rules'][way][0].exclude).toContainEqual({
      $: { domain: 'file', path: '.' }
    });
  }
);

it('leaves location as the only background mode', async () => {
  const { infoPlist } = withNoBackgroundFetch({}).mods.ios;
  expect(
    await apply(infoPlist, { UIBackgroundModes: ['fetch', 'location'] })
  ).toEqual({ UIBackgroundModes: ['location'] });
});

describe('excluding Documents from backup', () => {
  const { appDelegate } = withNoIosBackup({}).mods.ios;

  it('happens first, and once however often prebuild runs', async () => {
    const { contents } = await apply(appDelegate, {
      contents: '{\n    let delegate = ReactNativeDelegate()\n}'
    });
    expect(contents).toMatch(/isExcludedFromBackup = true.*let delegate/s);
    expect(await apply(appDelegate, { contents })).toEqual({ contents });
  });

  it('stops the build on a template that it does not know', async () => {
    await expect(
      apply(appDelegate, { contents: 'class AppDelegate {}' })
    ).rejects.toThrow('template has changed');
  });
});
