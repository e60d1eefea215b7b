import {readFileSync} from 'node:fs';
import path from 'node:path';

import {APP_VERSION} from '@data/about';
import {en} from '@i18n/locales/en';

import {version} from '../../package.json';

it('shows the version of package.json', () => {
  expect(APP_VERSION).toBe(version);
});

const POLICY_SECTIONS = Object.values(en.settings.privacy).filter(section => section.body);

it.each(POLICY_SECTIONS)('publishes the policy section "$title" as the app shows it', ({body}) => {
  const policy = readFileSync(path.join(__dirname, '../../docs/legal/privacy-policy.md'), 'utf8');

  expect(policy.replace(/\s+/g, ' ')).toContain(body);
});
