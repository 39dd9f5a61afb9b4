import { en } from '@/locales/en';
import { selectLanguage } from '@/locales/i18n';
import { pt } from '@/locales/pt';

/** Replaces each string with the sorted names of its placeholders. */
function extractPlaceholders(resource: object | string) {
  if (typeof resource === 'string') return (resource.match(/{{\w+/g) ?? []).sort();
  return Object.fromEntries(
    Object.entries(resource).map(([key, value]) => [key, extractPlaceholders(value)]),
  );
}

it('has the same keys and placeholders in Portuguese as in English', () => {
  expect(extractPlaceholders(pt)).toEqual(extractPlaceholders(en));
});

it.each([
  [['pt'], 'pt-PT'],
  [['en', 'pt'], 'en'],
  [['fr', 'pt'], 'pt-PT'],
  [['fr'], 'en'],
])('maps the device languages %j to %s', (languageCodes, expectedLanguage) => {
  const locales = languageCodes.map((languageCode) => ({ languageCode }));
  expect(selectLanguage(locales)).toBe(expectedLanguage);
});
