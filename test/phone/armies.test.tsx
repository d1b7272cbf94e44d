import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { NO_MODELS } from '@contract/records/unit-progress';

import { addUnit } from '@/repositories/add-units';
import { createRecord } from '@/repositories/records';

import { line } from '../support/armies';
import { WARRIORS } from '../support/workspace';
import { press } from './support/press';
import { renderApp, restartApp } from './support/render-app';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('builds an army from owned units, shows its gap, and has it after a restart', async () => {
  const stages = { ...NO_MODELS, unbuilt: 3, finished: 1 };
  await renderApp({
    path: '/armies',
    seed: (workspace) => addUnit(workspace, { ...WARRIORS, models: 4, stages }),
  });
  await press('button-new-army');
  fireEvent.changeText(screen.getByTestId('field-army-name'), 'Phalanx');
  for (const testID of ['button-save', 'button-add-owned', 'button-select-all']) await press(testID);
  fireEvent.press(screen.getByText('Add to army'));
  await screen.findByLabelText('Complete: 25%, 1/4');
  await press('tab-gap');
  expect(await screen.findByTestId('tile-build')).toHaveTextContent(/3/);

  await restartApp({ path: '/armies' });
  expect(await screen.findByText('25%')).toBeOnTheScreen();
});

it('shares the tournament PDF under the army name with its fonts inside, and reports a failure', async () => {
  const font = new File(Paths.cache, 'font.ttf');
  const printed = new File(Paths.cache, 'printed.pdf');
  font.write('font');
  printed.write('%PDF');
  const army = { name: 'Cup: round 1', lines: [line(WARRIORS.catalogUnitId, 10, { name: WARRIORS.name })] };
  await renderApp({ path: '/armies', seed: (workspace) => createRecord(workspace, 'army', army) });
  jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync: async () => ({ localUri: font.uri }) });
  jest
    .mocked(printToFileAsync)
    .mockResolvedValueOnce({ uri: printed.uri, numberOfPages: 1 })
    .mockRejectedValueOnce(new Error('No space left'));

  fireEvent.press(await screen.findByText(army.name));
  await press('button-tournament-pdf');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = jest.mocked(shareAsync).mock.lastCall;
  expect([uri, mimeType, await new File(uri).text(), printed.exists]).toEqual([
    `${Paths.cache.uri}Cup-round-1.pdf`,
    'application/pdf',
    '%PDF',
    false,
  ]);
  const [{ html }] = jest.mocked(printToFileAsync).mock.lastCall;
  expect(html).toContain('Necron Warriors');
  expect(html).toContain(`data:font/ttf;base64,${btoa('font')}`);

  await waitFor(() => expect(screen.getByTestId('button-tournament-pdf')).toBeEnabled());
  await press('button-tournament-pdf');
  expect(await screen.findByText(/No space left/)).toBeOnTheScreen();
});
