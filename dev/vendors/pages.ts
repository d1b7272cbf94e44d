import escapeHtml from 'escape-html';

import { PROVIDER_NAMES, type Vendor } from '@contract/api/vendors';
import { TIER_NAMES } from '@contract/tiers';

import { TEST_PAINTERS, type TestPainter } from '../test-painters';

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.4 system-ui, sans-serif }
  main { max-width: 22rem; margin: 2rem auto; padding: 0 1rem }
  form { display: grid; gap: 0.5rem; margin: 1.25rem 0 }
  button, input { min-height: 44px; padding: 0 0.75rem; font: inherit }
  button:has(small) { padding: 0.5rem 0.75rem; text-align: left }
  small { display: block }`;

function page(title: string, body: string): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1"><link rel="icon" href="data:,">
    <title>${title}</title><style>${STYLE}</style><main><h1>${title}</h1>${body}</main></html>`;
}

export const FRONT_PAGE = page(
  'Test sign-in',
  `<p>Open the app and choose Apple or Google. A picker here takes the place of their sign-in pages, and Plans
  buys from a test store.</p>`,
);

function hiddenInputs(fields: Record<string, string>): string {
  return Object.entries(fields)
    .map(([name, value]) => `<input type="hidden" name="${name}" value="${escapeHtml(value)}">`)
    .join('');
}

function painterButton({ name, provider, tier, units }: TestPainter, vendor: Vendor): string {
  if (provider !== vendor)
    return `<button disabled>${name} <small>Signs in with ${PROVIDER_NAMES[provider]}</small></button>`;
  const holds = units > 0 ? 'a collection, friends and loans' : 'nothing in it yet';
  return `<button name="account" value="${name}">${name} <small>${TIER_NAMES[tier]}, with ${holds}</small></button>`;
}

/** Each form sends the request back, with the choice added. */
export function accountPicker(vendor: Vendor, request: Record<string, string>): string {
  const form = (controls: string): string => `<form>${hiddenInputs(request)}${controls}</form>`;
  return page(
    'Choose a test account',
    `<p>This page stands in for ${PROVIDER_NAMES[vendor]} during development.</p>
    ${form(TEST_PAINTERS.map((painter) => painterButton(painter, vendor)).join(''))}
    ${form('<label for="other">Another test account</label><input id="other" name="account" required><button>Continue</button>')}
    ${form('<button name="cancel" value="yes">Cancel</button>')}`,
  );
}

export function formPost(url: string, fields: Record<string, string>): string {
  return page(
    'Signing in',
    `<form method="post" action="${escapeHtml(url)}">${hiddenInputs(fields)}</form><script>document.forms[0].submit()</script>`,
  );
}
