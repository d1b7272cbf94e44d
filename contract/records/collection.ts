import type { OwnedUnitFields, RoleTargetFields, TaughtBarcodeFields } from './collection.schema';
import type { RecordEntry } from './entry';
import { fitProgress, NO_MODELS } from './unit-progress';

export const ownedUnit: RecordEntry<OwnedUnitFields> = {
  plural: 'units',
  label: 'Units',
  defaults: {
    catalogUnitId: null,
    name: '',
    system: 'primary',
    factionId: '',
    role: 'infantry',
    subFactionId: null,
    legacy: false,
    customName: null,
    quantity: 1,
    models: 1,
    status: 'unbuilt',
    stages: NO_MODELS,
    finishes: [],
    tags: [],
    effort: 3,
    location: null,
    notes: '',
    pricePaid: null,
    listPrice: null,
    currency: 'USD',
    boxId: null,
    acquiredOn: null,
  },
  groups: {
    datasheet: ['catalogUnitId', 'name', 'system', 'factionId', 'role'],
    size: ['quantity', 'models'],
    progress: ['status', 'stages', 'finishes'],
  },
  prices: ['pricePaid', 'listPrice'],
  lists: ['tags'],
  reconcile: (unit) => ({ ...unit, ...fitProgress(unit, unit.models) }),
  usage: (unit) => ({ limit: 'units', amount: unit.quantity }),
  needs: (after, before) =>
    after.customName && after.customName !== before?.customName ? 'nicknames' : null,
};

export const roleTarget: RecordEntry<RoleTargetFields> = {
  plural: 'roleTargets',
  label: 'Role targets',
  defaults: { factionId: '', role: 'infantry', target: 0 },
};

export const taughtBarcode: RecordEntry<TaughtBarcodeFields> = {
  plural: 'taughtBarcodes',
  label: 'Remembered barcodes',
  defaults: { boxId: '' },
};
