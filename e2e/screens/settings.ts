import type {AppDriver} from '../support/fixtures';
import {
  defineStateGroup,
  EMPTY_SCENARIO,
  SAMPLE_SCENARIO,
  type ScreenState,
} from '../support/screenStates';

const MISSING_RATE_SCENARIO = {scenario: 'extreme'};

function openSettings({openDrawerDestination, t}: AppDriver) {
  return openDrawerDestination(t('navigation.drawer.Settings'));
}

function openDataSync({openDrawerDestination, t}: AppDriver) {
  return openDrawerDestination(t('navigation.drawer.DataSync'));
}

function pressRow({pressControl}: AppDriver, title: string) {
  return pressControl(new RegExp(`^${title},`));
}

function defineSettingsGroup(prefix: string, getRowLabel: (t: AppDriver['t']) => string) {
  return defineStateGroup(`settings-${prefix}`, async app => {
    await openSettings(app);
    await app.pressControl(getRowLabel(app.t));
  });
}

/** react-native-web derives AppState from the visibility of the document. */
function setVisibilityState({page}: AppDriver, visibilityState: 'hidden' | 'visible') {
  return page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {value, configurable: true});
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

async function lockApp(app: AppDriver) {
  await app.pressControl(app.t('settings.appLock.title'));
  await app.expectText(app.t('settings.appLock.enabled'));
  await app.setUrlParameter('authentication', 'rejected');
  await setVisibilityState(app, 'hidden');
  await app.page.clock.setSystemTime(Date.now() + 120_000);
  await setVisibilityState(app, 'visible');
  await app.expectText(app.t('settings.appLock.lockedTitle'));
}

async function requestEuro({pressControl, t}: AppDriver) {
  await pressControl(t('currencies.EUR'));
  await pressControl(t('settings.homeCurrency.submit', {currency: 'EUR'}));
}

const settings = defineStateGroup('settings-main', openSettings);
const currency = defineSettingsGroup('currency', t => t('settings.homeCurrency.changeLabel'));
const categories = defineSettingsGroup('categories', t => t('labels.categoryEditor.title'));
const kinds = defineSettingsGroup('kinds', t => t('labels.spendingKind.title'));
const sources = defineSettingsGroup('sources', t => t('labels.source.title'));
const rates = defineSettingsGroup('rates', t => t('settings.rates.title'));
const about = defineSettingsGroup('about', t => t('settings.about.title'));
const privacy = defineSettingsGroup('privacy', t => t('settings.privacy.title'));
const deletion = defineSettingsGroup('delete-data', t => t('settings.deleteData.title'));
const dataSync = defineStateGroup('data-sync', openDataSync);
const repair = defineStateGroup('repair', async app => {
  await openDataSync(app);
  await pressRow(app, app.t('repair.run'));
});

export const SCREEN_STATES: ScreenState[] = [
  settings.defineState('top', EMPTY_SCENARIO),
  settings.defineState('bottom', EMPTY_SCENARIO, ({getControl, t}) =>
    getControl(t('settings.deleteData.title')).scrollIntoViewIfNeeded(),
  ),
  settings.defineState('language-sheet', EMPTY_SCENARIO, app =>
    pressRow(app, app.t('settings.language.title')),
  ),
  settings.defineState('no-passcode', {...EMPTY_SCENARIO, authentication: 'unavailable'}, app =>
    app.pressControl(app.t('settings.appLock.title')),
  ),
  settings.defineState('locked', EMPTY_SCENARIO, lockApp),

  currency.defineState('list', EMPTY_SCENARIO),
  currency.defineState('dialog', EMPTY_SCENARIO, requestEuro),
  currency.defineState('progress', EMPTY_SCENARIO, async app => {
    await requestEuro(app);
    await app.setUrlParameter('reads', 'slow');
    await app.pressControl(app.t('settings.homeCurrency.dialog.confirm'));
  }),
  currency.defineState('rejected', {...SAMPLE_SCENARIO, writes: 'error'}, async app => {
    await requestEuro(app);
    await app.pressControl(app.t('settings.homeCurrency.dialog.confirm'));
  }),

  ...categories.defineLoadStates(),
  categories.defineState('filled', SAMPLE_SCENARIO),
  categories.defineState('new', EMPTY_SCENARIO, async ({pressControl, t}) => {
    await pressControl(t('labels.categoryEditor.add'));
    await pressControl(t('labels.categoryEditor.save'));
  }),
  categories.defineState('edit', EMPTY_SCENARIO, app =>
    pressRow(app, app.t('labels.categories.dining')),
  ),
  categories.defineState('replacement-sheet', EMPTY_SCENARIO, async app => {
    await pressRow(app, app.t('labels.categories.dining'));
    await app.pressControl(app.t('labels.categoryEditor.delete'));
  }),

  kinds.defineState('edit-sheet', SAMPLE_SCENARIO, app =>
    pressRow(app, app.t('labels.kinds.treat')),
  ),
  kinds.defineState('archived', EMPTY_SCENARIO, async app => {
    await pressRow(app, app.t('labels.kinds.treat'));
    await app.pressControl(app.t('labels.archive'));
    await app.pressControl(app.t('common.save'));
  }),

  sources.defineState('empty', EMPTY_SCENARIO),
  sources.defineState('filled', SAMPLE_SCENARIO),
  sources.defineState('edit-sheet', SAMPLE_SCENARIO, app => pressRow(app, 'Visa')),
  sources.defineState('delete-dialog', SAMPLE_SCENARIO, async app => {
    await pressRow(app, 'Visa');
    await app.pressControl(app.t('common.delete'));
  }),

  ...rates.defineLoadStates(),
  rates.defineState('filled', MISSING_RATE_SCENARIO),
  rates.defineState('no-match', EMPTY_SCENARIO, ({typeText, t}) =>
    typeText(t('common.currency.search'), 'doubloon'),
  ),
  rates.defineState('edit-sheet', MISSING_RATE_SCENARIO, app =>
    pressRow(app, app.t('currencies.CHF')),
  ),
  rates.defineState('remove-dialog', EMPTY_SCENARIO, async app => {
    await pressRow(app, app.t('currencies.AED'));
    await app.pressControl(app.t('settings.rates.remove'));
  }),

  about.defineState('credits', EMPTY_SCENARIO),
  privacy.defineState('policy', EMPTY_SCENARIO),
  deletion.defineState('confirmed', EMPTY_SCENARIO, ({typeText, t}) => {
    const word = t('settings.deleteData.confirmationWord');
    return typeText(t('settings.deleteData.inputLabel', {word}), word);
  }),

  ...dataSync.defineLoadStates(),
  dataSync.defineState('filled', SAMPLE_SCENARIO),
  dataSync.defineState('invalid-rate', MISSING_RATE_SCENARIO, async app => {
    await pressRow(app, app.t('repair.fix'));
    await app.pressControl(app.t('settings.rates.save'));
  }),

  ...repair.defineLoadStates(),
  repair.defineState('empty', EMPTY_SCENARIO),
  repair.defineState('filled', SAMPLE_SCENARIO),
  repair.defineState('ignored', SAMPLE_SCENARIO, async app => {
    await pressRow(app, app.t('repair.ignore'));
    await app.getControl(new RegExp(`^${app.t('repair.reopen')}`)).scrollIntoViewIfNeeded();
  }),
];
