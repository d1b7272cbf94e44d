/** A change inside one screen lays out nothing outside it. */
export const screenStyle = { contain: 'strict' };

/** Leaves the tab order and the accessibility tree, and keeps its styles and layout ready for its return. */
export const coveredStyle = { contentVisibility: 'hidden' };
