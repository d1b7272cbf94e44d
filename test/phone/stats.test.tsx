import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { NativeModules } from 'react-native';

import { renderApp } from './support/render-app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PNG_SIGNATURE = [137, 80, 78, 71, 13, 10, 26, 10];
const { toDataURL } = NativeModules.RNSVGSvgViewModule;

async function layOutCharts() {
  for (const canvas of await screen.findAllByTestId('canvas-plot'))
    fireEvent(canvas, 'layout', { nativeEvent: { layout: { width: 320 } } });
}

it('draws every page of Stats, and shares the recap as the PNG that the phone drew', async () => {
  await renderApp({ path: '/stats', tier: 'hero', sample: 60 });
  expect(await screen.findByText('Models by stage')).toBeOnTheScreen();
  fireEvent.press(screen.getByTestId('tab-pace'));
  await layOutCharts();
  expect(screen.getAllByLabelText(/^Chart /)).toHaveLength(4);
  fireEvent.press(screen.getByTestId('tab-factions'));
  expect(await screen.findByTestId('row-group-necrons')).toBeOnTheScreen();

  fireEvent.press(screen.getByTestId('tab-recap'));
  toDataURL.mockImplementationOnce((_view, _options, drawn) => drawn());
  fireEvent.press(await screen.findByTestId('button-share-recap'));
  expect(await screen.findByTestId('snackbar')).toHaveTextContent(/The picture could not be made/);

  toDataURL.mockImplementationOnce((_view, _options, drawn) =>
    drawn(Buffer.from(PNG_SIGNATURE).toString('base64')),
  );
  fireEvent.press(screen.getByTestId('button-share-recap'));
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  const [uri, { mimeType }] = jest.mocked(shareAsync).mock.lastCall;
  expect([mimeType, ...(await new File(uri).bytes())]).toEqual(['image/png', ...PNG_SIGNATURE]);
});

it('logs a purchase and charts it', async () => {
  await renderApp({ path: '/spending', tier: 'hero' });
  fireEvent.press(await screen.findByTestId('button-add-purchase'));
  fireEvent.changeText(await screen.findByTestId('field-amount'), '32,50');
  fireEvent.press(screen.getByTestId('button-save'));
  await screen.findByText('1 purchase added');
  fireEvent.press(screen.getByTestId('tab-charts'));
  await layOutCharts();
  expect(screen.getByLabelText(/Spent: \$32\.50/)).toBeOnTheScreen();
});
