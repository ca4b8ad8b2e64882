import { screen } from '@testing-library/react-native';

import { headOf } from '@/domain/memos/document';
import { getData } from '@/stores/data';
import { killApp, launchApp, seed, setAppState, tap, typeInto, wait } from '@/testing/app';

const { disk } = jest.requireMock('expo-file-system');
const photos = () =>
  [...disk.files].filter(([uri]) => uri.includes('/photos/')).map(([, bytes]) => String(bytes));

async function startMemo() {
  await seed();
  await launchApp('/memos');
  await tap('memo-add');
  await wait();
}

async function restart() {
  killApp();
  await launchApp('/memos');
}

test('words are saved on going to the background or back, and search finds them', async () => {
  await startMemo();
  await typeInto('memo-editor', 'abc');
  await setAppState('background');
  await restart();
  await setAppState('active');
  await tap('memo-row');
  expect(screen.getByTestId('memo-editor').props.value).toBe('abc');
  await typeInto('memo-editor', `abc\n${'word '.repeat(99)}Café 你好`);
  await tap('back');
  await restart();
  await typeInto('memo-search', 'CAFE 好');
  expect(screen.getAllByTestId('memo-row')).toHaveLength(1);
  await typeInto('memo-search', 'tea');
  expect(screen.getByText('No memos found')).toBeTruthy();
});

test('photos are scaled and kept by name, until 30 days after their memo is deleted', async () => {
  await startMemo();
  disk.files.set('file:///cache/picked', Buffer.from('4000x3000'));
  const assets = Array(10).fill({ uri: 'file:///cache/picked' });
  jest.requireMock('expo-image-picker').launchImageLibraryAsync.mockResolvedValueOnce({ assets });
  await tap('memo-add-photo');
  await tap('memo-delete');
  await restart();
  expect(photos()).toEqual(Array(10).fill('2048x1536'));
  expect(getData().memos.all()[0].photoUris.join()).not.toContain('/');
  killApp();
  jest.setSystemTime(new Date('2027-02-13T12:00Z'));
  await launchApp('/memos');
  expect([getData().memos.size(), photos()]).toEqual([0, []]);
});

test('a document that cannot be read opens no editor', async () => {
  const at = '2027-01-01T00:00:00.000Z';
  const fields = {
    id: 'm',
    categoryId: null,
    photoUris: [],
    paperId: 'plain',
    softness: 0,
    createdAt: at,
    updatedAt: at,
  };
  await seed(
    { put: { memos: [headOf({ ...fields, richText: { type: 'doc' } }, 'd')] } },
    { d: '{"type":"do' },
  );
  await launchApp('/memo/m');
  expect(screen.getByText('This memo could not be read')).toBeTruthy();
  expect(screen.queryByTestId('memo-editor')).toBeNull();
});
