import { expect, it } from 'vitest';

import { mergeEnvelopes } from '@contract/envelope';
import { readFields } from '@contract/records/codec';
import { TierError } from '@contract/tiers';

import { readSettings } from '@/db/read-settings';
import { currencyOfLocale } from '@/lib/money/locale-currency';

import { openWorkspace, WARRIORS } from '../../test/support/workspace';
import { createRecord, updateSettings } from './records';
import { setFactionColour, startInCurrency } from './settings';

const currencyOf = ({ store }) => readSettings(store.records).currency;

it("reads a phone's currency, and a browser's from its region", () => {
  const locales = [
    ['JPY', 'US'],
    ['BRL', 'GB'],
    [null, 'GB'],
    [null, 'DE'],
    [null, 'CH'],
    [null, 'BR'],
    [null, null],
  ];
  expect(
    locales.map(([currencyCode, regionCode]) => currencyOfLocale({ currencyCode, regionCode }) ?? '-').join(),
  ).toBe('JPY,-,GBP,EUR,CHF,-,-');
});

it("starts a new user in the device's currency, which loses to an older choice on another device", async () => {
  const account = await openWorkspace({ clock: () => Date.parse('2026-01-01') });
  await updateSettings(account, { currency: 'EUR' });
  const phone = await openWorkspace();
  for (const { store } of [account, phone]) await startInCurrency(store, 'GBP');
  expect([account, phone].map(currencyOf)).toEqual(['EUR', 'GBP']);

  const [chosen, guessed] = [account, phone].map(
    ({ store }) => store.records.stored('settings', 'settings').envelope,
  );
  expect(readFields('settings', mergeEnvelopes(chosen, guessed)).currency).toBe('EUR');
});

it('leaves the currency of someone who already has a collection', async () => {
  const workspace = await openWorkspace();
  await createRecord(workspace, 'ownedUnit', WARRIORS);
  await startInCurrency(workspace.store, 'GBP');
  expect(currencyOf(workspace)).toBe('USD');
});

it('keeps one colour a faction, for Hero', async () => {
  const hero = await openWorkspace({ tier: 'hero' });
  await expect(setFactionColour({ ...hero, tier: 'premium' }, 'orks', '#2E9E4F')).rejects.toThrow(TierError);
  for (const [id, colour] of [
    ['orks', '#2E9E4F'],
    ['necrons', '#1B9AA0'],
    ['orks', '#C0362C'],
    ['necrons', null],
  ])
    await setFactionColour(hero, id, colour);
  expect(readSettings(hero.store.records).factionColours).toEqual([{ id: 'orks', colourHex: '#C0362C' }]);
});
