import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

import {test} from './support/fixtures';
import {loadScreenStates, openScreenState} from './support/screenStates';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';

async function listSeriousViolations(page: Page) {
  const {violations} = await new AxeBuilder({page})
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
}

function listSmallTargets(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({visible: true})
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter(element => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
          .map(element => element.ariaLabel ?? element.outerHTML),
      MIN_TARGET_SIZE,
    );
}

for (const state of loadScreenStates()) {
  test(`${state.name} is accessible`, async ({app, page}) => {
    await openScreenState(app, state);

    expect(await listSeriousViolations(page)).toEqual([]);
    expect(await listSmallTargets(page)).toEqual([]);
  });
}
