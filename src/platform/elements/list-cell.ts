/** Holds one row of a FlashList. */
export { View as ListCell } from 'react-native';
