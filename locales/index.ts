import type { Language } from '@/constants/languages';

import { ENGLISH } from './english';

export { ENGLISH };

export async function loadTranslation(_language: Language): Promise<object> {
  return ENGLISH;
}
