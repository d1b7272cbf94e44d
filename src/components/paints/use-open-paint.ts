import { router } from 'expo-router';
import { createContext, use } from 'react';

import { paintLink } from './links';

interface PaintOpener {
  /** The paint that shows beside the list. */
  openId?: string;
  open(id: string): void;
}

export const PaintPaneContext = createContext<PaintOpener | null>(null);

const BY_ROUTE: PaintOpener = { open: (id) => router.push(paintLink(id)) };

/** Opens a paint, held or not, beside its list where there is room, and on its own route otherwise. */
export function useOpenPaint(): PaintOpener {
  return use(PaintPaneContext) ?? BY_ROUTE;
}
