// Metro bundles all that a library's index files re-export. Production bundles get an empty module for these instead.

/** By package: the file that re-exports, without build folder or extension, and the modules of it that nothing uses. */
const UNUSED = {
  '@gorhom/bottom-sheet': {
    index: ['./components/bottomSheetModal', './components/bottomSheetModalProvider'],
  },
  '@react-navigation/native': {
    index: ['./createStandardNavigationFactories', './createStaticNavigation', './ServerContainer'],
  },
  'react-i18next': {
    index: ['./IcuTrans', './IcuTransWithoutContext', './Trans', './TransWithoutContext'],
  },
  'react-native-chart-kit': {
    'v2/react-native/index': [
      './charts/bar/StackedBarChart',
      './charts/contribution/ContributionGraph',
      './charts/pie/PieChart',
      './charts/progress/ProgressChart',
    ],
  },
  'react-native-gesture-handler': {
    index: ['./components/DrawerLayout', './components/Pressable', './components/Swipeable'],
  },
  'react-native-reanimated': {
    index: ['./component/PerformanceMonitor', './interpolateColor', './jestUtils', './screenTransition'],
    'animation/index': ['./clamp', './decay'],
    'hook/index': ['./useAnimatedKeyboard', './useAnimatedSensor', './useFrameCallback', './useTimestamp'],
    'layoutReanimation/index': ['./defaultAnimations', './defaultTransitions'],
  },
  zod: {
    'v4/classic/external': [
      './deep-partial',
      './deserialize',
      './from-json-schema',
      './in-out',
      '../core/serialize',
      '../locales',
    ],
    'v4/core/index': ['./compile', './json-schema-generator', './serialize', '../locales'],
  },
};

/** Imports that are used, but only under a condition that is false in a phone's production bundle. */
const NOT_ON_PHONES = {
  'react-native-reanimated': {
    // Each use is under `if (IS_WEB)`.
    'createAnimatedComponent/AnimatedComponent': [
      '../layoutReanimation/web',
      '../layoutReanimation/web/domUtils',
    ],
    // Both callers are under `if (__DEV__)`.
    'platform-specific/workletsVersion': ['react-native-reanimated/scripts/validate-worklets-version'],
  },
};

const LIBRARY_FILE =
  /.*node_modules\/((?:@[^/]+\/)?[^/]+)\/(?:src\/|lib\/module\/|dist\/(?:es\/)?)?(.*)\.\w+$/;

/** A path's package and its file as the tables name it; nothing for the app's own files. */
function locate(path) {
  const [, library, file] = LIBRARY_FILE.exec(path.replaceAll('\\', '/')) ?? [];
  return { library, file };
}

function lists(table, path, specifier) {
  const { library, file } = locate(path);
  return table[library]?.[file]?.includes(specifier.replace(/(\/index)?\.js$/, '')) ?? false;
}

const isUnused = (path, specifier) => lists(UNUSED, path, specifier);

const isLeftOut = (path, specifier, platform) =>
  isUnused(path, specifier) || (platform !== 'web' && lists(NOT_ON_PHONES, path, specifier));

module.exports = { UNUSED, isLeftOut, isUnused, locate };
