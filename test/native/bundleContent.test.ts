import {findBundleErrors} from '../../scripts/checkNative/bundleContent';

const FONT_MODULE = {path: 'src/theme/fonts.ts', sourceCode: 'PlusJakartaSans_700Bold'};

function findModuleErrors(path) {
  return findBundleErrors({modules: [{path, sourceCode: ''}], assetFileNames: []});
}

function findAssetErrors(fileName) {
  return findBundleErrors({modules: [FONT_MODULE], assetFileNames: [fileName]});
}

it.each([
  'dev/index.tsx',
  'test/fakes/clock.ts',
  'node_modules/react-native-web/dist/index.js',
  'node_modules/@fortawesome/free-solid-svg-icons/index.mjs',
  'node_modules/@expo-google-fonts/plus-jakarta-sans/index.js',
  'node_modules/date-fns/index.js',
  'node_modules/date-fns/locale.cjs',
])('reports the module %s', path => {
  expect(findModuleErrors(path)).toEqual([expect.stringContaining(path)]);
});

it.each([
  'src/App.tsx',
  'node_modules/@fortawesome/free-solid-svg-icons/faBolt.js',
  'node_modules/@expo-google-fonts/plus-jakarta-sans/700Bold/index.js',
  'node_modules/date-fns/addDays.js',
])('accepts the module %s', path => {
  expect(findModuleErrors(path)).toEqual([]);
});

it.each(['PlusJakartaSans_700Bold.ttf', 'node_modules_700bold_plusjakartasans_700bold.ttf'])(
  'accepts the font %s, which src/ names',
  fileName => {
    expect(findAssetErrors(fileName)).toEqual([]);
  },
);

it('reports a font weight that src/ does not name', () => {
  expect(findAssetErrors('PlusJakartaSans_300Light.ttf')).toEqual([
    'PlusJakartaSans_300Light.ttf is a font that src/ does not use',
  ]);
});
