import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Dimensions } from 'react-native';

import { addUnit } from '@/repositories/add-units';

import { WARRIORS } from '../support/workspace';
import { press } from './support/press';
import { renderApp, restartApp } from './support/render-app';

it('adds a box, finishes three of ten Warriors, and has it all after a restart', async () => {
  await renderApp();
  await press('fab-add');
  fireEvent.changeText(await screen.findByTestId('search-catalogue'), 'necrons patrol');
  await press('button-add-p.box.combat-patrol-necrons-2023');
  await screen.findByTestId('button-undo');
  await press('button-back');

  fireEvent.press(await screen.findByText('5 units · 18 models'));
  fireEvent.press(await screen.findByLabelText('Unbuilt: change status of Necron Warriors'));
  for (const testID of ['chip-move-one', 'stepper-move-more', 'stepper-move-more', 'button-move-finished']) {
    await press(testID);
  }
  await screen.findByText('7 unbuilt, 3 finished');

  await restartApp();
  expect(screen.getByTestId('hero-collection')).toHaveTextContent(/18 models.*15 Unbuilt.*3 Finished/);
});

it("edits a unit of one's own, refusing fewer models than copies", async () => {
  const own = { ...WARRIORS, catalogUnitId: null, name: 'Tomb gate' };
  await renderApp({ path: '/inventory', seed: (workspace) => addUnit(workspace, own) });
  fireEvent.press(await screen.findByText('Tomb gate'));
  await press('button-edit-unit');
  fireEvent.changeText(screen.getByTestId('field-name'), 'Dolmen gate');
  fireEvent.changeText(screen.getByTestId('field-quantity'), '11');
  expect(screen.getByTestId('field-models')).toHaveDisplayValue('110');
  fireEvent.changeText(screen.getByTestId('field-models'), '10');
  await press('button-save');
  await screen.findByText('Enter at least one model for each copy');

  fireEvent.changeText(screen.getByTestId('field-quantity'), '2');
  await press('button-save');
  await screen.findByTestId('button-undo');
  expect(screen.getByTestId('hero-unit')).toHaveTextContent(/Dolmen gate.*2 units · 10 models/);
});

it('ends a selection on the back button, and stays on the screen', async () => {
  await renderApp({ path: '/inventory', seed: (workspace) => addUnit(workspace, WARRIORS) });
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  fireEvent(await screen.findByText(WARRIORS.name), 'longPress');
  await screen.findByText('1 selected');

  const [, pressBack] = listen.mock.lastCall;
  act(() => expect(pressBack()).toBe(true));
  expect(screen.queryByText('1 selected')).toBeNull();
});

it('keeps the unit that was open beside its list when a tablet is turned upright', async () => {
  const upright = Dimensions.get('window');
  Dimensions.set({ window: { ...upright, width: 1280 } });
  await renderApp({ path: '/insurance', seed: (workspace) => addUnit(workspace, WARRIORS) });
  fireEvent.press(await screen.findByText(WARRIORS.name));
  await screen.findByTestId('screen-insured-unit');

  act(() => Dimensions.set({ window: upright }));
  expect(screen.queryByTestId('pane-detail')).toBeNull();
  expect(await screen.findByTestId('screen-insured-unit')).toBeOnTheScreen();
});
