// `jest.requireMock('expo-audio')` also gives `players`; `audioLog`, each play and pause with its source and the
// mode that it had; and `audioSession`, whose `inCall` makes `play` throw as it does on iOS.
jest.mock('expo-audio', () => {
  const players = [];
  const audioLog = [];
  const audioSession = { mode: null, inCall: false };
  const createAudioPlayer = jest.fn((source = null) => {
    const record = (event, playing) => {
      if (player.released) throw new Error('Cannot use a shared object that was already released');
      if (playing && audioSession.inCall) throw new Error('Session activation failed');
      player.playing = playing;
      audioLog.push({ event, source: player.source, player, mode: audioSession.mode });
    };
    const player = {
      source,
      playing: false,
      removed: false,
      released: false,
      loop: false,
      volume: 1,
      play: jest.fn(() => record('play', true)),
      pause: jest.fn(() => record('pause', false)),
      // This only takes the player off the module's list. It is `release` that stops it.
      remove: jest.fn(() => (player.removed = true)),
      release: jest.fn(() => Object.assign(player, { playing: false, released: true })),
      addListener: jest.fn(() => ({ remove: jest.fn() })),
      setActiveForLockScreen: jest.fn(),
      clearLockScreenControls: jest.fn(),
    };
    players.push(player);
    return player;
  });
  return {
    players,
    audioLog,
    audioSession,
    createAudioPlayer,
    setAudioModeAsync: jest.fn(async ({ interruptionMode }) => void (audioSession.mode = interruptionMode)),
  };
});

beforeEach(() => {
  const { audioLog, audioSession } = jest.requireMock('expo-audio');
  audioLog.length = 0;
  audioSession.inCall = false;
});
