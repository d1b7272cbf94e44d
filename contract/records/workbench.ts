import type { RecordEntry } from './entry';
import type {
  ChallengeFields,
  NoteFields,
  ProjectFields,
  RepairItemFields,
  SessionFields,
  StashItemFields,
} from './workbench.schema';

export const MOST_OF_A_STASH_ITEM = 9_999;
export const LONGEST_SESSION_MINUTES = 48 * 60;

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
  groups: { time: ['startedAt', 'endedAt', 'minutes'], subject: ['unitId', 'projectId'] },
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
    done: false,
  },
  optionalNumbers: ['price'],
  groups: { fee: ['price', 'currency'] },
  lists: ['checklist'],
};

export const challenge: RecordEntry<ChallengeFields> = {
  plural: 'challenges',
  label: 'Challenges',
  defaults: { libraryId: '', title: '', season: '', deadline: '', target: 1, free: false },
  // The others need the library anyway, and after a downgrade they must not use up the free one's place.
  usage: ({ season, free }) => (free ? { limit: 'challenges', amount: 1, per: season } : null),
  needs: (after, before) => (before || after.free ? null : 'challengeLibrary'),
};
