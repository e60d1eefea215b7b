import type {AppDriver} from '../support/fixtures';
import {
  defineStateGroup,
  EMPTY_SCENARIO,
  SAMPLE_SCENARIO,
  type ScreenState,
} from '../support/screenStates';

const {defineState} = defineStateGroup('expense-form', ({pressControl, t}) =>
  pressControl(t('navigation.newExpense')),
);

async function openPayWithSheet({pressControl, t}: AppDriver) {
  await pressControl(new RegExp(`^${t('labels.payWith')}`));
}

async function requestDeletion({pressControl, t}: AppDriver) {
  await pressControl(/^Green Market/);
  await pressControl(t('expenses.delete'));
}

export const SCREEN_STATES: ScreenState[] = [
  defineState('empty', EMPTY_SCENARIO),
  defineState('filled', SAMPLE_SCENARIO, async ({pressControl, typeText, t}) => {
    await typeText(t('expenses.amount'), '9.00');
    await pressControl(`${t('common.currency.title')}, USD`);
    await pressControl('Euro');
    await typeText(t('expenses.merchant'), 'Trattoria Sole');
  }),
  defineState('autocomplete', SAMPLE_SCENARIO, ({typeText, t}) =>
    typeText(t('expenses.merchant'), 't'),
  ),
  defineState('bill-suggestion', SAMPLE_SCENARIO, ({typeText, t}) =>
    typeText(t('expenses.merchant'), 'Rent'),
  ),
  defineState('bill-already-paid', SAMPLE_SCENARIO, async ({typeText, pressControl, t}) => {
    await typeText(t('expenses.merchant'), 'Water');
    await pressControl(t('bills.field.suggestion', {name: 'Water'}));
  }),
  defineState('invalid', EMPTY_SCENARIO, async ({pressControl, typeText, t}) => {
    await typeText(t('expenses.amount'), '1000000000.01');
    await pressControl(t('expenses.save'));
  }),
  defineState(
    'save-error',
    {...EMPTY_SCENARIO, writes: 'error'},
    async ({pressControl, typeText, t}) => {
      await typeText(t('expenses.amount'), '12');
      await pressControl(t('expenses.save'));
    },
  ),
  defineState('discard-dialog', EMPTY_SCENARIO, async ({pressControl, typeText, t}) => {
    await typeText(t('expenses.amount'), '12');
    await pressControl(t('common.close'));
  }),
  defineState('currency-sheet', EMPTY_SCENARIO, ({pressControl, t}) =>
    pressControl(`${t('common.currency.title')}, USD`),
  ),
  defineState('mood-sheet', EMPTY_SCENARIO, ({pressControl, t}) =>
    pressControl(t('moods.setMood')),
  ),
  defineState('kind-sheet', EMPTY_SCENARIO, ({pressControl, t}) =>
    pressControl(new RegExp(`^${t('labels.kind')}`)),
  ),
  defineState('pay-with-sheet', SAMPLE_SCENARIO, openPayWithSheet),
  defineState('new-source-sheet', EMPTY_SCENARIO, async app => {
    await openPayWithSheet(app);
    await app.pressControl(app.t('labels.source.add'));
  }),
  {name: 'expense-delete-dialog', urlParameters: SAMPLE_SCENARIO, navigate: requestDeletion},
  {
    name: 'expense-undo-toast',
    urlParameters: SAMPLE_SCENARIO,
    async navigate(app) {
      await requestDeletion(app);
      await app.pressControl(app.t('common.delete'));
    },
  },
];
