/** Props by which the keyboard's code finds screens, and the cells of virtual lists, in the page. */
export const SCREEN_MARK: object = { dataSet: { screen: true } };
export const CELL_MARK: object = { dataSet: { cell: true } };
