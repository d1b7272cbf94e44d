import { useSegments } from 'expo-router';
import { useEffect, useLayoutEffect } from 'react';

import { diagnostics } from '@/services/diagnostics';

import { onceSettled } from './once-settled';

/** Trims the log, and tells it the route in front by its pattern, which holds no id or typed text. */
export function useDiagnosticsLog(): void {
  const segments: string[] = useSegments();
  const route = `/${segments.filter((segment) => !segment.startsWith('(')).join('/')}`;

  useLayoutEffect(() => diagnostics.setScreen(route), [route]);
  useEffect(() => onceSettled(() => void diagnostics.refresh()), []);
}
