import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';

function matchesIn(folder: string, extension: string, pattern: RegExp): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith(extension))
    .flatMap((file) =>
      [...readFileSync(join(folder, file), 'utf8').matchAll(pattern)].map(([, found]) => found),
    );
}

it('the Maestro flows, which CI cannot run, name only test ids that the screens have', () => {
  const whole = new Set(matchesIn('src', '.tsx', /testID(?:=|: )["']([^"']+)/g));
  const beginnings = matchesIn('src', '.tsx', /testID(?:=\{|: )`([\w-]+)\$/g);
  const used = matchesIn('.maestro', '.yaml', /\bid: '(.+)'/g);
  // A stepper names its buttons after itself.
  const exists = (id) =>
    whole.has(id.replace(/-more$/, '')) || beginnings.some((start) => id.startsWith(start));

  expect(used).toContain('button-guest');
  expect(used.filter((id) => !exists(id))).toEqual([]);
});
