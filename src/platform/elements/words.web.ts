import { createElement, type ReactNode } from 'react';

import { pageProps } from './page-props';
import type { WordsProps } from './words';

export function Words(props: WordsProps): ReactNode {
  const { 'aria-level': level, numberOfLines = 0, selectable } = props;
  const element = pageProps('words', props);
  element.dir = 'auto';
  if (selectable) element.className += ' selectable';
  if (numberOfLines === 1) element.className += ' one-line';
  if (numberOfLines > 1) {
    element.className += ' few-lines';
    element.style = { ...element.style, WebkitLineClamp: numberOfLines };
  }
  return createElement(level ? `h${level}` : 'span', element);
}
