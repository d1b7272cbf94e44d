import type { ReactNode } from 'react';

/** A browser takes its choices from the address. */
export default function DevMenu(): ReactNode {
  return null;
}
