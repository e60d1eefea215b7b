import type {AppDriver} from '../support/fixtures';
import {
  defineStateGroup,
  EMPTY_SCENARIO,
  SAMPLE_SCENARIO,
  type ScreenState,
} from '../support/screenStates';

function openBillsTab({pressControl, t}: AppDriver) {
  return pressControl(t('navigation.tabs.Bills'));
}

async function openBill(app: AppDriver, name: string) {
  await openBillsTab(app);
  await app.pressControl(new RegExp(`^${name},`));
}

function scrollToControl({getControl}: AppDriver, name: string | RegExp) {
  return getControl(name).evaluate(element => element.scrollIntoView({block: 'center'}));
}

async function submitBill({typeText, pressControl, t}: AppDriver, name: string) {
  await typeText(t('bills.form.amount'), '24');
  await typeText(t('common.name'), name);
  await pressControl(t('bills.save'));
}

async function linkElectricity(app: AppDriver) {
  await app.pressControl('Electricity');
  await scrollToControl(app, new RegExp(`^${app.t('bills.field.dueDate')},`));
}

function defineDetailState(stateName: string, billName: string): ScreenState {
  return {
    name: `bill-detail-${stateName}`,
    urlParameters: SAMPLE_SCENARIO,
    navigate: app => openBill(app, billName),
  };
}

const list = defineStateGroup('bills', openBillsTab);
const detail = defineStateGroup('bill-detail', app => openBill(app, 'Electricity'));
const form = defineStateGroup('bill-form', async app => {
  await openBillsTab(app);
  await app.pressControl(app.t('bills.add'));
});
const editForm = defineStateGroup('bill-form-edit', async app => {
  await openBill(app, 'Gym');
  await app.pressControl(app.t('bills.edit'));
});
const today = defineStateGroup('bills-today', app =>
  scrollToControl(app, app.t('bills.today.payBill', {name: 'Mobile plan'})),
);
const field = defineStateGroup('bill-field', async ({pressControl, t}) => {
  await pressControl(t('navigation.newExpense'));
  await pressControl(new RegExp(`^${t('bills.field.label')},`));
});
const reminders = defineStateGroup('bill-reminders', async app => {
  await app.openDrawerDestination(app.t('navigation.drawer.Settings'));
  await app.pressControl(app.t('reminders.settings.daily'));
  await scrollToControl(app, app.t('reminders.settings.bills'));
});

export const SCREEN_STATES: ScreenState[] = [
  ...list.defineLoadStates(),
  list.defineState('empty', EMPTY_SCENARIO),
  list.defineState('filled', SAMPLE_SCENARIO),
  list.defineState('scrolled', SAMPLE_SCENARIO, app => scrollToControl(app, /^Photo storage,/)),
  form.defineState(
    'saved-without-permission',
    {...EMPTY_SCENARIO, notifications: 'denied'},
    async app => {
      await submitBill(app, 'Internet');
      await app.pressControl(app.t('bills.filters.subscription'));
    },
  ),
  today.defineState('due', SAMPLE_SCENARIO),

  detail.defineState('rising', SAMPLE_SCENARIO),
  detail.defineState('payments', SAMPLE_SCENARIO, app =>
    scrollToControl(app, app.t('bills.payments.addPast')),
  ),
  detail.defineState('payment-sheet', SAMPLE_SCENARIO, ({pressControl, t}) =>
    pressControl(t('bills.pay.action')),
  ),
  detail.defineState('skip-dialog', SAMPLE_SCENARIO, ({pressControl, t}) =>
    pressControl(t('bills.skip.action')),
  ),
  defineDetailState('overdue', '(The Extraordinarily Long-Named Metropolitan.*|Mobile plan)'),
  defineDetailState('anomaly', 'Water'),
  defineDetailState('price-change', 'Film streaming'),
  defineDetailState('renewal', 'Photo storage'),
  defineDetailState('inactive', 'Language app'),
  today.defineState('detail-error', SAMPLE_SCENARIO, async ({setUrlParameter, pressControl}) => {
    await setUrlParameter('reads', 'error');
    await pressControl(/^Electricity,/);
  }),

  form.defineState('empty', EMPTY_SCENARIO),
  form.defineState('invalid', EMPTY_SCENARIO, ({pressControl, t}) => pressControl(t('bills.save'))),
  form.defineState('save-error', {...EMPTY_SCENARIO, writes: 'error'}, app =>
    submitBill(app, 'Internet'),
  ),
  form.defineState('cadence-sheet', EMPTY_SCENARIO, ({pressControl, t}) =>
    pressControl(new RegExp(`^${t('bills.form.cadence')},`)),
  ),
  form.defineState('reminder-sheet', EMPTY_SCENARIO, ({pressControl, t}) =>
    pressControl(new RegExp(`^${t('bills.form.reminder')},`)),
  ),
  form.defineState('link-sheet', SAMPLE_SCENARIO, app => submitBill(app, 'Picture House')),
  editForm.defineState('scrolled', SAMPLE_SCENARIO, app =>
    scrollToControl(app, app.t('bills.form.active')),
  ),
  editForm.defineState('delete-dialog', SAMPLE_SCENARIO, ({pressControl, t}) =>
    pressControl(t('bills.delete')),
  ),

  field.defineState('sheet', SAMPLE_SCENARIO),
  field.defineState('linked', SAMPLE_SCENARIO, linkElectricity),
  field.defineState('due-date-sheet', SAMPLE_SCENARIO, async app => {
    await linkElectricity(app);
    await app.pressControl(new RegExp(`^${app.t('bills.field.dueDate')},`));
  }),

  reminders.defineState('denied', {...EMPTY_SCENARIO, notifications: 'denied'}),
];
