import sharp from 'sharp';

import {name as componentName} from '../../app.json';
import {dependencies, version} from '../../package.json';
import {readPlist, readText, resolveProjectPath} from './projectFiles';

const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const infoPlist = readPlist('ios/Spentiment/Info.plist');
const xcodeProject = readText('ios/Spentiment.xcodeproj/project.pbxproj');

/** Returns the Debug value, then the Release value. */
function listBuildSettingValues(name) {
  return Array.from(xcodeProject.matchAll(new RegExp(`${name} = (.*);`, 'g')), match => match[1]);
}

describe('privacy', () => {
  it.each(['Info.plist', 'en.lproj/InfoPlist.strings', 'es.lproj/InfoPlist.strings'])(
    'describes only camera, Face ID and photo access in %s',
    fileName => {
      const keys = readText(`ios/Spentiment/${fileName}`).match(/\w+UsageDescription/g);

      expect(keys).toEqual(USAGE_DESCRIPTION_KEYS);
    },
  );

  it('excludes the settings from iCloud backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  it('does not expose the documents directory to the Files app', () => {
    expect(infoPlist).not.toHaveProperty('UIFileSharingEnabled');
  });

  it('declares no tracking and no collected data', () => {
    expect(readPlist('ios/Spentiment/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
    });
  });

  it('pins the native ONNX Runtime to the version of its npm package', () => {
    const podspec = readText(
      'node_modules/onnxruntime-react-native/onnxruntime-react-native.podspec',
    );

    expect(podspec).toContain(`"onnxruntime-c", "${dependencies['onnxruntime-react-native']}"`);
  });
});

describe('project', () => {
  it.each([
    ['PRODUCT_BUNDLE_IDENTIFIER', 'app.spentiment'],
    ['MARKETING_VERSION', version],
    ['TARGETED_DEVICE_FAMILY', '1'],
  ])('sets %s to %s in both configurations', (name, expectedValue) => {
    expect(listBuildSettingValues(name)).toEqual([expectedValue, expectedValue]);
  });

  it.each(['PrivacyInfo.xcprivacy', 'InfoPlist.strings'])('copies %s into the app', fileName => {
    expect(xcodeProject).toContain(`/* ${fileName} in Resources */,`);
  });

  it('starts the component that index.js registers', () => {
    expect(readText('ios/Spentiment/AppDelegate.swift')).toContain(
      `reactNativeFactoryModuleName = "${componentName}"`,
    );
  });

  it('adopts the scene life cycle', () => {
    expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{UISceneDelegateClassName: 'EXExpoAppSceneDelegate'}],
    });
  });

  it('is locked to portrait', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait']);
  });

  it('declares English and Spanish', () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(['en', 'es']);
  });

  it('compiles the camera permission handler', () => {
    expect(readText('ios/Podfile')).toContain("setup_permissions(['Camera'])");
  });

  it('has an opaque 1024 px app icon', async () => {
    const iconPath = 'ios/Spentiment/Images.xcassets/AppIcon.appiconset/default.png';

    const metadata = await sharp(resolveProjectPath(iconPath)).metadata();

    expect(metadata).toMatchObject({width: 1024, height: 1024, hasAlpha: false});
  });
});
