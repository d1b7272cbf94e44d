import { FAN_APP_NOTICE } from '@/constants/labels';
import { EMBLEM, emblemOn } from '@/theme/emblem';
import { SKINS } from '@/theme/skins';

import { html, type Markup } from './html';
import { type FontUrls, printStyle } from './print-style';

export interface PdfDocument {
  /** The line above the title, such as "Tournament list". */
  kind: string;
  /** Also the file's name. */
  title: string;
  subtitle: string;
  body: Markup;
  /** The addresses of the JPEGs on this device that the body shows. */
  pictures?: readonly string[];
}

function emblem(): Markup {
  const { sprue, bare, painted } = emblemOn(SKINS.bone);
  return html`<svg viewBox="0 0 ${EMBLEM.grid} ${EMBLEM.grid}" aria-hidden="true">
    <path
      d="${EMBLEM.runner}"
      fill="none"
      stroke="${sprue}"
      stroke-width="${EMBLEM.runnerWidth}"
      stroke-linecap="round"
    />
    <path d="${EMBLEM.gates}" fill="${sprue}" />
    <path d="${EMBLEM.bareHalf}" fill="${bare}" />
    <path d="${EMBLEM.paintedHalf}" fill="${painted}" />
  </svg>`;
}

/** A row of headline figures. */
export function tiles(figures: readonly { label: string; value: string; note?: string }[]): Markup {
  return html`<div class="tiles">
    ${figures.map(({ label, value, note }) => html`<div><small>${label}</small><b>${value}</b><small>${note}</small></div>`)}
  </div>`;
}

/** Gives a page's pictures other addresses. Done last, so that long ones are copied only once. */
export function withSources(page: string, sources: ReadonlyMap<string, string>): string {
  const byMarkup = new Map([...sources].map(([uri, source]) => [html`${uri}`.markup, source]));
  return page
    .split(/(<img src=")([^"]*)/)
    .map((piece, index) => (index % 3 === 2 && byMarkup.get(piece)) || piece)
    .join('');
}

/** The whole page, as the platform's printer takes it. */
export function pageOf({ kind, title, subtitle, body }: PdfDocument, fonts: FontUrls = {}): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${printStyle(fonts)}
      </head>
      <body>
        <header>
          <div>
            <p class="kind">${kind}</p>
            <h1>${title}</h1>
            <p class="muted">${subtitle}</p>
          </div>
          ${emblem()}
        </header>
        <main>${body}</main>
        <footer>${FAN_APP_NOTICE}</footer>
      </body>
    </html>`.markup;
}
