import type { KeyboardEvent } from 'react';

const STEPS: Partial<Record<string, number>> = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1 };

export function stepOnArrows(step: (by: number) => void): object {
  return {
    onKeyDown(event: KeyboardEvent): void {
      const by = STEPS[event.key];
      if (!by) return;
      event.preventDefault();
      step(by);
    },
  };
}
