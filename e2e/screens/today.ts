import type {AppDriver} from '../support/fixtures';
import {EMPTY_SCENARIO, SAMPLE_SCENARIO, type ScreenState} from '../support/screenStates';

async function chooseStressedMood({pressControl, t}: AppDriver) {
  await pressControl(t('moods.setMood'));
  await pressControl(t('moods.names.stressed'));
}

export const SCREEN_STATES: ScreenState[] = [
  {name: 'today-empty', urlParameters: EMPTY_SCENARIO},
  {name: 'today-filled', urlParameters: SAMPLE_SCENARIO},
  {
    name: 'today-drawer',
    urlParameters: SAMPLE_SCENARIO,
    navigate: ({pressControl, t}) => pressControl(t('navigation.openMenu')),
  },
  {name: 'mood-sheet', urlParameters: EMPTY_SCENARIO, navigate: chooseStressedMood},
  {name: 'mood-sheet-check-ins', urlParameters: SAMPLE_SCENARIO, navigate: chooseStressedMood},
  {
    name: 'mood-sheet-save-error',
    urlParameters: {...EMPTY_SCENARIO, writes: 'error'},
    async navigate(app) {
      await chooseStressedMood(app);
      await app.pressControl(app.t('moods.save'));
    },
  },
];
