import { BackHandler } from 'react-native';

/** Gives Back to `onBack` until the returned function is called. The latest taker has it. */
export function takeBackButton(onBack: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}
