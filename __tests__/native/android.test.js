import fs from 'node:fs';
import {XML} from 'expo/config-plugins';
import appConfig from '../../app.json';
import packageConfig from '../../package.json';
import reactNativeConfig from '../../react-native.config';
import {APPLICATION_ID} from '../../src/billing/products';
import {DARK_THEME, LIGHT_THEME} from '../../src/constants/theme';
import {getProjectPath, readProjectFile} from '../support/projectFiles';

const APP_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const buildScript = readProjectFile('android/app/build.gradle');

function readXml(relativePath) {
  return XML.parseXMLAsync(readProjectFile(relativePath));
}

async function readAppManifest() {
  return (await readXml(APP_MANIFEST_PATH)).manifest;
}

function listLinkedManifestPaths() {
  const libraryDirectories = Object.keys(packageConfig.dependencies)
    .filter(
      name => reactNativeConfig.dependencies[name]?.platforms.android !== null,
    )
    .map(name => `node_modules/${name}`);
  return [...libraryDirectories, 'modules/wifi-panel']
    .map(directory => `${directory}/android/src/main/AndroidManifest.xml`)
    .filter(manifestPath => fs.existsSync(getProjectPath(manifestPath)));
}

/** Returns the permissions that remain after the manifests are merged. */
async function listMergedPermissions() {
  const manifestPaths = [APP_MANIFEST_PATH, ...listLinkedManifestPaths()];
  const documents = await Promise.all(manifestPaths.map(readXml));
  const declarations = documents
    .flatMap(({manifest}) => manifest['uses-permission'] ?? [])
    .map(element => element.$);
  const names = new Set(
    declarations.map(attributes => attributes['android:name']),
  );
  declarations
    .filter(attributes => attributes['tools:node'] === 'remove')
    .forEach(attributes => names.delete(attributes['android:name']));
  return [...names].sort();
}

describe('Android project', () => {
  it('has the version that the About screen shows', () => {
    expect(buildScript).toContain(`versionName '${appConfig.expo.version}'`);
  });

  it('has the identifier that prefixes the store products', () => {
    expect(buildScript).toContain(`applicationId '${APPLICATION_ID}'`);
  });

  it('never signs with the debug key', () => {
    expect(buildScript.match(/signingConfig \S+/g)).toEqual([
      'signingConfig signingConfigs.release',
    ]);
  });

  it('requests only the permissions that the app uses', async () => {
    expect(await listMergedPermissions()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.NFC',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('installs on a phone without NFC', async () => {
    const manifest = await readAppManifest();
    expect(manifest['uses-feature'].map(element => element.$)).toEqual([
      {'android:name': 'android.hardware.nfc', 'android:required': 'false'},
    ]);
  });

  it('turns backup off', async () => {
    const {application} = await readAppManifest();
    expect(application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])(
    'excludes every storage domain from %s',
    async section => {
      const {'data-extraction-rules': rules} = await readXml(
        'android/app/src/main/res/xml/data_extraction_rules.xml',
      );
      expect(
        rules[section][0].exclude.map(element => element.$.domain),
      ).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
    },
  );

  it.each([
    ['values', LIGHT_THEME],
    ['values-night', DARK_THEME],
  ])('launches on the theme background in %s', (directory, theme) => {
    expect(
      readProjectFile(`android/app/src/main/res/${directory}/colors.xml`),
    ).toContain(`<color name="background">${theme.colors.background}</color>`);
  });
});
