import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { parse } from 'papaparse';
import { describe, expect, it } from 'vitest';

import { TierError } from '@contract/tiers';

import { FACTIONS } from '@/data/factions';
import { musterOf } from '@/lib/armies/muster';
import { armyRulesPart } from '@/lib/armies/rules';
import { sheetOf } from '@/lib/armies/sheet';
import { datasheetFields } from '@/lib/catalogue/unit-fields';
import { ticksThatFit, withTicks } from '@/lib/imports/plan';
import { planPaintSheet } from '@/lib/imports/plan-paint-sheet';
import { planRoster, type RosterChoices, suggestedName } from '@/lib/imports/plan-roster';
import { planUnitSheet, type SheetChoices } from '@/lib/imports/plan-unit-sheet';
import { paintMatcherPart } from '@/lib/matching/match-paint';
import { unitMatcherPart } from '@/lib/matching/match-unit';
import { resembles } from '@/lib/matching/resembles';
import { readRosterText } from '@/lib/rosters/read-roster-text';
import { collectionCsv } from '@/lib/sheets/collection-csv';
import { guessColumns } from '@/lib/sheets/guess-columns';
import { sheetsOf } from '@/lib/sheets/sheet';
import { readDelimited } from '@/lib/sheets/table';
import { tidy } from '@/lib/text/tidy';

import { anyFields } from '../../test/support/record-arbitraries';
import { openWorkspace, WARRIORS } from '../../test/support/workspace';
import { commit, type Workspace } from './commit';
import { importPaints, importRoster, importUnits, PAST_MATCHES_NOTE } from './imports';
import { createRecord } from './records';

const matcher = await unitMatcherPart.load();
const unitsOf = ({ store }: Workspace) => store.records.all('ownedUnit');
const armiesOf = ({ store }: Workspace) => store.records.all('army');
const listed = (workspace: Workspace) =>
  unitsOf(workspace)
    .map(({ name, status, quantity }) => `${quantity} ${name}: ${status}`)
    .sort();

const fixture = (file: string) => readFileSync(`test/fixtures/imports/${file}`, 'utf8');

function rosterPlan(
  workspace: Workspace,
  choices: Partial<RosterChoices> = {},
  text = fixture('tomb-patrol.txt'),
) {
  const roster = readRosterText(text);
  const holdings = {
    units: unitsOf(workspace),
    armies: armiesOf(workspace),
    pastMatches: workspace.store.note(PAST_MATCHES_NOTE),
  };
  return planRoster(roster, matcher, holdings, {
    picks: new Map(),
    armyName: suggestedName(roster),
    joinAs: 'wishlist',
    ...choices,
  });
}

function sheetPlan(workspace: Workspace, text: string, choices: Partial<SheetChoices> = {}) {
  const [sheet] = sheetsOf([readDelimited(text)]);
  const collector = {
    units: unitsOf(workspace),
    currency: 'USD',
    hasNicknames: workspace.tier === 'hero',
  } as const;
  return planUnitSheet(sheet, matcher, collector, {
    columns: guessColumns(sheet, 'units', matcher),
    picks: new Map(),
    answers: {},
    stages: new Map(),
    ...choices,
  });
}

it('does not take slang for a typo in a legacy unit', async () => {
  const { rows } = sheetPlan(
    await openWorkspace(),
    'Faction,Unit\nSpace Marines,Termies\nSpace Marines,Terax Termite',
  );
  expect(rows.map(({ unit }) => unit?.name)).toEqual([undefined, 'Terrax-pattern Termite']);
});

