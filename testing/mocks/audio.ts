// `jest.requireMock('expo-audio')` also gives `players`, and `audioLog`: each play and pause with its source.
jest.mock('expo-audio', () => {
  const players = [];
  const audioLog = [];
  const createAudioPlayer = jest.fn((source = null) => {
    const record = (event, playing) => {
      player.playing = playing;
      audioLog.push({ event, source: player.source, player });
    };
    const release = () => Object.assign(player, { playing: false, removed: true });
    const player = {
      source,
      playing: false,
      removed: false,
      loop: false,
      volume: 1,
      play: jest.fn(() => record('play', true)),
      pause: jest.fn(() => record('pause', false)),
      replace: jest.fn((next) => (player.source = next)),
      seekTo: jest.fn(async () => undefined),
      remove: jest.fn(release),
      release: jest.fn(release),
      addListener: jest.fn(() => ({ remove: jest.fn() })),
      setActiveForLockScreen: jest.fn(),
      updateLockScreenMetadata: jest.fn(),
      clearLockScreenControls: jest.fn(),
    };
    players.push(player);
    return player;
  });
  return {
    players,
    audioLog,
    createAudioPlayer,
    setAudioModeAsync: jest.fn(async () => undefined),
    setIsAudioActiveAsync: jest.fn(async () => undefined),
  };
});

beforeEach(() => {
  jest.requireMock('expo-audio').audioLog.length = 0;
});
