/** Props by which the keyboard's code finds screens in the page. */
export const SCREEN_MARK: object = { dataSet: { screen: true } };
