/** Names of works and licences are the same in every language. */
export const CREDITS = [
  {
    kind: 'fonts',
    works: 'Outfit, Lora, Caveat, JetBrains Mono',
    licence: 'SIL Open Font License 1.1',
    source: 'fonts.google.com',
  },
  { kind: 'icons', works: 'Feather', licence: 'MIT License, © Cole Bemis', source: 'feathericons.com' },
  {
    kind: 'holidays',
    works: 'date-holidays',
    licence: 'CC BY-SA 4.0',
    source: 'github.com/commenthol/date-holidays',
  },
  {
    kind: 'weeks',
    works: 'Unicode CLDR',
    licence: 'Unicode License v3, © Unicode, Inc.',
    source: 'cldr.unicode.org',
  },
] as const;
