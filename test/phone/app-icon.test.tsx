import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp, restartApp } from './support/render-app';

const mockDevice = { hasModule: true, icon: null };

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  return {
    ...expo,
    requireOptionalNativeModule: (name) =>
      name === 'ExpoAlternateAppIcons' ? mockDevice.hasModule : expo.requireOptionalNativeModule(name),
  };
});
jest.mock('expo-alternate-app-icons', () => ({
  supportsAlternateIcons: true,
  getAppIconName: () => mockDevice.icon,
  setAlternateAppIcon: async (name) => (mockDevice.icon = name),
}));

const chosen = (name: string) => screen.findByRole('radio', { name, checked: true });

it('changes the icon for Hero, and lets any tier go back to the main one', async () => {
  await renderApp({ path: '/settings', tier: 'hero' });
  await chosen('Oxblood');
  fireEvent.press(screen.getByTestId('choice-icon-verdigris'));
  await chosen('Verdigris');

  await restartApp({ path: '/settings' });
  await chosen('Verdigris, part of the Hero plan');
  fireEvent.press(screen.getByTestId('choice-icon-oxblood'));
  await chosen('Oxblood');
  fireEvent.press(screen.getByTestId('choice-icon-gunmetal'));
  expect(await screen.findByTestId('dialog-upgrade')).toBeOnTheScreen();
  expect(mockDevice.icon).toBeNull();
});

it('says so in a build that cannot change its icon', async () => {
  mockDevice.hasModule = false;
  await renderApp({ path: '/settings', tier: 'hero' });
  expect(await screen.findByText(/installed phone app/)).toBeOnTheScreen();
  expect(screen.getByTestId('choice-icon-verdigris')).toBeDisabled();
});
