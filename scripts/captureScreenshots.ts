import {spawnSync} from 'node:child_process';
import path from 'node:path';
import {parseArgs} from 'node:util';

const {values} = parseArgs({
  options: {
    'output-directory': {type: 'string', default: 'build/screenshots'},
    grep: {type: 'string', default: '.'},
    project: {type: 'string', default: '*'},
  },
});
const outputDirectory = path.resolve(values['output-directory']);

const {status} = spawnSync(
  process.execPath,
  [
    require.resolve('@playwright/test/cli'),
    'test',
    '--config=playwright.screenshots.config.ts',
    `--grep=${values.grep}`,
    `--project=${values.project}`,
    `--output=${path.join(outputDirectory, '.results')}`,
  ],
  {stdio: 'inherit', env: {...process.env, SCREENSHOT_DIRECTORY: outputDirectory}},
);
process.exit(status ?? 1);
