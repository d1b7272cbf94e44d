import { mergeEnvelopes } from '@contract/envelope';
import { settings, SETTINGS_ID } from '@contract/records/settings';
import type { Currency } from '@contract/vocabulary';

import { readSettings } from '@/db/read-settings';
import type { RecordStore } from '@/db/record-store';

import { commit, type Committed, type Workspace } from './commit';

const OLDEST_STAMP = 1;

/** A null colour gives the faction the theme's own again. */
export function setFactionColour(
  workspace: Workspace,
  id: string,
  colourHex: string | null,
): Promise<Committed> {
  return commit(workspace, (draft) => {
    const others = readSettings(draft.before).factionColours.filter((faction) => faction.id !== id);
    draft.put('settings', SETTINGS_ID, {
      factionColours: colourHex ? [...others, { id, colourHex }] : others,
    });
  });
}

/**
 * Starts someone who has recorded nothing yet in their device's currency.
 * It takes the oldest stamp there is, so a currency that they ever chose, on any device, wins the merge.
 */
export async function startInCurrency(store: RecordStore, currency: Currency): Promise<void> {
  const { records } = store;
  const isNew = records.all('ownedUnit').length + records.all('spendEntry').length === 0;
  if (!isNew || currency === settings.defaults.currency) return;
  const key = { type: 'settings', id: SETTINGS_ID };
  await store.rewrite([
    {
      ...key,
      apply: (held) => {
        if (held?.foreign || held?.envelope.cells.currency) return undefined;
        const envelope = mergeEnvelopes(held?.envelope, {
          ...key,
          cells: { currency: [OLDEST_STAMP, currency] },
        });
        return { envelope, mark: 'waiting' };
      },
    },
  ]);
}
