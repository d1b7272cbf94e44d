import { millisecondsInMinute } from 'date-fns/constants';

import type { Patch } from '@contract/records/codec';
import type { Saved } from '@contract/records/table';

import { readSettings } from '@/db/read-settings';
import { factionName } from '@/lib/catalogue/factions';
import { joinedFields, runsOn } from '@/lib/challenges/runs';
import { isOwned } from '@/lib/collection/shown-unit';
import { momentAt } from '@/lib/dates/wall-clock';
import { groupBy } from '@/lib/lists/group-by';

import type { Sample } from './sample';

/** The records made for each unit in the sample. */
const SHARES = { stashItem: 0.08, project: 0.02, session: 0.25, repairItem: 0.03, note: 0.025 };
type BenchType = keyof typeof SHARES;

interface Bench extends Sample {
  units: Saved<'ownedUnit'>[];
  /** The same units, by faction. */
  factions: Saved<'ownedUnit'>[][];
  countOf(type: BenchType): number;
}

const BITS = ['heads', 'arms', 'weapons', 'shields', 'banner tops', 'backpacks'];
const BATCHES = ['vanguard', 'second wave', 'reserves', 'league list', 'display board'];
const SESSION_NOTES = [
  'Base coats',
  'Washes and tidying up',
  'Edge highlights',
  'Bases and tufts',
  'Mould lines',
  '',
  '',
];
const FAULTS = [
  'Weapon snapped at the wrist',
  'Came off its base',
  'Chipped paint on the edges',
  'Left arm missing',
  'Loose magnet',
];
const CLIENTS = ['Games club', 'Local shop', 'League organiser'];

function checklistOf(texts: string[], ticked: number): Patch<'note'>['checklist'] {
  return texts.map((text, index) => ({ id: `item-${index + 1}`, text, done: index < ticked }));
}

function sampleNote(index: number, { random, units, dayAgo }: Bench): Patch<'note'> {
  const unit = random.pick(units);
  const round = Math.floor(index / 4) + 1;
  const kinds: Patch<'note'>[] = [
    {
      kind: 'commission',
      title: `${unit.name}, tabletop standard`,
      client: random.pick(CLIENTS),
      price: random.between(4, 24) * 10,
      dueOn: dayAgo(random.between(-20, 2)),
      body: 'Box-art scheme, desert bases and a matt varnish. Half paid up front.',
      checklist: checklistOf(
        ['Build', 'Send a test model', 'Paint the rest', 'Varnish and pack'],
        random.between(0, 3),
      ),
    },
    {
      kind: 'magnet',
      title: 'Swappable weapon arms',
      unitId: unit.id,
      body: '3 × 1 mm magnets, with north facing out of the body.',
      checklist: checklistOf(['Left arm', 'Right arm'], 2),
    },
    {
      kind: 'tournament',
      title: `Club league, round ${round}`,
      dueOn: dayAgo(-5 * round),
      checklist: checklistOf(['Send in the list', 'Print two copies', 'Pack dice and tape', 'Pack glue'], 1),
    },
    {
      kind: 'campaign',
      title: `The Ashen Reach, week ${round}`,
      body: `${unit.name} held the bridge for three turns and earned a battle honour.`,
    },
  ];
  return kinds[index % kinds.length];
}

function sampleSession(index: number, bench: Bench): Patch<'session'> {
  const { store, random, units, dayAgo } = bench;
  // The latest few make a streak.
  const day = dayAgo(index < 4 ? index + 1 : random.between(6, 360));
  const start = momentAt(
    day,
    `${random.between(10, 20)}:${random.pick(['00', '15', '40'])}`,
    readSettings(store.records).timeZone,
  );
  const minutes = random.between(4, 36) * 5;
  const startedAt = new Date(start).toISOString();
  return {
    startedAt,
    createdAt: startedAt,
    endedAt: new Date(start + minutes * millisecondsInMinute).toISOString(),
    minutes,
    note: random.pick(SESSION_NOTES),
    ...(random.chance(0.3)
      ? { projectId: `sample-project-${random.between(1, bench.countOf('project'))}` }
      : { unitId: random.pick(units).id }),
  };
}

const MAKERS: { [T in BenchType]: (index: number, bench: Bench) => Patch<T> } = {
  stashItem: (_, { random, units }) =>
    random.chance(0.4)
      ? { kind: 'sprue', name: `${random.pick(units).name} sprue`, qty: random.between(1, 3) }
      : { kind: 'bit', name: `${random.pick(units).name} ${random.pick(BITS)}`, qty: random.between(2, 24) },
  project: (index, { random, factions }) => {
    const faction = factions[index % factions.length];
    const first = random.between(0, Math.max(0, faction.length - 4));
    return {
      name: `${factionName(faction[0].factionId)} ${random.pick(BATCHES)}`,
      unitIds: faction.slice(first, first + 4).map(({ id }) => id),
    };
  },
  session: sampleSession,
  repairItem: (index, { random, units, momentAgo }) => ({
    unitId: random.pick(units).id,
    note: random.pick(FAULTS),
    fixed: index % 3 === 2,
    createdAt: momentAgo(random.between(1, 90)),
  }),
  note: sampleNote,
};

/** `each` gives every tab that many records, whatever the sample's size. */
export async function seedWorkbench(sample: Sample, each?: number): Promise<void> {
  const { store, size, dayAgo } = sample;
  const units = store.records.all('ownedUnit').filter(isOwned);
  if (units.length === 0) return;
  const factions = [...groupBy(units, ({ factionId }) => factionId).values()];
  const bench: Bench = {
    ...sample,
    units,
    factions,
    countOf: (type) => each ?? Math.ceil(size * SHARES[type]),
  };

  await store.write((draft) => {
    function fill<T extends BenchType>(type: T): void {
      for (let index = 0; index < bench.countOf(type); index++) {
        draft.put(type, `sample-${type}-${index + 1}`, MAKERS[type](index, bench));
      }
    }
    (['stashItem', 'project', 'session', 'repairItem', 'note'] as const).forEach(fill);
    for (const day of [dayAgo(0), dayAgo(93)]) {
      const [free] = runsOn(day);
      draft.put('challenge', free.id, joinedFields(free, readSettings(store.records).timeZone));
    }
  });
}
