import type { ArmyFields } from './army.schema';
import type { RecordEntry } from './entry';

export const army: RecordEntry<ArmyFields> = {
  plural: 'armies',
  label: 'Armies',
  defaults: {
    name: '',
    system: 'primary',
    factionId: null,
    pointsLimit: null,
    extraPoints: 0,
    freeAuxiliaries: false,
    unitIds: [],
    lines: [],
  },
  optionalNumbers: ['pointsLimit'],
  groups: { allegiance: ['system', 'factionId'] },
  lists: ['unitIds', 'lines'],
  usage: () => ({ limit: 'armies', amount: 1 }),
};
