export { default as FactionDetail } from './faction-detail';
export { default as FactionScreen } from './faction-screen';
export { default as FilteredCollection } from './filtered-collection';
export { default as UnitScreen } from './unit/unit-screen';
