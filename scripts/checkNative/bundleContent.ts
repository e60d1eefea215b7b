import type {ReleaseBundle} from './releaseBundle';

/** Metro does not remove unused exports, so an index module bundles its whole package. */
const FORBIDDEN_MODULES = [
  {pattern: /^(bench|dev|e2e|scripts|test)\//, description: 'development code'},
  {
    pattern: /node_modules\/(@sqlite\.org|onnxruntime-web|react-dom|react-native-web)\//,
    description: 'browser code',
  },
  {pattern: /@fortawesome\/free-\w+-svg-icons\/index\./, description: 'the index of all icons'},
  {pattern: /@expo-google-fonts\/[\w-]+\/index\./, description: 'the index of all font weights'},
  {pattern: /node_modules\/date-fns\/(fp|index|locale)\.c?js$/, description: 'a date-fns index'},
];

function findForbiddenModules({modules}: ReleaseBundle): string[] {
  return FORBIDDEN_MODULES.flatMap(({pattern, description}) =>
    modules.filter(({path}) => pattern.test(path)).map(({path}) => `${path} is ${description}`),
  );
}

/** Android lowercases an asset's file name and prefixes it with its directory names. */
function findUnusedFonts({modules, assetFileNames}: ReleaseBundle): string[] {
  const fontNames = modules
    .filter(({path}) => path.startsWith('src/'))
    .flatMap(({sourceCode}) => sourceCode.match(/PlusJakartaSans_\w+/g) ?? []);
  const isUsed = (fileName: string) =>
    fontNames.some(fontName => fileName.toLowerCase().endsWith(`${fontName.toLowerCase()}.ttf`));

  return assetFileNames
    .filter(fileName => /\.[ot]tf$/.test(fileName) && !isUsed(fileName))
    .map(fileName => `${fileName} is a font that src/ does not use`);
}

/** Returns one message for each module or asset that does not belong in a release. */
export function findBundleErrors(bundle: ReleaseBundle): string[] {
  return [...findForbiddenModules(bundle), ...findUnusedFonts(bundle)];
}
