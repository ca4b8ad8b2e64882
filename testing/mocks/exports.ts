function mockTemporaryFile(name, content) {
  const { File, Paths } = jest.requireMock('expo-file-system');
  const file = new File(Paths.cache, name);
  file.write(content);
  return file.uri;
}

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async ({ html }) => ({
    uri: mockTemporaryFile('print.pdf', html),
    numberOfPages: 1,
  })),
}));

// As on iOS, the picture's address is a bare path.
jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async () => mockTemporaryFile('shot.png', 'picture').replace('file://', '')),
}));
