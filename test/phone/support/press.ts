import { fireEvent, screen } from '@testing-library/react-native';

export async function press(testID: string | RegExp) {
  return fireEvent.press(await screen.findByTestId(testID));
}
