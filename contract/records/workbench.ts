import type { RecordEntry } from './entry';
import type {
  ChallengeFields,
  NoteFields,
  ProjectFields,
  RepairItemFields,
  SessionFields,
  StashItemFields,
} from './workbench.schema';

export const stashItem: RecordEntry<StashItemFields> = {
  plural: 'stashItems',
  label: 'Stash',
  defaults: { name: '', kind: 'sprue', qty: 1 },
  usage: () => ({ limit: 'stashItems', amount: 1 }),
};

export const project: RecordEntry<ProjectFields> = {
  plural: 'projects',
  label: 'Projects',
  defaults: { name: '', unitIds: [], status: 'active' },
  lists: ['unitIds'],
  needs: (after, before) => (!before || after.unitIds.length > before.unitIds.length ? 'projects' : null),
};

export const session: RecordEntry<SessionFields> = {
  plural: 'sessions',
  label: 'Sessions',
  defaults: { startedAt: '', endedAt: null, minutes: 0, unitId: null, projectId: null, note: '' },
  groups: { time: ['startedAt', 'endedAt', 'minutes'] },
};

export const repairItem: RecordEntry<RepairItemFields> = {
  plural: 'repairItems',
  label: 'Repairs',
  defaults: { unitId: '', note: '', fixed: false },
  parent: ({ unitId }) => ({ type: 'ownedUnit', id: unitId }),
};

export const note: RecordEntry<NoteFields> = {
  plural: 'notes',
  label: 'Notes',
  defaults: {
    kind: 'campaign',
    title: '',
    body: '',
    checklist: [],
    client: '',
    price: null,
    currency: 'USD',
    dueOn: null,
    unitId: null,
    armyId: null,
  },
  lists: ['checklist'],
};

export const challenge: RecordEntry<ChallengeFields> = {
  plural: 'challenges',
  label: 'Challenges',
  defaults: { libraryId: '', title: '', season: '', deadline: '', target: 1, free: false },
  usage: ({ season }) => ({ limit: 'challenges', amount: 1, per: season }),
  needs: (after, before) => (before || after.free ? null : 'challengeLibrary'),
};
