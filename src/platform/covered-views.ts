import type { ViewStyle } from 'react-native';

// A phone's navigators take covered screens off the display themselves.
export const screenStyle: ViewStyle = {};

export const coveredStyle: ViewStyle = {};
