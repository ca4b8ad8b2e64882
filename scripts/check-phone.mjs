import { run } from './run.mjs';

run('npx expo export --platform ios --platform android --output-dir dist-phone');
