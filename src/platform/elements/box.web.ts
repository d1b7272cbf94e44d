import { createElement, type ReactNode } from 'react';

import type { BoxProps } from './box';
import { pageProps } from './page-props';

export function Box(props: BoxProps): ReactNode {
  return createElement('div', pageProps('box', props));
}
