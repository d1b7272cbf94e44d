import { type Href, router } from 'expo-router';

/** Goes back, or to `parent` when a link opened this screen with nothing beneath it. */
export function goBack(parent: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}
