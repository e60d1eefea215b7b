/** Runs the steps of a release build that need no platform SDK, and checks their output. */
import fs from 'node:fs';
import path from 'node:path';

import {findAutolinkingErrors, listNativeLibraries} from './autolinking';
import {findBundleErrors} from './bundleContent';
import {OUTPUT_DIRECTORY, type Platform, PLATFORMS, runPackageScript} from './commands';
import {buildReleaseBundle} from './releaseBundle';

function runCodegen(): void {
  const outputPath = path.join(OUTPUT_DIRECTORY, 'codegen');
  runPackageScript('react-native/cli.js', [
    'codegen',
    '--platform=all',
    `--outputPath=${outputPath}`,
  ]);
  console.log('codegen: completed for both platforms');
}

/** Returns the error messages for `platform`. */
function checkPlatform(platform: Platform): string[] {
  const bundle = buildReleaseBundle(platform);
  const libraryNames = listNativeLibraries(platform, bundle.modules);
  const megabytes = (bundle.bytecodeByteCount / 1e6).toFixed(1);
  console.log(
    `${platform}: ${bundle.modules.length} modules, ${megabytes} MB of bytecode, ` +
      `${bundle.assetFileNames.length} assets, ${libraryNames.length} native libraries`,
  );

  const errors = [...findBundleErrors(bundle), ...findAutolinkingErrors(platform, libraryNames)];
  return errors.map(message => `${platform}: ${message}`);
}

fs.rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
runCodegen();

const errorMessages = PLATFORMS.flatMap(checkPlatform);
if (errorMessages.length > 0) {
  console.error(errorMessages.join('\n'));
  process.exitCode = 1;
}
