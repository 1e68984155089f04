import { resources } from '@/locales';

const flat = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flat(value, `${prefix}${key}.`),
  );
const PLURAL = /_(one|two|few|many|other)$/;
const placeholders = (text) =>
  [...text.matchAll(/{{(\w+)/g)]
    .map(([, name]) => name)
    .filter((name) => name !== 'count')
    .sort();
const english = new Map(flat(resources.en.translation));

describe.each(['en', 'fr', 'he', 'ru'])('%s', (language) => {
  const strings = new Map(flat(resources[language].translation));

  test('has each English string, with its placeholders and every plural form that a count needs', () => {
    const rules = new Intl.PluralRules(language);
    const forms = new Set(
      [0, 1, 2, 3, 5, 11, 20, 21, 100, 200_000].map((count) => rules.select(count)),
    );
    for (const [key, text] of english) {
      const keys = PLURAL.test(key)
        ? [...forms].map((form) => key.replace(PLURAL, `_${form}`))
        : [key];
      for (const each of keys) {
        expect([each, strings.get(each)?.trim() && placeholders(strings.get(each))]).toEqual([
          each,
          placeholders(text),
        ]);
      }
    }
  });
});

test.each([
  ['he', /[א-ת]/],
  ['ru', /[а-яё]/i],
])('no sentence in %s is left in English', (language, letter) => {
  const left = flat(resources[language].translation).filter(
    ([, text]) => /[a-z]{3} [a-z]{2}/.test(text.replace(/{{.*?}}/g, '')) && !letter.test(text),
  );
  expect(left).toEqual([]);
});
