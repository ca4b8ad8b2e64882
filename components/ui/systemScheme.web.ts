import type { Scheme } from '@/constants/theme';

export function setSystemScheme(chosen: Scheme | 'system'): void {
  document.documentElement.style.colorScheme = chosen === 'system' ? '' : chosen;
}
