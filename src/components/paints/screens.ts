export { default as PaintLibraryScreen } from './library-screen';
export { default as PaintScreen } from './paint-screen';
export { default as PaintRangeScreen } from './range-screen';
export { default as PaintShoppingScreen } from './shopping-screen';
