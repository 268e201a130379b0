import {createI18n} from '@locales/createI18n';
import {LANGUAGES, type Language} from '@locales/languages';
import {TRANSLATIONS} from '@locales/translations';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

type Entry = [key: string, text: string];

function listEntries(node: object, prefix = ''): Entry[] {
  return Object.entries(node).flatMap(([key, value]): Entry[] =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listEntries(value, `${prefix}${key}.`),
  );
}

function listKeys(language: Language): string[] {
  return listEntries(TRANSLATIONS[language]).map(([key]) => key);
}

/** Treats all plural forms of a key as one, because languages differ in them. */
function listBaseKeys(language: Language): Set<string> {
  return new Set(
    listKeys(language).map(key => key.replace(PLURAL_SUFFIX, '_*')),
  );
}

function listVariables(language: Language): Set<string> {
  return new Set(
    listEntries(TRANSLATIONS[language]).flatMap(([key, text]) =>
      [...text.matchAll(/{{\s*(\w+)/g)].map(
        ([, name]) => `${key.replace(PLURAL_SUFFIX, '')}: ${name}`,
      ),
    ),
  );
}

test('English and Korean have the same keys', () => {
  expect(listBaseKeys('ko')).toEqual(listBaseKeys('en'));
});

test('English and Korean interpolate the same variables', () => {
  expect(listVariables('ko')).toEqual(listVariables('en'));
});

describe.each(LANGUAGES)('%s', language => {
  const entries = listEntries(TRANSLATIONS[language]);

  test('has every plural form that the language requires', () => {
    const keys = listKeys(language);
    const {pluralCategories} = new Intl.PluralRules(language).resolvedOptions();

    const missingKeys = keys
      .filter(key => PLURAL_SUFFIX.test(key))
      .flatMap(key =>
        pluralCategories.map(category =>
          key.replace(PLURAL_SUFFIX, `_${category}`),
        ),
      )
      .filter(key => !keys.includes(key));

    expect(missingKeys).toEqual([]);
  });

  test('has no empty text', () => {
    expect(entries.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('formats every count as a number', () => {
    expect(entries.filter(([, text]) => text.includes('{{count}}'))).toEqual(
      [],
    );
  });
});

test('selects the plural form and groups the digits of a count', () => {
  const i18n = createI18n('en');

  const text = i18n.t('rowCount', {
    count: 1200,
    defaultValue_one: '{{count, number}} row',
    defaultValue_other: '{{count, number}} rows',
  });

  expect(text).toBe('1,200 rows');
});

test('interpolates text without escaping it', () => {
  const i18n = createI18n('en');

  const text = i18n.t('tag', {
    defaultValue: '{{label}}',
    label: 'TV & <radio>',
  });

  expect(text).toBe('TV & <radio>');
});
