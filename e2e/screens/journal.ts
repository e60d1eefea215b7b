import type {AppDriver} from '../support/fixtures';
import {
  defineStateGroup,
  EMPTY_SCENARIO,
  SAMPLE_SCENARIO,
  type ScreenState,
} from '../support/screenStates';

const journal = defineStateGroup('journal', ({pressControl, t}) =>
  pressControl(t('navigation.tabs.Journal')),
);
const entry = defineStateGroup('journal-entry', ({pressControl, t}) =>
  pressControl(t('today.writeJournal')),
);
const history = defineStateGroup('history', async ({pressControl, t}) => {
  await pressControl(t('navigation.tabs.Journal'));
  await pressControl(t('history.search'));
});

function openExpensesSection({pressControl, t}: AppDriver) {
  return pressControl(t('journal.expenses'));
}

export const SCREEN_STATES: ScreenState[] = [
  ...journal.defineLoadStates(),
  journal.defineState('empty', EMPTY_SCENARIO),
  journal.defineState('filled', SAMPLE_SCENARIO),
  journal.defineState('month-sheet', EMPTY_SCENARIO, ({pressControl}) => pressControl(/2027$/)),
  journal.defineState('expenses-empty', EMPTY_SCENARIO, openExpensesSection),
  journal.defineState('expenses-filled', SAMPLE_SCENARIO, openExpensesSection),

  ...entry.defineLoadStates(),
  entry.defineState('empty', EMPTY_SCENARIO),
  entry.defineState('filled', SAMPLE_SCENARIO, ({pressControl, t}) =>
    pressControl(t('journal.entry.unlink', {name: 'Corner Café'})),
  ),
  entry.defineState(
    'save-error',
    {...EMPTY_SCENARIO, writes: 'error'},
    async ({typeText, expectText, t}) => {
      await typeText(t('journal.entry.textLabel'), 'A quiet day.');
      await expectText(t('common.saveError'));
    },
  ),
  entry.defineState('delete-dialog', SAMPLE_SCENARIO, ({pressControl, t}) =>
    pressControl(t('journal.entry.delete')),
  ),

  ...history.defineLoadStates(),
  history.defineState('filled', SAMPLE_SCENARIO),
  history.defineState('search', SAMPLE_SCENARIO, ({typeText, t}) =>
    typeText(t('history.searchLabel'), 'deadline'),
  ),
  history.defineState('no-match', EMPTY_SCENARIO, ({typeText, t}) =>
    typeText(t('history.searchLabel'), 'zeppelin'),
  ),
  history.defineState('filter-sheet', SAMPLE_SCENARIO, ({pressControl, t}) =>
    pressControl(t('history.filters.title')),
  ),
];
