import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { readFileSync } from 'node:fs';
import { Platform, Share } from 'react-native';

import { pickFile } from '@/platform/files';
import { shareFile } from '@/platform/share';

import { renderApp } from './support/render-app';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const sharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall[0]);

function willPick(bytes: Uint8Array) {
  const file = new File(Paths.cache, 'picked');
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValueOnce({ canceled: false, assets: [{ name: 'list', uri: file.uri, lastModified: 0 }] });
}

/** iOS tells whether the file was taken, and on Android the user does. */
async function backUp(taken: boolean) {
  const share = jest.spyOn(Share, 'share').mockClear();
  share.mockResolvedValue({ action: taken ? 'sharedAction' : 'dismissedAction' });
  fireEvent.press(await screen.findByText('Back up'));
  if (Platform.OS === 'ios') await waitFor(() => expect(share).toHaveBeenCalled());
  else fireEvent.press(await screen.findByText(taken ? 'Yes, saved' : 'Not yet'));
  await screen.findByText('Every record, in one small file');
  return Platform.OS === 'ios' ? new File(share.mock.lastCall[0].url) : sharedFile();
}

beforeEach(() => jest.mocked(shareAsync).mockClear());

it('reads a picked file by range, and gives null for a cancel', async () => {
  willPick(new Uint8Array([1, 2, 3, 4, 5]));
  const file = await pickFile();
  expect([file.size, [...(await file.read(1, 3))], [...(await file.read(3, 99))]]).toEqual([
    5,
    [2, 3],
    [4, 5],
  ]);

  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});

it('shares a file that was written in pieces, under a safe name', async () => {
  const title = '../Orks: list?';
  await shareFile({ title, kind: 'zip', content: 'an older, longer file' });
  await shareFile({
    title,
    kind: 'zip',
    content: async (write) => [[1, 2], [3]].forEach((piece) => write(new Uint8Array(piece))),
  });
  expect(shareAsync).toHaveBeenLastCalledWith(
    `${Paths.cache.uri}Orks-list.zip`,
    expect.objectContaining({ mimeType: 'application/zip' }),
  );
  expect([...(await sharedFile().bytes())]).toEqual([1, 2, 3]);
});

it('neither shares nor keeps a file that could not be finished', async () => {
  await expect(
    shareFile({ title: 'Half', kind: 'zip', content: () => Promise.reject(new Error('No space')) }),
  ).rejects.toThrow('No space');
  expect([new File(Paths.cache, 'Half.zip').exists, jest.mocked(shareAsync).mock.calls]).toEqual([false, []]);
});

it.each([
  ['upgrade-points-once.rosz', 'Carnifexes'],
  ['pile.xlsx', 'Khârn the Betrayer'],
])('imports %s and backs it up, which counts only once the file is saved', async (name, unit) => {
  await renderApp({ path: '/transfer' });
  willPick(readFileSync(`test/fixtures/imports/${name}`));
  fireEvent.press(await screen.findByText('Choose a file'));
  fireEvent.press(await screen.findByTestId('button-import'));
  await screen.findByText(/imported$/);

  await backUp(false);
  expect(screen.queryByText('Just backed up')).toBeNull();
  expect(await (await backUp(true)).text()).toContain(unit);
  expect(await screen.findByText('Just backed up')).toBeOnTheScreen();
});
