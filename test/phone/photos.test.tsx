import { fireEvent, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { pictureFiles } from '@/platform/picture-files';
import { commit } from '@/repositories/commit';

import { WARRIORS } from '../support/workspace';
import { press } from './support/press';
import { renderApp, restartApp } from './support/render-app';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const textOf = async (key) => new TextDecoder().decode(await pictureFiles.read(key));
const unreleased = new Set();

function native(object) {
  unreleased.add(object);
  return Object.assign(object, { release: () => unreleased.delete(object) });
}

/** Here a picture is a file that holds its own size, such as "4000x3000". */
function pictureFile(name: string, content: string) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file.uri;
}

jest.mocked(ImageManipulator.manipulate).mockImplementation((source) => {
  let size =
    typeof source === 'string'
      ? new File(source).textSync().split('x').map(Number)
      : [source.width, source.height];
  return native({
    resize: ({ width, height }) => (size = [width, height]),
    async renderAsync() {
      const [width, height] = size;
      if (!height) throw new Error('Could not load the image');
      return native({
        width,
        height,
        saveAsync: async () => ({ width, height, uri: pictureFile('saved', size.join('x')) }),
      });
    },
  });
});

it('keeps pictures under the document folder, by space, and lets no id name a path', async () => {
  const key = { space: 'before', id: 'p-1', size: 'full' } as const;
  await pictureFiles.write(key, new TextEncoder().encode('64x48'));
  for (let run = 0; run < 2; run++) await pictureFiles.copy('before', 'after');
  for (let run = 0; run < 2; run++) await pictureFiles.erase('before');

  const moved = { ...key, space: 'after' };
  expect([await pictureFiles.read(key), await textOf(moved)]).toEqual([null, '64x48']);
  expect(await pictureFiles.formPart(moved)).toEqual({
    uri: `${Paths.document.uri}photos/after/full/p-1.jpg`,
    name: 'p-1.jpg',
    type: 'image/jpeg',
  });
  const escaping = { ...key, id: '../../after/full/p-1' };
  expect(await pictureFiles.read(escaping)).toBeNull();
  await expect(pictureFiles.write(escaping, new Uint8Array(1))).rejects.toThrow('cannot name a file');

  await pictureFiles.remove(moved);
  expect(await pictureFiles.list('after', 'full')).toEqual([]);
});

it('explains a refused camera and a bad file, then keeps a shrunk, dated photo over a restart', async () => {
  const path = '/insurance/warriors';
  await renderApp({
    path,
    seed: (workspace) => commit(workspace, (draft) => draft.put('ownedUnit', 'warriors', WARRIORS)),
  });
  await press('button-add-documentation-photos');

  jest
    .mocked(requestCameraPermissionsAsync)
    .mockResolvedValueOnce({ granted: false })
    .mockResolvedValue({ granted: true });
  fireEvent.press(screen.getByText('Take a photo'));
  await screen.findByTestId('button-open-settings');
  expect(launchCameraAsync).not.toHaveBeenCalled();

  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ assets: [{ uri: pictureFile('list', 'Ten Warriors'), width: 0, height: 0 }] });
  fireEvent.press(screen.getByText('Choose photos'));
  expect(await screen.findByTestId('notice-unreadable')).toHaveTextContent(/not a picture/);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining({ selectionLimit: 10 }));

  // The picker reports the sensor's size, and the picture decodes the other way up.
  const shot = {
    uri: pictureFile('shot', '3000x4000'),
    width: 4000,
    height: 3000,
    exif: { DateTimeOriginal: '2020:05:01 14:30:00' },
  };
  jest.mocked(launchCameraAsync).mockResolvedValue({ assets: [shot] });
  fireEvent.press(screen.getByText('Take a photo'));
  await screen.findByText('Added 1 photo');

  await restartApp({ path });
  await press(/^button-photo-/);
  expect(await screen.findByTestId('text-photo-legend')).toHaveTextContent('1 of 1 · 1 May 2020');
  const [id] = await pictureFiles.list('guest', 'full');
  const sizes = await Promise.all(['full', 'thumbnail'].map((size) => textOf({ space: 'guest', id, size })));
  expect([sizes, unreleased.size]).toEqual([['1200x1600', '360x480'], 0]);
});
