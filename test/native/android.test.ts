import fs from 'node:fs';

import {name as componentName} from '../../app.json';
import {dependencies, version} from '../../package.json';
import {listReleasePermissions} from './androidPermissions';
import {listAttributes, readText, readXml, resolveProjectPath} from './projectFiles';

const manifest = readXml('android/app/src/main/AndroidManifest.xml');
const [application] = listAttributes(manifest, 'application');
const [activity] = listAttributes(manifest, 'activity');
const buildScript = readText('android/app/build.gradle');

describe('privacy', () => {
  it('requests only the permissions for reminders, haptics and the app lock', () => {
    expect(listReleasePermissions()).toEqual([
      'DETECT_SCREEN_CAPTURE',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it('uses the notifee version that NOTIFEE_CORE_PERMISSIONS describes', () => {
    expect(dependencies['@notifee/react-native']).toBe('9.1.8');
  });

  it('disables system backup', () => {
    expect(application).toMatchObject({
      allowBackup: 'false',
      fullBackupContent: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes all storage from %s', tagName => {
    const rules = readXml('android/app/src/main/res/xml/data_extraction_rules.xml');

    expect(listAttributes(rules.getElementsByTagName(tagName)[0], 'exclude')).toEqual([
      {domain: 'root', path: '.'},
      {domain: 'file', path: '.'},
      {domain: 'database', path: '.'},
      {domain: 'sharedpref', path: '.'},
      {domain: 'external', path: '.'},
    ]);
  });

  it('pins the native ONNX Runtime to the version of its npm package', () => {
    expect(readText('node_modules/onnxruntime-react-native/android/build.gradle')).toContain(
      `onnxruntime-android:${dependencies['onnxruntime-react-native']}@aar`,
    );
  });
});

describe('signing', () => {
  it('never refers to the debug signing configuration', () => {
    expect(buildScript.match(/signingConfigs\.\w+/g)).toEqual(['signingConfigs.release']);
  });

  it('reads every signing value from a Gradle property', () => {
    expect(buildScript.match(/(storeFile|storePassword|keyAlias|keyPassword) .*/g)).toEqual([
      'storeFile file(SPENTIMENT_UPLOAD_STORE_FILE)',
      'storePassword SPENTIMENT_UPLOAD_STORE_PASSWORD',
      'keyAlias SPENTIMENT_UPLOAD_KEY_ALIAS',
      'keyPassword SPENTIMENT_UPLOAD_KEY_PASSWORD',
    ]);
  });

  it('defines no signing property in the repository', () => {
    expect(readText('android/gradle.properties')).not.toContain('SPENTIMENT_UPLOAD');
  });

  it.each(['*.jks', '*.keystore'])('keeps %s out of git', pattern => {
    expect(readText('.gitignore').split('\n')).toContain(pattern);
  });
});

describe('project', () => {
  it('has the application id app.spentiment', () => {
    expect(buildScript).toContain('applicationId "app.spentiment"');
  });

  it('has the version of package.json', () => {
    expect(buildScript).toContain(`versionName "${version}"`);
  });

  it('starts the component that index.js registers', () => {
    expect(readText('android/app/src/main/java/app/spentiment/MainActivity.kt')).toContain(
      `getMainComponentName(): String = "${componentName}"`,
    );
  });

  it('is locked to portrait', () => {
    expect(activity.screenOrientation).toBe('portrait');
  });

  it('uses the soft input mode that keyboard-controller requires', () => {
    expect(activity.windowSoftInputMode).toBe('adjustResize');
  });

  it('draws edge to edge', () => {
    expect(readText('android/gradle.properties')).toContain('edgeToEdgeEnabled=true');
  });

  it('declares English and Spanish', () => {
    const localeConfig = readXml('android/app/src/main/res/xml/locales_config.xml');

    expect(listAttributes(localeConfig, 'locale')).toEqual([{name: 'en'}, {name: 'es'}]);
  });

  it.each(['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'])('has a %s notification icon', density => {
    const directory = resolveProjectPath(`android/app/src/main/res/drawable-${density}`);

    expect(fs.readdirSync(directory)).toContain('ic_notification.png');
  });
});