describe('importing a roster', () => {
  it('suggests units for a translated name, and remembers the one chosen for the next list', async () => {
    const workspace = await openWorkspace();
    const list =
      'Raid (75 Points)\nOrks\nForce de Frappe (2 000 Points)\nLIGNE\nMotards de Guerre (75 Points)';
    const nextRow = () => rosterPlan(workspace, {}, list).rows[0];
    const { state, entry } = nextRow();
    const suggested = matcher.units.filter((unit) => resembles(unit, entry.listing)).map(({ name }) => name);
    expect([state, suggested.includes('Warbikers'), suggested.includes('Stompa')]).toEqual([
      'unknown',
      true,
      false,
    ]);

    const importAs = (pick) =>
      importRoster(workspace, rosterPlan(workspace, { picks: new Map([[entry.key, pick]]) }, list), 'new');
    await importAs({ catalogUnitId: 'p.orks.warbikers' });
    await importRoster(workspace, rosterPlan(workspace), 'new');
    expect(nextRow()).toMatchObject({ guessed: false, unit: { name: 'Warbikers' } });
    await importAs({ factionId: 'orks', role: 'mounted' });
    expect(nextRow().unit).toMatchObject({ name: 'Motards de Guerre', catalogUnitId: null });
  });

  it('flags what is owned, wishlists the rest, skips the unknown, and undoes in one step', async () => {
    const workspace = await openWorkspace();
    const { result: owned } = await createRecord(workspace, 'ownedUnit', WARRIORS);
    const plan = rosterPlan(workspace);
    expect(plan.rows.map(({ state }) => state)).toEqual(['new', 'duplicate', 'new', 'new', 'unknown']);

    const { undo } = await importRoster(workspace, plan, 'new');
    expect(listed(workspace)).toEqual([
      '1 Immortals: wishlist',
      '1 Immortals: wishlist',
      '1 Necron Warriors: unbuilt',
      '1 Overlord: wishlist',
    ]);
    expect(armiesOf(workspace)).toMatchObject([
      { name: 'Tomb patrol', factionId: 'necrons', pointsLimit: 1000, unitIds: [owned] },
    ]);
    expect(armiesOf(workspace)[0].lines.map(({ points }) => points)).toEqual([85, 90, 70, 70]);
    await undo();
    expect([listed(workspace), armiesOf(workspace)]).toEqual([['1 Necron Warriors: unbuilt'], []]);
  });

  it('fields the most advanced models, and one squad of ten as two of five', async () => {
    const workspace = await openWorkspace();
    const shelf = [
      'Unit,Models,Status',
      'Necron Warriors,10,Built',
      'Necron Warriors,10,Primed',
      'Necron Warriors,10,Unbuilt',
      'Immortals,10,Finished',
      'Immortals,5,Unbuilt',
    ];
    await importUnits(workspace, sheetPlan(workspace, shelf.join('\n')).rows);
    await importRoster(workspace, rosterPlan(workspace), 'new');
    const { stages } = musterOf(armiesOf(workspace)[0].lines, unitsOf(workspace));
    expect(stages).toEqual({ unbuilt: 0, built: 0, primed: 10, painting: 0, finished: 10 });
  });

  it('updates an army of the same name or keeps both, and wishes for nothing twice', async () => {
    const workspace = await openWorkspace();
    await importRoster(workspace, rosterPlan(workspace), 'new');
    const wishes = listed(workspace);
    expect(rosterPlan(workspace).rows[0]).toMatchObject({
      state: 'duplicate',
      notes: ['Already in Tomb patrol'],
    });

    await importRoster(workspace, rosterPlan(workspace), 'update');
    await importRoster(workspace, rosterPlan(workspace), 'new');
    await importRoster(workspace, rosterPlan(workspace, { armyName: 'Other' }), 'new');
    expect(
      armiesOf(workspace)
        .map(({ name, lines }) => `${name}: ${lines.length}`)
        .sort(),
    ).toEqual(['Other: 4', 'Tomb patrol (2): 4', 'Tomb patrol: 4']);
    expect(listed(workspace)).toEqual(wishes);

    await importRoster(workspace, rosterPlan(workspace, { armyName: 'Bought', joinAs: 'owned' }), 'none');
    expect(listed(workspace)).toEqual(wishes.map((wish) => wish.replace('wishlist', 'unbuilt')));
  });

  it('takes a match for an unknown entry, or keeps it as the user’s own', async () => {
    const workspace = await openWorkspace();
    const { key } = rosterPlan(workspace).rows[4].entry;
    await importRoster(
      workspace,
      rosterPlan(workspace, {
        joinAs: 'none',
        picks: new Map([[key, { catalogUnitId: 'p.necrons.monolith' }]]),
      }),
      'new',
    );
    expect([armiesOf(workspace)[0].lines[4].name, unitsOf(workspace)]).toEqual(['Monolith', []]);

    const picks = new Map([[key, { factionId: 'necrons', role: 'vehicle' } as const]]);
    const { result } = await importRoster(
      workspace,
      rosterPlan(workspace, { armyName: 'Garden', picks }),
      'new',
    );
    const own = unitsOf(workspace).find(({ catalogUnitId }) => !catalogUnitId);
    expect(own).toMatchObject({ name: 'Canoptek Gardener', factionId: 'necrons', role: 'vehicle' });
    expect(workspace.store.records.get('army', result).lines[4].ownedUnitId).toBe(own.id);
  });

  const SEER = 'Skaven\nGeneral’s Regiment\nGrey Seer (100)';
  const RATS = 'Clanrats (150)\nClanrats (150)\nClanrats (150)';
  it.each([
    ['a paid lore and unpriced terrain', 120, 20, `Rats 120/1000 pts\n${SEER}\nFaction Terrain\nGnawhole`],
    ['an unknown entry', 190, 90, `Rats 190/1000 pts\n${SEER}\nCheese Wagon (90)`],
    ['auxiliaries that cost extra', 610, 0, `Rats 610/1000 pts\n${SEER}\nAuxiliary Units\n${RATS}`],
    ['auxiliaries that do not', 550, 0, `Rats 550/1000 pts\n${SEER}\nAuxiliary Units\n${RATS}`],
    [
      'no regiments',
      520,
      70,
      `+ FACTION KEYWORD: Skaven\n+ TOTAL ARMY POINTS: 520pts\n${RATS.replaceAll(')', ' pts)')}`,
    ],
  ])('totals what the file states, with %s', async (_, points, extraPoints, text) => {
    const workspace = await openWorkspace();
    await importRoster(workspace, rosterPlan(workspace, {}, text), 'new');
    expect(sheetOf(armiesOf(workspace)[0], [], await armyRulesPart.load())).toMatchObject({
      points,
      extraPoints,
    });
  });

  it('makes one line of a pair that the list names apart', async () => {
    const workspace = await openWorkspace();
    const text = 'Cities of Sigmar\nRegiment 1\nGalen ven Denst (170)\nDoralia ven Denst';
    await importRoster(workspace, rosterPlan(workspace, {}, text), 'new');
    expect(armiesOf(workspace)[0].lines).toMatchObject([{ models: 2, points: 170 }]);
  });

  it('keeps Age of Sigmar regiments', async () => {
    const workspace = await openWorkspace();
    await importRoster(workspace, rosterPlan(workspace, {}, fixture('asterisk-bullets.txt')), 'new');
    const { lines } = armiesOf(workspace)[0];
    const first = lines[0].regiment.id;
    expect(
      lines.map(({ regiment, models, reinforced }) => [
        regiment.id === first,
        regiment.place,
        models,
        reinforced,
      ]),
    ).toEqual([
      [true, 'general', 1, false],
      [true, 'follower', 10, true],
      [false, 'leader', 1, false],
      [false, 'follower', 3, false],
    ]);
  });
});

