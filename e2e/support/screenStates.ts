import {readdirSync} from 'node:fs';
import path from 'node:path';

import type {AppDriver} from './fixtures';

const STATE_DIRECTORY = path.join(__dirname, '../screens');
const TRANSITION_DURATION_MS = 600;

/** One screen, sheet or dialog in one state. Each is both captured and checked for accessibility. */
export interface ScreenState {
  name: string;
  urlParameters?: Record<string, string>;
  /** Goes from the first screen to the state. It must work in every language. */
  navigate?(app: AppDriver): Promise<void>;
}

/** Returns the `SCREEN_STATES` of every file in e2e/screens. */
export function loadScreenStates(): ScreenState[] {
  return readdirSync(STATE_DIRECTORY).flatMap(
    fileName => require(path.join(STATE_DIRECTORY, fileName)).SCREEN_STATES,
  );
}

export async function openScreenState(app: AppDriver, {urlParameters, navigate}: ScreenState) {
  await app.openApp(urlParameters);
  await navigate?.(app);
  await app.page.waitForTimeout(TRANSITION_DURATION_MS);
}

export const SAMPLE_SCENARIO = {scenario: 'sample'};
export const EMPTY_SCENARIO = {scenario: 'empty'};

type Navigate = NonNullable<ScreenState['navigate']>;

/** Defines the states of the screen that `openScreen` opens. Their names start with `prefix`. */
export function defineStateGroup(prefix: string, openScreen: Navigate) {
  function defineReadFaultState(name: string, readFault: string): ScreenState {
    return {
      name: `${prefix}-${name}`,
      urlParameters: EMPTY_SCENARIO,
      async navigate(app) {
        await app.expectText(app.t('today.empty.title'));
        await app.setUrlParameter('reads', readFault);
        await openScreen(app);
      },
    };
  }

  return {
    defineLoadStates: () => [
      defineReadFaultState('loading', 'slow'),
      defineReadFaultState('error', 'error'),
    ],

    defineState: (
      name: string,
      urlParameters: Record<string, string>,
      continueNavigation?: Navigate,
    ): ScreenState => ({
      name: `${prefix}-${name}`,
      urlParameters,
      async navigate(app) {
        await openScreen(app);
        await continueNavigation?.(app);
      },
    }),
  };
}
