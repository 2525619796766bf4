import en from './en';
import hu from './hu';
import pl from './pl';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenMessages(section: object, prefix = ''): [string, string][] {
  return Object.entries(section).flatMap(([key, value]: [string, unknown]) =>
    typeof value === 'string'
      ? [[prefix + key, value] as [string, string]]
      : flattenMessages(value as object, `${prefix}${key}.`),
  );
}

const listKeys = (locale: object): string[] =>
  flattenMessages(locale).map(([key]) => key);

const listPlaceholders = (message = ''): string[] =>
  [...message.matchAll(/{{(\w+)/g)]
    .map(([, name = '']) => name)
    .filter(name => name !== 'count')
    .sort();

const englishMessages = new Map(flattenMessages(en));

describe.each(Object.entries({en, hu, pl}))('%s', (language, locale) => {
  test('has every English key, in each plural form of the language', () => {
    const {pluralCategories} = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = listKeys(en).flatMap(key =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map(form => key.replace(PLURAL_SUFFIX, `_${form}`))
        : [key],
    );

    expect(new Set(listKeys(locale))).toEqual(new Set(expectedKeys));
  });

  test('uses the placeholders of the English message', () => {
    const mismatches = flattenMessages(locale).filter(([key, message]) => {
      const english = englishMessages.get(key.replace(PLURAL_SUFFIX, '_other'));
      return (
        listPlaceholders(message).join() !== listPlaceholders(english).join()
      );
    });

    expect(mismatches).toEqual([]);
  });
});
