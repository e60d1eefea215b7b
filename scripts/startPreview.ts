import {spawn} from 'node:child_process';
import {cpSync} from 'node:fs';
import path from 'node:path';

const VENDOR_DIRECTORY = 'dev/public/vendor';

/** Served as static files by directory, because Metro cannot bundle WebAssembly loaders. */
const VENDOR_FILES = {
  '.': ['assets/branding/logo.png'],
  sqlite: ['sqlite3.mjs', 'sqlite3.wasm'].map(
    name => `node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/${name}`,
  ),
  onnxruntime: [
    'ort.wasm.min.mjs',
    'ort-wasm-simd-threaded.mjs',
    'ort-wasm-simd-threaded.wasm',
  ].map(name => `node_modules/onnxruntime-web/dist/${name}`),
};

for (const [directory, filePaths] of Object.entries(VENDOR_FILES)) {
  for (const filePath of filePaths) {
    cpSync(filePath, path.join(VENDOR_DIRECTORY, directory, path.basename(filePath)));
  }
}

const expoArguments = ['start', 'dev', '--web', '--localhost', ...process.argv.slice(2)];
const server = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
  stdio: 'inherit',
  env: {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
  },
});
server.on('exit', exitCode => process.exit(exitCode ?? 0));
process.on('SIGTERM', () => server.kill());
