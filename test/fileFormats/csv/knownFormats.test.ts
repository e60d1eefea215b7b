import {APP_SAMPLES} from './appSamples';
import {BANK_SAMPLES} from './bankSamples';
import {listSkipReasons, readLines} from './csvTestHelpers';

describe.each([...APP_SAMPLES, ...BANK_SAMPLES])('$title', sample => {
  it('reads the expense', async () => {
    expect(await readLines(sample.lines)).toMatchObject({
      formatName: sample.formatName,
      expenseRows: [sample.expectedRow],
    });
  });

  it('gives the reason for each skipped row', async () => {
    expect(listSkipReasons(await readLines(sample.lines))).toEqual(sample.expectedReasons);
  });
});
