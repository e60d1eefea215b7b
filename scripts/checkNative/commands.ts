import {execFileSync} from 'node:child_process';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const OUTPUT_DIRECTORY = path.resolve('build/native');

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Returns the standard output. Throws when the exit code is not 0. */
function runCommand(executablePath: string, args: string[]): string {
  return execFileSync(executablePath, args, {
    encoding: 'utf8',
    env: {...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1'},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

/** `scriptPath` is relative to node_modules. */
export function runPackageScript(scriptPath: string, args: string[]): string {
  return runCommand(process.execPath, [path.join('node_modules', scriptPath), ...args]);
}

export function runHermesCompiler(args: string[]): void {
  runCommand(`node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`, args);
}
