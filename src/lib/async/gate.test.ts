import { expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { createGate } from './gate';

it('turns every change while closed into one call on opening, for listeners that remain', () => {
  const source = createStore(() => 0);
  const gate = createGate();
  const [stays, leaves] = [vi.fn(), vi.fn()];
  gate.guard(source.subscribe)(stays);
  const stop = gate.guard(source.subscribe)(leaves);

  gate.setOpen(false);
  source.setState(1);
  source.setState(2);
  stop();
  expect(stays).not.toHaveBeenCalled();

  gate.setOpen(true);
  expect(stays).toHaveBeenCalledOnce();
  expect(leaves).not.toHaveBeenCalled();
});
