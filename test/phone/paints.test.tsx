import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp, restartApp } from './support/render-app';

it("mixes a paint by touch and by a screen reader's swipe, and matches it after a restart", async () => {
  await renderApp({ path: '/paint/library?q=Sea%20mix' });
  fireEvent.press(await screen.findByText('Make your own paint'));
  fireEvent.changeText(screen.getByLabelText('Colour'), '#FF0000');
  // The thumb is 32 wide, so this leaves one point of travel for each degree.
  fireEvent(screen.getByLabelText('Hue'), 'layout', { nativeEvent: { layout: { width: 392 } } });
  fireEvent(screen.getByLabelText('Hue'), 'responderGrant', { nativeEvent: { pageX: 60, locationX: 16 } });
  fireEvent(screen.getByLabelText('Hue'), 'responderMove', { nativeEvent: { pageX: 300 } });
  fireEvent(screen.getByLabelText('Brightness'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  expect(screen.getByDisplayValue('#0000F2')).toBeOnTheScreen();
  fireEvent.press(screen.getByTestId('button-save'));
  await screen.findByText('1 paint added');

  await restartApp({ path: '/paint/citadel-base-macragge-blue' });
  expect(await screen.findByTestId('section-closest')).toHaveTextContent(/Sea mix/);
});
