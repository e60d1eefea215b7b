import fs from 'node:fs';

import {listAttributes, readText, readXml, resolveProjectPath} from './projectFiles';

/** From the manifest inside the AAR file that notifee 9.1.8 ships. */
const NOTIFEE_CORE_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
];

function readPermissions(manifestPath) {
  return listAttributes(readXml(manifestPath), 'uses-permission').map(({name, node}) => ({
    name: name.replace('android.permission.', ''),
    isRemoved: node === 'remove',
  }));
}

function listLibraryManifestPaths() {
  const {packages} = JSON.parse(readText('package-lock.json'));
  return Object.keys(packages)
    .flatMap(directory => [
      `./${directory}/android/src/main/AndroidManifest.xml`,
      `./${directory}/android/src/main/AndroidManifestNew.xml`,
    ])
    .filter(manifestPath => fs.existsSync(resolveProjectPath(manifestPath)));
}

/** Merges the app's manifests with those of the npm packages. Maven dependencies are not read. */
export function listReleasePermissions() {
  const permissions = [
    'android/app/src/main/AndroidManifest.xml',
    'android/app/src/release/AndroidManifest.xml',
    ...listLibraryManifestPaths(),
  ].flatMap(readPermissions);
  const names = new Set([...NOTIFEE_CORE_PERMISSIONS, ...permissions.map(({name}) => name)]);
  permissions.filter(({isRemoved}) => isRemoved).forEach(({name}) => names.delete(name));
  return [...names].sort();
}
