import type { KeyboardEvent } from 'react';

/** react-native-web presses only buttons on Space, not checkboxes, radios, switches or tabs. */
export function pressOnSpace(press: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) press();
    },
  };
}
