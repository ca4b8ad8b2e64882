import { LANGUAGES } from '@/constants/languages';
import { THEMES } from '@/constants/theme';
import { SESSION_LINK, WIDGET_LINKS, WIDGET_NAMES } from '@/constants/widgets';

import config from '../../app.config';

const optionsOf = (name) => config.plugins.find((plugin) => plugin[0] === name)[1];

test('what app.config.ts has to repeat agrees with the app’s constants', () => {
  expect(optionsOf('expo-localization').supportedLocales).toEqual(LANGUAGES);
  for (const plugin of ['expo-widgets', 'react-native-android-widget']) {
    expect(optionsOf(plugin).widgets.map(({ name }) => name)).toEqual(WIDGET_NAMES);
  }
  for (const link of [SESSION_LINK, ...Object.values(WIDGET_LINKS)])
    expect(link.split(':')[0]).toBe(config.scheme);
  expect(optionsOf('expo-splash-screen')).toMatchObject({
    backgroundColor: THEMES.light.canvas,
    dark: { backgroundColor: THEMES.dark.canvas },
  });
});
