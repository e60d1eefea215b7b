import {CATEGORY_ICONS} from '@constants/categoryIcons';
import {CATEGORY_COLORS} from '@constants/colors';
import {en} from '@i18n/locales/en';

it('names every category icon', () => {
  expect(Object.keys(en.labels.icons)).toEqual(Object.keys(CATEGORY_ICONS));
});

it('names every category color', () => {
  expect(Object.keys(en.labels.colors)).toEqual(Object.keys(CATEGORY_COLORS));
});
