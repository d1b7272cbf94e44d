import './elements.css';

import type { CSSProperties } from 'react';
import { StyleSheet } from 'react-native';

type PageProps = { className: string; style?: CSSProperties } & Record<string, unknown>;

const SAME_IN_A_PAGE = /^(aria-|(children|role|tabIndex)$)/;

/** In a browser, calling `StyleSheet` gives a style's classes and whatever must go inline. */
const resolve = StyleSheet as unknown as (style: unknown) => [string, CSSProperties | null];

/**
 * React Native props as those of a plain element of one of the kinds in `elements.css`.
 * react-native-web's own components also set up gestures, measuring and a paint layer, which takes several times as long.
 */
export function pageProps(kind: string, props: { style?: unknown; testID?: string }): PageProps {
  const [classes, style] = resolve([props.style]);
  const element: PageProps = { className: `${kind} ${classes}` };
  if (style) element.style = style;
  if (props.testID) element['data-testid'] = props.testID;
  for (const name in props) if (SAME_IN_A_PAGE.test(name)) element[name] = props[name as keyof typeof props];
  return element;
}
