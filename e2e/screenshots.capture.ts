import path from 'node:path';

import type {Page} from '@playwright/test';

import {test} from './support/fixtures';
import {loadScreenStates, openScreenState, type ScreenState} from './support/screenStates';

const THEME_CHANGE_DURATION_MS = 400;

async function setSafeAreaInsets(page: Page, insets: {top: number; bottom: number}) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
}

async function captureScreenshot(page: Page, fileName: string) {
  await page.screenshot({path: path.join(process.env.SCREENSHOT_DIRECTORY ?? '.', fileName)});
}

function replaceSampleWithExtremeData(state: ScreenState): ScreenState {
  const {urlParameters} = state;
  return urlParameters?.scenario === 'sample'
    ? {...state, urlParameters: {...urlParameters, scenario: 'extreme'}}
    : state;
}

for (const state of loadScreenStates()) {
  test(state.name, async ({app, page}, {project}) => {
    if (project.name === 'small') {
      await setSafeAreaInsets(page, {top: 20, bottom: 0});
      await openScreenState(app, replaceSampleWithExtremeData(state));
      await captureScreenshot(page, `${state.name}-small.png`);
      return;
    }
    await setSafeAreaInsets(page, {top: 47, bottom: 34});
    await openScreenState(app, state);
    await captureScreenshot(page, `${state.name}-light.png`);
    await page.emulateMedia({colorScheme: 'dark'});
    await page.waitForTimeout(THEME_CHANGE_DURATION_MS);
    await captureScreenshot(page, `${state.name}-dark.png`);
  });
}
