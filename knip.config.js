module.exports = {
  entry: [
    'dev/index.tsx',
    'dev/*.config.js',
    'playwright*.config.ts',
    // Loaded by directory listing or started as a child process.
    'e2e/screens/*.ts',
    'e2e/screenshots.capture.ts',
    'bench/archiveStep.ts',
    'test/faults/crashWorker.ts',
  ],
  // react-native-gifted-charts imports it without declaring it.
  ignoreDependencies: ['tslib'],
};
