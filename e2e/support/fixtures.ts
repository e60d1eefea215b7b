import {createI18n, resolveLanguage} from '@i18n/createI18n';
import {expect, type Page, test as baseTest} from '@playwright/test';

/** A Thursday evening. Every run starts its clock here, so the sample data is the same. */
const START_TIME = '2027-01-21T19:30:00Z';
const CONTROL_ROLES = ['tab', 'radio', 'checkbox', 'switch'] as const;

export type AppDriver = ReturnType<typeof createAppDriver>;

/** Operates the preview by accessible names. `t` translates a key into the page's language. */
function createAppDriver(page: Page, locale: string) {
  const {t} = createI18n(resolveLanguage('system', locale));

  function getControl(name: string | RegExp) {
    const options = {name, exact: true};
    return CONTROL_ROLES.reduce(
      (locator, role) => locator.or(page.getByRole(role, options)),
      page.getByRole('button', options),
    ).first();
  }

  async function pressControl(name: string | RegExp) {
    await getControl(name).click();
  }

  return {
    page,
    t,
    getControl,
    pressControl,

    async openApp(urlParameters: Record<string, string> = {}) {
      await page.goto(`/?${new URLSearchParams({now: START_TIME, ...urlParameters})}`);
      await page.getByRole('button').first().waitFor({timeout: 120_000});
    },

    /** Changes a stand-in, such as `reads` or `writes`, without a reload. */
    async setUrlParameter(name: string, value: string) {
      const url = new URL(page.url());
      url.searchParams.set(name, value);
      await page.evaluate(href => history.replaceState(null, '', href), url.href);
    },

    async typeText(label: string, text: string) {
      await page.getByRole('textbox', {name: label, exact: true}).fill(text);
    },

    async expectText(text: string | RegExp) {
      await expect(page.getByText(text).filter({visible: true}).first()).toBeVisible();
    },

    async openDrawerDestination(name: string | RegExp) {
      await pressControl(t('navigation.openMenu'));
      await page.getByRole('navigation').getByRole('button', {name}).click();
    },

    /** Presses the control that opens a picker, and picks `file`. */
    async pickFile(controlName: string, file: {name: string; mimeType: string; buffer: Buffer}) {
      const fileChooser = page.waitForEvent('filechooser');
      await pressControl(controlName);
      await (await fileChooser).setFiles(file);
    },
  };
}

/** Provides `app`, and fails a test that logs a console error. */
export const test = baseTest.extend<{app: AppDriver}>({
  async app({page, locale}, runTest) {
    const errorMessages: string[] = [];
    page.on('pageerror', error => errorMessages.push(error.message));
    page.on('console', message => message.type() === 'error' && errorMessages.push(message.text()));
    // Without its socket, the bundler cannot reload the page when a file changes during a test.
    await page.routeWebSocket(/.*/, () => {});
    await runTest(createAppDriver(page, locale ?? 'en-US'));
    expect(errorMessages).toEqual([]);
  },
});
