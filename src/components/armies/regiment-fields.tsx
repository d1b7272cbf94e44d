import type { ReactNode } from 'react';

import ChoiceChips from '@/components/ui/choice-chips';
import type { Option } from '@/components/ui/option';
import Select from '@/components/ui/select';
import { useSave } from '@/hooks/use-save';
import type { Entry } from '@/lib/armies/entries';
import { leaderOf } from '@/lib/armies/followers';
import { type Group, isScenery } from '@/lib/armies/groups';
import { moveToRegiment, repostLine } from '@/repositories/armies';

const NEW = 'new-regiment';
const NONE = 'no-regiment';

const PLACES = [
  { value: 'general', label: 'General' },
  { value: 'leader', label: 'Leader' },
  { value: 'follower', label: 'Follower' },
] as const;

/** Where a line stands in an army of the second system. */
export default function RegimentFields({
  armyId,
  groups,
  entry,
}: {
  armyId: string;
  groups: readonly Group[];
  entry: Entry;
}): ReactNode {
  const save = useSave();
  const { regiment } = entry;
  if (regiment?.place === 'renown' || (!regiment && isScenery(entry))) return null;

  const options: Option<string>[] = [
    ...groups
      .filter(({ kind }) => kind === 'regiment')
      .map((group) => ({
        value: group.key,
        label: group.title,
        facts: leaderOf(group)?.name ?? 'No leader',
      })),
    { value: NEW, label: 'New regiment' },
    { value: NONE, label: isScenery(entry) ? 'No regiment' : 'Auxiliary unit' },
  ];

  function move(chosen: string): void {
    if (chosen === regiment?.id) return;
    void save((workspace) =>
      chosen === NONE
        ? repostLine(workspace, armyId, entry.id, null)
        : moveToRegiment(workspace, armyId, entry, { regimentId: chosen === NEW ? null : chosen }),
    );
  }

  return (
    <>
      <Select
        label="Regiment"
        options={options}
        value={regiment?.id ?? NONE}
        onChange={move}
        testID="select-regiment"
      />
      {regiment && (entry.role === 'hero' || regiment.place !== 'follower') && (
        <ChoiceChips
          label="Place"
          options={PLACES}
          value={regiment.place}
          onChange={(place) =>
            save((workspace) => repostLine(workspace, armyId, entry.id, { id: regiment.id, place }))
          }
        />
      )}
    </>
  );
}
