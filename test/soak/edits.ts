import { startingProgress } from '@contract/records/unit-progress';
import { CURRENCIES, STATUSES, TAGS } from '@contract/vocabulary';

import { WARRIORS } from '../support/workspace';

// Each makes a change for the app to save, beside the fields that the user meant it to set.
// It gives nothing when the device holds no record to change.

/** Around the free plan's limit, so that pushes are often refused. */
const USUAL_UNITS = 24;
const USUAL_NOTES = 8;
const AWKWARD_TEXT = ['', ' “Rönne” 🎨', ' \u0000', ' \ud83c', " '); drop table records; --"];

const textOf = ({ random, serial }) => `#${serial}${random.pick(AWKWARD_TEXT)}`;
const another = (random, values, current) => random.pick(values.filter((value) => value !== current));
const creation = (type, fields) => ({ fields, change: (draft) => draft.create(type, fields) });
const patch = (type, id, values, fields = values) => ({
  fields,
  change: (draft) => draft.put(type, id, values),
});

function editUnit(turn) {
  const { random, records, serial } = turn;
  const units = records.all('ownedUnit');
  if (random.chance(units.length < USUAL_UNITS ? 0.3 : 0.03) || units.length === 0) {
    return creation('ownedUnit', { ...WARRIORS, location: textOf(turn) });
  }
  const { id, quantity, status, tags } = random.pick(units);
  const tag = random.pick(TAGS);
  const hasTag = tags.includes(tag);
  return random.pick([
    patch('ownedUnit', id, { location: textOf(turn) }),
    patch('ownedUnit', id, { pricePaid: serial }),
    patch('ownedUnit', id, { quantity: another(random, [1, 2, 3], quantity) }),
    patch('ownedUnit', id, startingProgress(another(random, STATUSES, status), WARRIORS.models)),
    patch(
      'ownedUnit',
      id,
      { tags: hasTag ? tags.filter((held) => held !== tag) : [...tags, tag] },
      { [`tags/${tag}`]: hasTag ? null : tag },
    ),
  ]);
}

function editNote(turn) {
  const { random, records, serial } = turn;
  const notes = records.all('note');
  if (notes.length < USUAL_NOTES) return creation('note', { title: textOf(turn) });
  const { id, checklist } = random.pick(notes);
  const setItem = (itemId, item) => {
    const others = checklist.filter((held) => held.id !== itemId);
    return patch(
      'note',
      id,
      { checklist: item ? [...others, item] : others },
      { [`checklist/${itemId}`]: item },
    );
  };
  const added = { id: `item-${serial}`, text: textOf(turn), done: false };
  if (checklist.length < 3) return setItem(added.id, added);
  const item = random.pick(checklist);
  return random.pick([
    patch('note', id, { body: textOf(turn) }),
    setItem(item.id, { ...item, done: !item.done }),
    setItem(item.id, null),
  ]);
}

/** These have the same id on every device and in every account. */
function editSingleton({ random, records, serial }) {
  const { currency = 'USD' } = records.get('settings', 'settings') ?? {};
  return random.pick([
    patch('settings', 'settings', { currency: another(random, CURRENCIES, currency) }),
    patch('taughtBarcode', `000000000000${random.between(0, 3)}`, { boxId: `box-${serial}` }),
  ]);
}

const DELETABLE = ['ownedUnit', 'ownedUnit', 'note', 'taughtBarcode'];

export function anyEdit(turn) {
  return turn.random.pick([editUnit, editUnit, editUnit, editNote, editNote, editSingleton])(turn);
}

export function anyDelete({ random, records }) {
  const type = random.pick(DELETABLE);
  const record = random.pick(records.all(type));
  return record && { deletes: true, change: (draft) => draft.remove(type, record.id) };
}

export function anyRestore({ random, records }) {
  const type = random.pick(DELETABLE);
  const record = random.pick(records.deleted(type).toSorted((a, b) => a.id.localeCompare(b.id)));
  return record && { allowance: 'most-held', change: (draft) => draft.restore(type, record.id) };
}
