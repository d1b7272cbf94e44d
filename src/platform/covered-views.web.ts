/** Navigators hide with `display: none`, under which a virtual list measures every row as empty and mounts them all. */
export const NAVIGATOR_HIDES_SCREENS: boolean = false;

/** Keeps the layout, and leaves the tab order and the accessibility tree. */
export const coveredStyle = { visibility: 'hidden' };
