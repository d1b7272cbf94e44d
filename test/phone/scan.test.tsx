import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { addBox } from '@/repositories/add-units';
import { cataloguePart } from '@/lib/catalogue/catalogue';

import { renderApp, restartApp } from './support/render-app';

const mockAsk = jest.fn();

jest.mock('expo-camera', () => ({
  CameraView: jest.requireActual('react-native').View,
  useCameraPermissions: () => [null, mockAsk],
}));

const PATROL = '5011921194285';

async function showCamera(...codes: string[]) {
  const camera = await screen.findByTestId('camera');
  for (const data of codes) fireEvent(camera, 'barcodeScanned', { type: 'ean13', data });
}

beforeEach(() => mockAsk.mockResolvedValue({ granted: true }));

it('adds a box once, through a misread, a burst of frames and a stray neighbour', async () => {
  await renderApp({ path: '/scan' });
  await showCamera('5011921194284', PATROL, PATROL, '5011921092475', PATROL);
  expect(await screen.findByRole('heading', { name: 'Combat Patrol: Necrons' })).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Add box'));
  await screen.findByText('Just scanned');

  await showCamera(PATROL, PATROL);
  expect(screen.queryByTestId('dialog-add-box')).toBeNull();
  await restartApp({ path: '/scan' });
  expect(await screen.findByText('5 of 40 units on the Free plan')).toBeOnTheScreen();
});

it('matches a remembered UPC-A code that arrives without its leading zero', async () => {
  const box = (await cataloguePart.load()).box('p.box.aberrants')!;
  await renderApp({
    path: '/scan',
    seed: (workspace) => addBox(workspace, box, [], { barcode: '0036000291452' }),
  });
  await showCamera('036000291452');
  expect(await screen.findByRole('heading', { name: 'Aberrants' })).toBeOnTheScreen();
});

it('takes a typed code when the camera cannot start', async () => {
  await renderApp({ path: '/scan' });
  fireEvent(await screen.findByTestId('camera'), 'mountError');
  expect(screen.getByText('The scanner could not start')).toBeOnTheScreen();

  fireEvent.changeText(await screen.findByTestId('field-barcode'), '5011921194284');
  fireEvent.press(screen.getByRole('button', { name: 'Find box' }));
  expect(await screen.findByText('That is not a whole barcode. Check all 13 digits.')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByTestId('field-barcode'), '5 011921 194285');
  fireEvent.press(screen.getByRole('button', { name: 'Find box' }));
  expect(await screen.findByRole('heading', { name: 'Combat Patrol: Necrons' })).toBeOnTheScreen();
});

it("opens the phone's settings after a refusal, beside the search field", async () => {
  mockAsk.mockResolvedValue({ granted: false });
  await renderApp({ path: '/scan' });
  await fireEventAsync.press(await screen.findByText('Open Settings'));
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(screen.getByTestId('search-catalogue')).toBeOnTheScreen();
});
