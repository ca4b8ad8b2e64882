import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Focus Planner',
  slug: 'focus-planner-pomodoro',
  version: '1.0.0',
  scheme: 'focusplanner',
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: './assets/images/favicon.png' },
  experiments: { reactCompiler: true },
};

export default config;
