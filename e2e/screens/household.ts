import {readFileSync} from 'node:fs';

import type {AppDriver} from '../support/fixtures';
import {
  defineStateGroup,
  EMPTY_SCENARIO,
  SAMPLE_SCENARIO,
  type ScreenState,
} from '../support/screenStates';

const SUMMARY_BYTES = readFileSync('test/fixtures/household-summary-v1.json');
const NO_RATE_SUMMARY_BYTES = Buffer.from(
  JSON.stringify({...JSON.parse(SUMMARY_BYTES.toString()), currency: 'XTS', usdRate: null}),
);

function openHousehold({openDrawerDestination, t}: AppDriver) {
  return openDrawerDestination(t('navigation.drawer.Household'));
}

async function openSharing(app: AppDriver) {
  await openHousehold(app);
  await app.pressControl(app.t('household.shareSummary'));
}

function pickSummary({pickFile, t}: AppDriver, buffer: Buffer) {
  return pickFile(t('household.openSummary'), {
    name: 'summary.json',
    mimeType: 'application/json',
    buffer,
  });
}

async function submitName({typeText, pressControl, t}: AppDriver) {
  await typeText(t('household.selection.name'), 'Housemate');
  await pressControl(t('common.continue'));
}

const household = defineStateGroup('household', openHousehold);
const selection = defineStateGroup('household-selection', openSharing);
const preview = defineStateGroup('household-preview', openSharing);

export const SCREEN_STATES: ScreenState[] = [
  ...household.defineLoadStates(),
  household.defineState('empty', EMPTY_SCENARIO),
  household.defineState('filled', SAMPLE_SCENARIO),
  household.defineState('scrolled', SAMPLE_SCENARIO, ({getControl}) =>
    getControl(/2026$/).scrollIntoViewIfNeeded(),
  ),
  household.defineState('three-people', SAMPLE_SCENARIO, ({pressControl}) => pressControl(/2026$/)),
  household.defineState('summary-sheet', SAMPLE_SCENARIO, ({pressControl}) =>
    pressControl(/^Partner/),
  ),
  household.defineState('no-selection', EMPTY_SCENARIO, app => pickSummary(app, SUMMARY_BYTES)),
  household.defineState('missing-rate', EMPTY_SCENARIO, app =>
    pickSummary(app, NO_RATE_SUMMARY_BYTES),
  ),
  household.defineState('import-error', EMPTY_SCENARIO, app =>
    pickSummary(app, SUMMARY_BYTES.subarray(0, 200)),
  ),

  selection.defineState('name-error', EMPTY_SCENARIO, ({pressControl, t}) =>
    pressControl(t('common.continue')),
  ),
  selection.defineState('filled', SAMPLE_SCENARIO, ({pressControl, t}) =>
    pressControl(t('household.share.change')),
  ),
  selection.defineState('save-error', {...EMPTY_SCENARIO, writes: 'error'}, submitName),

  preview.defineState('empty', EMPTY_SCENARIO, submitName),
  preview.defineState('filled', SAMPLE_SCENARIO),
  preview.defineState('file-sheet', SAMPLE_SCENARIO, ({pressControl, t}) =>
    pressControl(t('household.share.viewFile')),
  ),
  preview.defineState('shared', EMPTY_SCENARIO, async app => {
    await submitName(app);
    await app.pressControl(app.t('household.share.send'));
  }),
];