describe('importing a sheet', () => {
  it('is refused whole past a limit, and takes the rows that fit', async () => {
    const workspace = await openWorkspace();
    const { rows } = sheetPlan(workspace, `Unit,Models\n${'Boyz,10\n'.repeat(45)}`);
    await expect(importUnits(workspace, rows)).rejects.toThrow(TierError);
    expect(unitsOf(workspace)).toEqual([]);
    await importUnits(workspace, withTicks(rows, ticksThatFit(rows, 40)));
    expect(unitsOf(workspace)).toHaveLength(40);
  });

  it('adds only the new rows of a sheet that has grown', async () => {
    const workspace = await openWorkspace();
    await importUnits(workspace, sheetPlan(workspace, 'Unit,Models\nBoyz,10').rows);
    await importUnits(workspace, sheetPlan(workspace, 'Unit,Models\nBoyz,10\nBoyz,10\nNobz,5').rows);
    expect(listed(workspace)).toEqual(['1 Boyz: unbuilt', '1 Boyz: unbuilt', '1 Nobz: unbuilt']);
  });

  it('follows the user’s answers, and gives finished models no credit', async () => {
    const workspace = await openWorkspace();
    const text = 'Unit;Qty;State;Bought;Price\nBoyz;2;Cabinet;01/02/2026;1,250';
    expect(sheetPlan(workspace, text).unanswered).toBe(4);
    const plan = sheetPlan(workspace, text, {
      answers: { quantityMeaning: 'units', dateOrder: 'month-first', decimalMark: '.' },
      stages: new Map([['cabinet', 'finished']]),
    });
    expect(plan.unanswered).toBe(0);
    await importUnits(workspace, plan.rows);
    expect(unitsOf(workspace)).toMatchObject([
      {
        quantity: 2,
        models: 20,
        acquiredOn: '2026-01-02',
        pricePaid: 1250,
        finishes: [{ date: null, models: 20 }],
      },
    ]);
  });

  it('adds each paint once', async () => {
    const workspace = await openWorkspace();
    const [sheet] = sheetsOf([
      readDelimited('Brand,Paint Name\nCitadel,Nuln Oil\nCitadel Colour,nuln oil\nMine,Mud'),
    ]);
    const plan = async () =>
      planPaintSheet(
        sheet,
        await paintMatcherPart.load(),
        workspace.store.records.all('paint'),
        guessColumns(sheet, 'paints', matcher),
      );
    await importPaints(workspace, await plan());
    await importPaints(workspace, await plan());
    expect(
      workspace.store.records
        .all('paint')
        .map(({ name }) => name)
        .sort(),
    ).toEqual(['Mud', 'Nuln Oil']);
  });
});

