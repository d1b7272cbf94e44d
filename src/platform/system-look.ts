import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** Makes keyboards, pickers and the window match the skin. A null scheme follows the device. */
export function setSystemLook(scheme: 'light' | 'dark' | null, background: string): void {
  Appearance.setColorScheme(scheme ?? 'unspecified');
  void setBackgroundColorAsync(background);
}
