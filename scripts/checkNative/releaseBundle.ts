import fs from 'node:fs';
import path from 'node:path';

import {OUTPUT_DIRECTORY, type Platform, runHermesCompiler, runPackageScript} from './commands';

export interface BundledModule {
  /** Relative to the repository, such as `src/App.tsx`. */
  path: string;
  sourceCode: string;
}

export interface ReleaseBundle {
  modules: BundledModule[];
  assetFileNames: string[];
  bytecodeByteCount: number;
}

function readBundledModules(sourceMapPath: string): BundledModule[] {
  const sourceMap: {sources: string[]; sourcesContent: (string | null)[]} = JSON.parse(
    fs.readFileSync(sourceMapPath, 'utf8'),
  );
  return sourceMap.sources.map((source, index) => ({
    path: source.replace(process.cwd(), '').replace(/^\//, ''),
    sourceCode: sourceMap.sourcesContent[index] ?? '',
  }));
}

/** Bundles and compiles the JavaScript with the commands that Gradle and Xcode run. */
export function buildReleaseBundle(platform: Platform): ReleaseBundle {
  const bundlePath = path.join(OUTPUT_DIRECTORY, platform, 'index.bundle');
  const assetDirectory = path.join(OUTPUT_DIRECTORY, platform, 'assets');
  fs.mkdirSync(assetDirectory, {recursive: true});

  runPackageScript('expo/bin/cli', [
    'export:embed',
    `--platform=${platform}`,
    `--entry-file=${path.resolve('index.js')}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${assetDirectory}`,
    '--dev=false',
    '--minify=false',
  ]);
  runHermesCompiler(['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath]);

  return {
    modules: readBundledModules(`${bundlePath}.map`),
    assetFileNames: fs
      .readdirSync(assetDirectory, {recursive: true, withFileTypes: true})
      .filter(entry => entry.isFile())
      .map(entry => entry.name),
    bytecodeByteCount: fs.statSync(`${bundlePath}.hbc`).size,
  };
}
