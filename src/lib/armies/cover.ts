import { type Constraint, type Model, solve } from 'yalps';

import { groupBy } from '@/lib/lists/group-by';
import { sumBy } from '@/lib/lists/sum-by';

/** Models wanted, by unit id. */
export type Wanted = ReadonlyMap<string, number>;

/** A box on sale. Each of its lines is built whole, as one of its `builds`. */
export interface Offer {
  cost: number;
  lines: readonly { models: number; builds: readonly string[] }[];
}

/** One box bought, with what each of its lines is built as. Null is a line that is not needed. */
export interface Bought<O extends Offer> {
  offer: O;
  builds: (string | null)[];
}

export interface Cover<O extends Offer> {
  bought: Bought<O>[];
  /** False when time ran out before these boxes were proved the cheapest. They still cover everything. */
  exact: boolean;
}

/** A way to get some of a wanted unit. */
interface Source<O extends Offer> {
  offer: O;
  line: number;
  unitId: string;
  /** Capped at what is wanted. */
  models: number;
  /** The variable that counts it: the box's own, unless the line has to choose between wanted builds. */
  variable: string;
}

/** Offers that share no wanted unit with any outside them, and so can be solved alone. */
interface Market<O extends Offer> {
  offers: O[];
  sources: Source<O>[];
}

const TIME_LIMIT_MS = 250;
const SOLVER_NOISE = 1e-6;

function boxVariable(offerIndex: number): string {
  return `box ${offerIndex}`;
}

function sourcesOf<O extends Offer>(offers: readonly O[], wanted: Wanted): Source<O>[] {
  return offers.flatMap((offer, index) =>
    offer.lines.flatMap(({ models, builds }, line) => {
      const useful = builds.filter((unitId) => wanted.has(unitId));
      return useful.map((unitId) => ({
        offer,
        line,
        unitId,
        models: Math.min(models, wanted.get(unitId) ?? 0),
        variable: useful.length > 1 ? `${boxVariable(index)} line ${line} as ${unitId}` : boxVariable(index),
      }));
    }),
  );
}

function marketsOf<O extends Offer>(offers: readonly O[], wanted: Wanted): Market<O>[] {
  const sources = sourcesOf(offers, wanted);
  const byUnit = groupBy(sources, (source) => source.unitId);
  const unvisited = groupBy(sources, (source) => source.offer);
  const markets: Market<O>[] = [];
  for (const first of unvisited.keys()) {
    const linked = new Set([first]);
    for (const offer of linked) {
      for (const { unitId } of unvisited.get(offer) ?? [])
        byUnit.get(unitId)?.forEach((other) => linked.add(other.offer));
      unvisited.delete(offer);
    }
    markets.push({ offers: [...linked], sources: sourcesOf([...linked], wanted) });
  }
  return markets;
}

function modelOf<O extends Offer>({ offers, sources }: Market<O>, wanted: Wanted): Model {
  const constraints = new Map<string, Constraint>();
  const variables = new Map<string, Map<string, number>>();
  function add(variable: string, row: string, amount: number): void {
    const column = variables.get(variable) ?? new Map<string, number>();
    variables.set(variable, column.set(row, (column.get(row) ?? 0) + amount));
  }

  offers.forEach(({ cost }, index) => add(boxVariable(index), 'cost', cost));
  for (const { offer, line, variable } of sources) {
    const box = boxVariable(offers.indexOf(offer));
    if (variable === box) continue;
    const row = `${box} line ${line}`;
    if (!constraints.has(row)) add(box, row, -1);
    constraints.set(row, { max: 0 });
    add(variable, row, 1);
  }
  for (const [unitId, ways] of groupBy(sources, (source) => source.unitId)) {
    // The demand is also stated in whole sprues of each size. That rules out no answer, and spares most of the search.
    for (const size of new Set([1, ...ways.map(({ models }) => models)])) {
      const row = `${unitId} by ${size}`;
      constraints.set(row, { min: Math.ceil((wanted.get(unitId) ?? 0) / size) });
      for (const { variable, models } of ways) add(variable, row, Math.ceil(models / size));
    }
  }
  return { direction: 'minimize', objective: 'cost', constraints, variables };
}

/** Turns the solver's counts into boxes. It rounds up, so fractional counts still cover what is wanted. */
function boxesOf<O extends Offer>({ sources }: Market<O>, counts: ReadonlyMap<string, number>): Bought<O>[] {
  return [...groupBy(sources, (source) => source.offer)].flatMap(([offer, ways]) => {
    const queues = offer.lines.map((_, line) =>
      ways
        .filter((way) => way.line === line)
        .flatMap(({ variable, unitId }) =>
          Array<string>(Math.ceil((counts.get(variable) ?? 0) - SOLVER_NOISE)).fill(unitId),
        ),
    );
    const length = Math.max(...queues.map((queue) => queue.length));
    return Array.from({ length }, (_, copy) => ({
      offer,
      builds: queues.map((queue) => queue[copy] ?? null),
    }));
  });
}

/** Puts back, dearest first, each box that the others make unnecessary. */
function withoutSurplus<O extends Offer>(bought: Bought<O>[], wanted: Wanted): Bought<O>[] {
  const spare = new Map<string | null, number>([...wanted].map(([unitId, models]) => [unitId, -models]));
  function count({ offer, builds }: Bought<O>, sign: number): void {
    builds.forEach((unitId, line) =>
      spare.set(unitId, (spare.get(unitId) ?? 0) + sign * offer.lines[line].models),
    );
  }

  bought.forEach((box) => count(box, 1));
  return [...bought]
    .sort((a, b) => b.offer.cost - a.offer.cost)
    .filter((box) => {
      count(box, -1);
      const needed = box.builds.some((unitId) => (spare.get(unitId) ?? 0) < 0);
      if (needed) count(box, 1);
      return needed;
    });
}

function coverMarket<O extends Offer>(market: Market<O>, wanted: Wanted, timeout: number): Cover<O> {
  const model = modelOf(market, wanted);
  const whole = solve({ ...model, integers: true }, { timeout });
  const { variables } = whole.variables.length > 0 ? whole : solve(model);
  return { bought: boxesOf(market, new Map(variables)), exact: whole.status === 'optimal' };
}

export function costOf(bought: readonly Bought<Offer>[]): number {
  return sumBy(bought, ({ offer }) => offer.cost);
}

/** The cheapest boxes that give the wanted models, as an integer program. A unit that no offer builds is left out. */
export function cheapestCover<O extends Offer>(
  offers: readonly O[],
  wanted: Wanted,
  timeLimitMs: number = TIME_LIMIT_MS,
): Cover<O> {
  const deadline = Date.now() + timeLimitMs;
  const covers = marketsOf(offers, wanted)
    .sort((a, b) => a.sources.length - b.sources.length)
    .map((market) => coverMarket(market, wanted, deadline - Date.now()));
  return {
    bought: withoutSurplus(
      covers.flatMap((cover) => cover.bought),
      wanted,
    ),
    exact: covers.every((cover) => cover.exact),
  };
}
