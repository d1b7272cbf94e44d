import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';

import { DAYS_KEPT } from '@/lib/diagnostics/incidents';

const policy = readFileSync('PRIVACY.md', 'utf8').replaceAll('\r', '');

function partOf(text: string) {
  const [title, ...blocks] = text.trim().split(/\n\n+/);
  return { title, blocks: blocks.map((block) => (/^- /.test(block) ? block.slice(2).split('\n- ') : block)) };
}

it('the privacy screen has the words of PRIVACY.md; `npx vitest run test/privacy -u` copies them', async () => {
  const [opening, ...sections] = policy.split(/^## /m).map(partOf);
  await expect(`${JSON.stringify({ opening: opening.blocks, sections }, null, 2)}\n`).toMatchFileSnapshot(
    '../src/data/privacy.json',
  );
});

it('PRIVACY.md uses only headings, paragraphs and lists, which is all that the screen draws', () => {
  expect(policy).not.toMatch(/[*`|<]|\]\(|^###/m);
});

it('PRIVACY.md says how long diagnostics are kept', () => {
  expect(policy).toContain(`kept on your device for ${DAYS_KEPT} days`);
});
