import { type Context, use } from 'react';

/** Reads a context that `Root` always provides. */
export function useProvided<V>(context: Context<V | null>): V {
  const value = use(context);
  if (value === null) throw new Error('This component must be drawn inside Root');
  return value;
}
