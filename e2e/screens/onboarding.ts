import type {AppDriver} from '../support/fixtures';
import type {ScreenState} from '../support/screenStates';

async function openCurrencyStep({pressControl, t}: AppDriver) {
  await pressControl(t('onboarding.welcome.start'));
}

async function openThemeStep(app: AppDriver) {
  await openCurrencyStep(app);
  await app.pressControl(app.t('common.continue'));
  await app.expectText(app.t('onboarding.theme.title'));
}

async function openReminderStep(app: AppDriver) {
  await openThemeStep(app);
  await app.pressControl(app.t('common.continue'));
}

export const SCREEN_STATES: ScreenState[] = [
  {name: 'startup-error', urlParameters: {reads: 'error'}},
  {name: 'onboarding-welcome'},
  {name: 'onboarding-currency', navigate: openCurrencyStep},
  {name: 'onboarding-theme', navigate: openThemeStep},
  {name: 'onboarding-reminder', navigate: openReminderStep},
  {
    name: 'onboarding-notifications-denied',
    urlParameters: {notifications: 'denied'},
    async navigate(app) {
      await openReminderStep(app);
      await app.pressControl(app.t('onboarding.reminder.enable'));
    },
  },
];
