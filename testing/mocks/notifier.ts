jest.mock('@/services/notifier/notifier', () => ({
  notifier: jest.requireActual('@/testing/recordingNotifier').recordingNotifier,
}));

// As in a build without widgets. A test that wants one of them replaces its part.
jest.mock('@/services/widgets/surfaces', () => ({
  surfaces: { register() {}, homeScreen: null, lockScreen: null },
}));

beforeEach(() => jest.requireActual('@/testing/recordingNotifier').resetDevice());
