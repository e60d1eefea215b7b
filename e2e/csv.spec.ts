import {readFile} from 'node:fs/promises';

import {importStatement, openCsvScreen, pickCsvFile} from './support/csvSteps';
import {test} from './support/fixtures';
import {EMPTY_SCENARIO} from './support/screenStates';

test.beforeEach(async ({app}) => {
  await app.openApp(EMPTY_SCENARIO);
  await openCsvScreen(app, 'CsvImport');
  await importStatement(app);
});

test('turns imported rent into a bill', async ({app}) => {
  await app.pressControl('See my insights');
  await app.pressControl('Bills');

  await app.expectText('Oakfield Lettings');
});

test('exports a file that adds nothing when imported', async ({app, page}) => {
  await app.pressControl('See my insights');
  await openCsvScreen(app, 'CsvExport');
  const download = page.waitForEvent('download');
  await app.pressControl('Save to a file');
  const exportedText = await readFile(await (await download).path(), 'utf8');

  await app.pressControl('Back');
  await app.pressControl('Back');
  await openCsvScreen(app, 'CsvImport');
  await pickCsvFile(app, [exportedText]);

  await app.expectText('Nothing new here');
});
