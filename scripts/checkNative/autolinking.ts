import fs from 'node:fs';

import {dependencies} from '../../package.json';
import {type Platform, runPackageScript} from './commands';
import type {BundledModule} from './releaseBundle';

const PACKAGE_NAME_PATTERN = /^node_modules\/((?:@[^/]+\/)?[^/]+)/;

function hasMatchingFile(directory: string, pattern: RegExp): boolean {
  return fs.existsSync(directory) && fs.readdirSync(directory).some(name => pattern.test(name));
}

function hasNativeCode(packageName: string, platform: Platform): boolean {
  const directory = `node_modules/${packageName}`;
  if (platform === 'android') {
    return hasMatchingFile(`${directory}/android`, /^build\.gradle/);
  }
  return [directory, `${directory}/ios`].some(parent => hasMatchingFile(parent, /\.podspec$/));
}

function runAutolinking<Output>(command: string, platform: string): Output {
  return JSON.parse(
    runPackageScript('expo/bin/autolinking', [command, '--json', '--platform', platform]),
  );
}

function listLinkedPackageNames(platform: Platform): string[] {
  const reactNative = runAutolinking<{dependencies: object}>('react-native-config', platform);
  const expo = runAutolinking<{modules: {packageName: string}[]}>(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  // Expo also lists a package that has only the legacy unimodule.json, but registers nothing of it.
  const expoPackageNames = expo.modules
    .map(({packageName}) => packageName)
    .filter(packageName => fs.existsSync(`node_modules/${packageName}/expo-module.config.json`));
  return [...Object.keys(reactNative.dependencies), ...expoPackageNames];
}

/** Returns the direct dependencies and bundled packages that have native code for `platform`. */
export function listNativeLibraries(platform: Platform, modules: BundledModule[]): string[] {
  const bundledNames = modules.flatMap(({path}) => PACKAGE_NAME_PATTERN.exec(path)?.[1] ?? []);
  return [...new Set([...Object.keys(dependencies), ...bundledNames])].filter(
    packageName => packageName !== 'react-native' && hasNativeCode(packageName, platform),
  );
}

export function findAutolinkingErrors(platform: Platform, libraryNames: string[]): string[] {
  const linkedNames = listLinkedPackageNames(platform);
  return libraryNames
    .filter(name => !linkedNames.includes(name))
    .map(name => `${name} is not autolinked`);
}
