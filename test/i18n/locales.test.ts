import {en} from '@i18n/locales/en';
import {es} from '@i18n/locales/es';

/** Returns `[dottedKey, text]` for every text in `tree`. */
function listEntries(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function listKeys(tree) {
  return listEntries(tree)
    .map(([key]) => key)
    .sort();
}

/** A singular form may spell out its count, so `count` is not compared. */
function mapKeysToPlaceholders(tree) {
  return Object.fromEntries(
    listEntries(tree).map(([key, text]) => [key, new Set(text.match(/(?<=\{\{)(?!count\b)\w+/g))]),
  );
}

it('has the same keys in English and Spanish', () => {
  expect(listKeys(es)).toEqual(listKeys(en));
});

it('has the same placeholders in English and Spanish', () => {
  expect(mapKeysToPlaceholders(es)).toEqual(mapKeysToPlaceholders(en));
});

it.each([
  [
    'English',
    en,
    /\b(bad(ly)?|fail\w*|guilt\w*|shame\w*|should(n't)?|too much|overspen\w+|wast(e|ed|eful|ing)|splurg\w+|irresponsible)\b/i,
  ],
  [
    'Spanish',
    es,
    /\b(mal[oa]?s?|fall[aoó]\w*|fracas\w+|culpa\w*|vergüenza|deberías?|derroch\w+|malgast\w+|desperdici\w+)\b/i,
  ],
])('has no judging word in %s', (_language, tree, judgingWords) => {
  expect(listEntries(tree).filter(([, text]) => judgingWords.test(text))).toEqual([]);
});

it('has no technical term in English', () => {
  expect(
    listEntries(en).filter(([, text]) => /\b(sync state|orphan|schema|tombstone)/i.test(text)),
  ).toEqual([]);
});
