/** The guest's space. An account's space is its user id. */
export const GUEST_SPACE = 'guest';

export interface SpaceKeys {
  root: string;
  records: string;
  notes: string;
  setAside: string;
}

/** The prefixes of one space's keys in device storage. */
export function spaceKeys(space: string): SpaceKeys {
  const root = `space/${space}/`;
  return { root, records: `${root}record/`, notes: `${root}note/`, setAside: `${root}unreadable/` };
}
