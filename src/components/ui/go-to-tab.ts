import { type Href, router } from 'expo-router';

/** Opens a bottom tab from anywhere. From a screen over the tabs, `navigate` would stack a second set of them. */
export function goToTab(href: Href): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
