import { LANGUAGES } from '@/constants/languages';

import { ENGLISH, loadTranslation } from '..';

const flatten = (tree: object, path = ''): [string, string][] =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );

const placeholders = (text: string) => [...new Set(text.match(/{{.*?}}/g))].sort();

test.each(LANGUAGES)('%s has every string, plural form and placeholder', async (language) => {
  const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
  const wanted = flatten(ENGLISH)
    .filter(([key]) => !key.endsWith('_one'))
    .flatMap(([key, text]) =>
      (key.endsWith('_other') ? forms.map((form) => key.replace(/other$/, form)) : [key]).map((each) => [
        each,
        placeholders(text),
      ]),
    );
  const found = flatten(await loadTranslation(language))
    .filter(([, text]) => text.trim())

    .map(([key, text]) => [key, placeholders(text)]);
  expect(Object.fromEntries(found)).toEqual(Object.fromEntries(wanted));
});