describe('the collection as CSV', () => {
  const ownUnit = fc.constantFrom(...FACTIONS).map(({ id, parentId, system }) => ({
    catalogUnitId: null,
    system,
    factionId: parentId ?? id,
    subFactionId: parentId && id,
  }));
  const anyUnit = fc
    .tuple(anyFields('ownedUnit'), fc.oneof(fc.constantFrom(...matcher.units).map(datasheetFields), ownUnit))
    .map(([unit, datasheet]) => {
      const text = (value: string | null) => tidy(value ?? '') || null;
      const price = (amount: number | null) =>
        amount && unit.currency === 'JPY' ? Math.round(amount) : amount;
      const { name, customName, location, boxId, pricePaid, listPrice } = unit;
      return {
        ...unit,
        name: text(name),
        customName: text(customName),
        location: text(location),
        notes: [unit.notes, location].flatMap((line) => text(line) ?? []).join('\n\n'),
        boxId: text(boxId),
        pricePaid: price(pricePaid),
        listPrice: price(listPrice),
        ...datasheet,
      };
    });
  const fieldsOf = (workspace: Workspace) =>
    unitsOf(workspace).map((unit) => ({ ...unit, id: null, createdAt: null, updatedAt: null }));

  it('keeps the day on which each model of a horde was finished', async () => {
    const [source, copy] = [await openWorkspace(), await openWorkspace()];
    const days = Array.from({ length: 70 }, (_, day) =>
      new Date(Date.UTC(2025, 0, day + 1)).toISOString().slice(0, 10),
    );
    const finishes = [null, ...days].map((date) => ({ date, models: 1 }));
    const stages = { unbuilt: 9, built: 0, primed: 0, painting: 0, finished: 71 };
    await createRecord(source, 'ownedUnit', { ...WARRIORS, models: 80, stages, finishes });
    await importUnits(copy, sheetPlan(copy, collectionCsv(unitsOf(source))).rows);
    expect(unitsOf(copy)[0].finishes).toEqual(finishes);
  });

  it("keeps a sheet's notes whole, and says when one is too long", async () => {
    const [source, copy] = [await openWorkspace(), await openWorkspace()];
    const notes = `- Nob: "klaw", magnets\n\n  ${'Red goes faster. '.repeat(90)}Waaagh`;
    const sheet = `Unit,Comments\nBoyz,"${notes.replaceAll('"', '""')}"\nGretchin,n/a\nNobz,${'x'.repeat(20_001)}`;
    const { rows } = sheetPlan(source, sheet);
    expect(rows.flatMap((row) => row.notes)).toEqual(['Its notes are cut to 20,000 characters']);
    await importUnits(source, rows);
    await importUnits(copy, sheetPlan(copy, collectionCsv(unitsOf(source))).rows);
    expect(Object.fromEntries(unitsOf(copy).map((unit) => [unit.name, unit.notes]))).toEqual({
      Boyz: notes,
      Gretchin: '',
      Nobz: `${'x'.repeat(19_999)}…`,
    });
    expect(sheetPlan(copy, 'Unit,Notes\nWarboss,Primed').rows[0].unit).toMatchObject({
      status: 'primed',
      notes: 'Primed',
    });
  });

  it('reads back the same, and holds no cell that a spreadsheet would run', async () => {
    await fc.assert(
      fc.asyncProperty(anyUnit, async (unit) => {
        const [source, copy] = [await openWorkspace({ tier: 'hero' }), await openWorkspace({ tier: 'hero' })];
        await commit(source, (draft) => draft.create('ownedUnit', unit));
        const csv = collectionCsv(unitsOf(source));
        expect(
          parse<string[]>(csv, { delimiter: ',' })
            .data.flat()
            .filter((cell) => /^[=+\-@]/.test(cell)),
        ).toEqual([]);

        const { rows, unanswered } = sheetPlan(copy, csv);
        await importUnits(copy, rows);
        expect([unanswered, fieldsOf(copy)]).toEqual([0, fieldsOf(source)]);
      }),
      { seed: 4, numRuns: 300 },
    );
  });
});
