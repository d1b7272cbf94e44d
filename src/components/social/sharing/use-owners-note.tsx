import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Owners } from '@contract/api/shown.schema';

import Icon from '@/components/ui/icon';
import Text from '@/components/ui/text';
import { useOwners } from '@/hooks/use-social';
import type { Shortfall } from '@/lib/armies/gap';
import { groupBy } from '@/lib/lists/group-by';
import { counted, formatCount, joinFacts } from '@/lib/text/counted';
import { Box } from '@/platform/elements/box';
import { ICON, SPACE } from '@/theme/tokens';

const OWNERS_NAMED = 3;

function describeOwners(owners: Owners): string {
  const named = owners
    .slice(0, OWNERS_NAMED)
    .map(({ friend, models }) => `${friend.displayName} owns ${formatCount(models)}`);
  return joinFacts(
    ...named,
    owners.length > named.length && counted(owners.length - named.length, 'more friend'),
  );
}

/** Gives the line under a missing unit that says which friends own it. Offline and for a guest there is none. */
export function useOwnersNote(missing: readonly Shortfall[]): (shortfall: Shortfall) => ReactNode {
  const owners = useOwners(missing.flatMap(({ catalogUnitId }) => catalogUnitId ?? [])).data ?? [];
  const byUnit = groupBy(owners, ({ catalogUnitId }) => catalogUnitId);

  return function noteOf({ key }: Shortfall): ReactNode {
    const found = byUnit.get(key);
    return (
      found && (
        <Box style={styles.note} testID="text-owners">
          <Icon name="social" size={ICON.sm} />
          <Text variant="caption" tone="accent" style={styles.words}>
            {describeOwners(found)}
          </Text>
        </Box>
      )
    );
  };
}

const styles = StyleSheet.create({ note: { flexDirection: 'row', gap: SPACE.xs }, words: { flex: 1 } });
