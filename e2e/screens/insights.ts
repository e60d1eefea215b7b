import type {ParseKeys} from 'i18next';

import type {AppDriver} from '../support/fixtures';
import {
  defineStateGroup,
  EMPTY_SCENARIO,
  SAMPLE_SCENARIO,
  type ScreenState,
} from '../support/screenStates';

function openInsights({pressControl, t}: AppDriver) {
  return pressControl(t('navigation.tabs.Insights'));
}

function pressControlStartingWith(key: ParseKeys) {
  return ({pressControl, t}: AppDriver) => pressControl(new RegExp(`^${t(key)}`));
}

function scrollToHeading(key: ParseKeys) {
  return ({page, t}: AppDriver) =>
    page.getByRole('heading', {name: t(key)}).evaluate(heading => heading.scrollIntoView());
}

function selectMonthOfPreviousYear(monthName: RegExp) {
  return async ({pressControl, t}: AppDriver) => {
    await pressControl(/2027$/);
    await pressControl(t('common.month.previousYear'));
    await pressControl(monthName);
  };
}

const insights = defineStateGroup('insights', openInsights);
const connections = defineStateGroup('connections', ({openDrawerDestination, t}) =>
  openDrawerDestination(t('navigation.drawer.Connections')),
);
const inbox = defineStateGroup('inbox', pressControlStartingWith('navigation.drawer.InsightInbox'));

export const SCREEN_STATES: ScreenState[] = [
  ...insights.defineLoadStates(),
  insights.defineState('empty', EMPTY_SCENARIO),
  insights.defineState(
    'first-expense',
    {...EMPTY_SCENARIO, now: '2027-02-01T10:00:00Z'},
    async ({pressControl, typeText, expectText, t}) => {
      await pressControl(t('expenses.add'));
      await typeText(t('expenses.amount'), '12');
      await pressControl(t('expenses.save'));
      await expectText(t('insights.breakdown.title'));
    },
  ),
  insights.defineState('filled', SAMPLE_SCENARIO),
  insights.defineState(
    'estimate-sheet',
    SAMPLE_SCENARIO,
    pressControlStartingWith('insights.stats.monthEnd'),
  ),
  insights.defineState('by-mood', SAMPLE_SCENARIO, async app => {
    await app.pressControl(app.t('insights.breakdown.groups.mood'));
    await scrollToHeading('insights.breakdown.title')(app);
  }),
  insights.defineState('by-kind', SAMPLE_SCENARIO, async app => {
    await app.pressControl(app.t('insights.breakdown.groups.kind'));
    await scrollToHeading('insights.breakdown.title')(app);
  }),
  insights.defineState(
    'breakdown-sheet',
    SAMPLE_SCENARIO,
    pressControlStartingWith('common.seeAll'),
  ),
  insights.defineState('weekdays', SAMPLE_SCENARIO, scrollToHeading('insights.weekdays.title')),
  insights.defineState('months', SAMPLE_SCENARIO, scrollToHeading('insights.months.title')),
  insights.defineState('past-month', SAMPLE_SCENARIO, selectMonthOfPreviousYear(/^nov.*2026$/i)),
  insights.defineState('empty-month', SAMPLE_SCENARIO, selectMonthOfPreviousYear(/^feb.*2026$/i)),
  insights.defineState(
    'expense-list',
    SAMPLE_SCENARIO,
    pressControlStartingWith('insights.summary.currentMonth'),
  ),

  ...connections.defineLoadStates(),
  connections.defineState('empty', EMPTY_SCENARIO),
  connections.defineState('filled', SAMPLE_SCENARIO),
  connections.defineState(
    'averages',
    SAMPLE_SCENARIO,
    scrollToHeading('insights.connections.averages.title'),
  ),
  connections.defineState(
    'journal-days',
    SAMPLE_SCENARIO,
    scrollToHeading('insights.connections.journal.title'),
  ),
  connections.defineState(
    'expense-list',
    SAMPLE_SCENARIO,
    pressControlStartingWith('moods.names.stressed'),
  ),

  ...inbox.defineLoadStates(),
  inbox.defineState('empty', EMPTY_SCENARIO),
  inbox.defineState('filled', SAMPLE_SCENARIO),
  inbox.defineState('scrolled', SAMPLE_SCENARIO, async ({page, getControl, t}) => {
    await getControl(t('insights.inbox.dismiss')).hover();
    await page.mouse.wheel(0, 1100);
  }),
  inbox.defineState('dismissed', SAMPLE_SCENARIO, async ({pressControl, t}) => {
    await pressControl(t('insights.inbox.dismiss'));
    await pressControl(t('insights.inbox.states.dismissed'));
  }),
];
