import { expect, test } from 'vitest';

import { withListEdits } from './changed-fields';

test("a form's list keeps what another device added and removed while it was open", () => {
  const opened = ['kept', 'they removed', 'I removed'];
  const held = ['kept', 'I removed', 'they added', 'both added'];
  const chosen = ['kept', 'they removed', 'both added', 'I added'];
  expect(withListEdits(held, opened, chosen)).toEqual(['kept', 'they added', 'both added', 'I added']);
});
