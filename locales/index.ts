import type { Language } from '@/constants/languages';

import { ENGLISH } from './english';

export { ENGLISH };

/** Every language but English is model-translated, and loaded only when it is chosen. */
const LOADERS: Record<Language, () => Promise<{ default: object }>> = {
  en: async () => ({ default: ENGLISH }),
  'zh-Hans': () => import('./zh-Hans.json'),
  'zh-Hant': () => import('./zh-Hant.json'),
  ja: () => import('./ja.json'),
  ko: () => import('./ko.json'),
  es: () => import('./es.json'),
  fr: () => import('./fr.json'),
  de: () => import('./de.json'),
  it: () => import('./it.json'),
  'pt-BR': () => import('./pt-BR.json'),
  ru: () => import('./ru.json'),
  tr: () => import('./tr.json'),
  id: () => import('./id.json'),
  vi: () => import('./vi.json'),
};

export const loadTranslation = async (language: Language): Promise<object> =>
  (await LOADERS[language]()).default;
