const path = require('node:path');

const {paths} = require('./tsconfig.json').compilerOptions;

/** The path aliases of tsconfig.json, such as `@domain` for `src/domain`. */
const alias = Object.fromEntries(
  Object.entries(paths).map(([pattern, [target]]) => [
    path.posix.dirname(pattern),
    path.posix.dirname(target),
  ]),
);

module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [['module-resolver', {alias, cwd: __dirname}]],
};
