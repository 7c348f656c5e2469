import fs from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import appConfig from '../../app.json';
import {
  APPLICATION_ID,
  getStoreProductId,
  PRODUCT_IDS,
} from '../../src/billing/products';
import {DARK_THEME, LIGHT_THEME} from '../../src/constants/theme';
import {getProjectPath, readProjectFile} from '../support/projectFiles';

const readAppFile = fileName => readProjectFile(`ios/Chengqian/${fileName}`);
const infoPlist = plist.parse(readAppFile('Info.plist'));
const xcodeProject = readProjectFile('ios/Chengqian.xcodeproj/project.pbxproj');

/** Returns the distinct values of a key in the Xcode project. */
function getProjectValues(key) {
  const matches = xcodeProject.matchAll(
    new RegExp(`\\b${key} = "?([^";]+)`, 'g'),
  );
  return [...new Set(Array.from(matches, match => match[1]))];
}

function formatAssetColor({color}) {
  const {red, green, blue} = color.components;
  return `#${red}${green}${blue}`.replaceAll('0x', '');
}

describe('iOS project', () => {
  test('emits a source map, without which the bundle is 1 MB larger', () => {
    expect(readProjectFile('ios/.xcode.env')).toMatch(
      /^export SOURCEMAP_FILE="\$DERIVED_FILE_DIR\//m,
    );
  });

  it('has the version that the About screen shows', () => {
    expect(getProjectValues('MARKETING_VERSION')).toEqual([
      appConfig.expo.version,
    ]);
  });

  it('has the identifier that prefixes the store products', () => {
    expect(getProjectValues('PRODUCT_BUNDLE_IDENTIFIER')).toEqual([
      APPLICATION_ID,
    ]);
  });

  it('references only app files that exist', () => {
    const missingPaths = getProjectValues('path')
      .filter(filePath => filePath.startsWith('Chengqian/'))
      .filter(filePath => !fs.existsSync(getProjectPath(`ios/${filePath}`)));
    expect(missingPaths).toEqual([]);
  });

  it('is entitled to tag sessions and Wi-Fi joins only', () => {
    expect(plist.parse(readAppFile('Chengqian.entitlements'))).toEqual({
      'com.apple.developer.nfc.readersession.formats': ['TAG'],
      'com.apple.developer.networking.HotspotConfiguration': true,
      'com.apple.developer.networking.wifi-info': true,
    });
  });

  it('selects the NDEF applications of ISO 7816 tags', () => {
    expect(
      infoPlist[
        'com.apple.developer.nfc.readersession.iso7816.select-identifiers'
      ],
    ).toEqual(['D2760000850101', 'D2760000850100']);
  });

  it('installs on a phone without NFC', () => {
    expect(infoPlist.UIRequiredDeviceCapabilities).not.toContain('nfc');
  });

  it.each([
    'NFCReaderUsageDescription',
    'NSContactsUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])('explains %s in Chinese', key => {
    expect(infoPlist[key]).toMatch(/\p{Script=Han}/u);
  });

  it('shows system controls in Simplified Chinese', () => {
    expect(infoPlist.CFBundleDevelopmentRegion).toBe('zh-Hans');
  });

  it('registers the font file of the icon package', () => {
    const fontDirectory = getProjectPath(
      'node_modules/@react-native-vector-icons/material-design-icons/fonts',
    );
    expect(infoPlist.UIAppFonts).toEqual(fs.readdirSync(fontDirectory));
  });

  it('declares no tracking and no collected data', () => {
    expect(plist.parse(readAppFile('PrivacyInfo.xcprivacy'))).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it('launches on the background of each theme', () => {
    const {colors} = JSON.parse(
      readAppFile('Images.xcassets/Background.colorset/Contents.json'),
    );
    expect(colors.map(formatAssetColor)).toEqual([
      LIGHT_THEME.colors.background,
      DARK_THEME.colors.background,
    ]);
  });

  it('runs with a StoreKit configuration that lists every product', () => {
    const scheme = readProjectFile(
      'ios/Chengqian.xcodeproj/xcshareddata/xcschemes/Chengqian.xcscheme',
    );
    const [, reference] = scheme.match(/identifier = "(.+\.storekit)"/);
    const {subscriptionGroups} = JSON.parse(
      readProjectFile(path.join('ios/Chengqian.xcworkspace', reference)),
    );
    expect(
      subscriptionGroups[0].subscriptions.map(product => product.productID),
    ).toEqual(PRODUCT_IDS.map(getStoreProductId));
  });
});
